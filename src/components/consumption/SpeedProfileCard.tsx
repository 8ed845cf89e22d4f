import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '@/api/types';
import type { QueryState } from '@/components/query/FreshnessBanner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { InsightCard } from '@/components/ui/InsightCard';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { describeError } from '@/i18n/describeError';
import { formatFigure } from '@/utils/reports/figures';
import { SlowdownFigures } from './SlowdownFigures';
import { SpeedBandChart } from './SpeedBandChart';

type SpeedProfileCardProps = { query: QueryState<Schema<'SpeedProfile'>> };

export function SpeedProfileCard({ query }: SpeedProfileCardProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const title = t('consumption.speed.title');

  function describeSlowdown(slowdown: Schema<'Slowdown'>): string {
    return t(
      slowdown.saved_fuel_l > 0 ? 'consumption.speed.saving' : 'consumption.speed.noSaving',
      {
        fuel: formatFigure('fuel_l', slowdown.saved_fuel_l, formatter).text,
        percentage: formatter.formatQuantity(slowdown.saved_fuel_pct, 'percent', 1).text,
        distance: formatFigure('distance_nm', slowdown.distance_nm, formatter).text,
        duration: formatFigure('under_way_h', slowdown.added_h, formatter).text,
      },
    );
  }

  if (!query.data) {
    if (query.errorUpdateCount === 0) return <Skeleton cardHeights={[160]} />;
    return (
      <Card title={title}>
        <Text color="muted">{describeError(query.error)}</Text>
        <Button
          label={t('common.retry')}
          variant="secondary"
          isLoading={query.isFetching}
          onPress={query.refetch}
        />
      </Card>
    );
  }

  const { bands, one_knot_slower: slowdown, unavailable_reason: reason } = query.data;
  return (
    <InsightCard
      title={title}
      accessory={
        <Text variant="caption" color="muted">
          {t('consumption.periods.30d')}
        </Text>
      }
      conclusion={
        slowdown ? describeSlowdown(slowdown) : t(`consumption.speed.${reason ?? 'no_flow_data'}`)
      }
      method={t('consumption.speed.method')}
    >
      {slowdown && <SlowdownFigures slowdown={slowdown} />}
      {bands.length > 0 && <SpeedBandChart bands={bands} />}
    </InsightCard>
  );
}
