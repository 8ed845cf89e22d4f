import type { UseQueryResult } from '@tanstack/react-query';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '@/api/ApiError';
import { Banner } from '@/components/ui/Banner';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { describeError } from '@/i18n/describeError';
import { MEASURED_DECIMALS } from '@/utils/bunkering/bunkerQuantities';

type ConversionBannerProps = { previewQuery: UseQueryResult<{ declared_m3: number }> };

/** The volume that the server derives from the declared tonnes, or why it cannot. */
export function ConversionBanner({ previewQuery }: ConversionBannerProps): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const { data: preview, error } = previewQuery;

  if (hasErrorCode(error, 'density_out_of_range')) {
    return <Banner tone="warning" message={describeError(error)} />;
  }
  if (!preview) return null;

  const volume = formatQuantity(preview.declared_m3, 'm3', MEASURED_DECIMALS).text;
  const message = previewQuery.isPlaceholderData
    ? t('bunkering.form.calculating')
    : t('bunkering.form.conversion', { volume });
  return <Banner tone="accent" icon={Scale} message={message} />;
}
