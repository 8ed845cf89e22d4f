import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '@/api/types';
import { Text } from '@/components/ui/Text';
import { useCurrentTime } from '@/hooks/ui/useCurrentTime';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { MS_PER_SECOND } from '@/utils/time/instants';

type ReadingAgeProps = { tank: Schema<'BunkerTank'> };

export function ReadingAge({ tank }: ReadingAgeProps): ReactNode {
  const { t } = useTranslation();
  const { formatAge } = useFormatter();
  const age = formatAge(tank.level_ts, useCurrentTime(MS_PER_SECOND));
  return (
    <Text variant="caption" color={tank.is_level_stale ? 'warning' : 'muted'} isNumeric>
      {t('vessel.lastReading', { age })}
    </Text>
  );
}
