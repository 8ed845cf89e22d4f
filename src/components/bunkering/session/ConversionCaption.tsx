import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '@/api/types';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/ui/useFormatter';

const FACTOR_DECIMALS = 4;

type ConversionCaptionProps = { session: Schema<'BunkerSession'> };

/** Names the factor behind the session's tonnes, which can differ from the vessel's density. */
export function ConversionCaption({ session }: ConversionCaptionProps): ReactNode {
  const { t } = useTranslation();
  const { stockUnit, formatNumber } = useFormatter();
  if (stockUnit !== 't') return null;

  const factor = formatNumber(session.tonnes_per_m3, FACTOR_DECIMALS);
  return (
    <Text variant="caption" color="muted" className="-mt-1 px-1">
      {session.volume_correction_factor === null
        ? t('bunkering.facts.conversion', { factor })
        : t('bunkering.facts.noteConversion', { factor })}
    </Text>
  );
}
