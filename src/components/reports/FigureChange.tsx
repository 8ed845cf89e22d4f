import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/ui/useFormatter';

/** A smaller change would be shown as 0.0%. */
const MIN_CHANGE_PCT = 0.05;

const DIRECTIONS = {
  up: { symbol: '▲', color: 'warning' },
  down: { symbol: '▼', color: 'success' },
} as const;

type FigureChangeProps = {
  changePct: number | null;
  /** True when a decrease is an improvement. Otherwise the change has a neutral colour. */
  isLowerBetter: boolean;
};

export function FigureChange({ changePct, isLowerBetter }: FigureChangeProps): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  if (changePct === null) return null;
  if (Math.abs(changePct) < MIN_CHANGE_PCT) {
    return (
      <Text variant="captionStrong" color="muted">
        {t('reports.change.none')}
      </Text>
    );
  }

  const direction = changePct > 0 ? 'up' : 'down';
  const { symbol, color } = DIRECTIONS[direction];
  const percentage = formatQuantity(Math.abs(changePct), 'percent', 1).text;
  return (
    <Text
      variant="captionStrong"
      color={isLowerBetter ? color : 'muted'}
      aria-label={t(`reports.change.${direction}`, { percentage })}
    >
      {`${symbol}\u00A0${percentage}`}
    </Text>
  );
}
