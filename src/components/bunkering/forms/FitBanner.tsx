import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '@/api/types';
import { Banner } from '@/components/ui/Banner';
import { useFormatter } from '@/hooks/ui/useFormatter';
import {
  getSessionDensity,
  MEASURED_DECIMALS,
  NEARLY_FULL_PCT,
} from '@/utils/bunkering/bunkerQuantities';

type FitBannerProps = { preview: Schema<'BunkerPreview'> };

export function FitBanner({ preview }: FitBannerProps): ReactNode {
  const { t } = useTranslation();
  const { formatStock, formatQuantity } = useFormatter();
  const { fit } = preview;
  if (!fit) return null;

  if (fit.excess_m3 > 0) {
    const decimals = fit.excess_m3 < 1 ? MEASURED_DECIMALS : 1;
    const excess = formatStock(fit.excess_m3, getSessionDensity(preview), decimals).text;
    return (
      <Banner
        tone="danger"
        icon={TriangleAlert}
        message={t('bunkering.form.doesNotFit', { excess })}
      />
    );
  }

  const fill = formatQuantity(fit.expected_fill_pct, 'percent').text;
  if (fit.expected_fill_pct > NEARLY_FULL_PCT) {
    return <Banner tone="warning" message={t('bunkering.form.fitsTightly', { fill })} />;
  }
  return <Banner tone="success" icon={CircleCheck} message={t('bunkering.form.fits', { fill })} />;
}
