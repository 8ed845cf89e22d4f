import { greatest, range } from 'd3-array';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '@/api/types';
import { BarChart, type Bar } from '@/components/charts/BarChart';
import { ChartLegend } from '@/components/charts/ChartLegend';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/ui/useFormatter';

type SpeedBandChartProps = { bands: Schema<'SpeedBand'>[] };

/** One bar per whole knot, so that an unmeasured speed is a gap. The most used speed is highlighted. */
export const SpeedBandChart = memo(function SpeedBandChart({
  bands,
}: SpeedBandChartProps): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const bandsByKnot = new Map(bands.map((band) => [Math.round(band.speed_kn), band]));
  const speedsKn = range(Math.min(...bandsByKnot.keys()), Math.max(...bandsByKnot.keys()) + 1);
  const longestBand = greatest(bands, (band) => band.duration_h);

  function buildBar(speedKn: number): Bar {
    const band = bandsByKnot.get(speedKn);
    const duration = formatQuantity(band?.duration_h, 'h').text;
    return {
      value: band?.l_per_nm ?? null,
      appearance: band === longestBand ? 'highlighted' : 'plain',
      axisLabel: String(speedKn),
      title: formatQuantity(band?.speed_kn ?? speedKn, 'kn').text,
      notes: band ? [t('consumption.speed.measuredDuration', { duration })] : [],
    };
  }

  function describeBand(band: Schema<'SpeedBand'>): string {
    return t('consumption.speed.band', {
      consumption: formatQuantity(band.l_per_nm, 'lpnm').text,
      speed: formatQuantity(band.speed_kn, 'kn').text,
    });
  }

  const summary = bands.map(describeBand).join('; ');
  if (bands.length === 1) return <Text variant="headline">{summary}</Text>;
  return (
    <>
      <Text variant="captionStrong" color="muted" className="mt-2">
        {t('consumption.speed.chartTitle')}
      </Text>
      <BarChart
        summary={summary}
        bars={speedsKn.map(buildBar)}
        formatValue={(litresPerNm) => formatQuantity(litresPerNm, 'lpnm').text}
      />
      {longestBand && (
        <ChartLegend
          entries={[
            {
              color: 'accent',
              label: t('consumption.speed.usualSpeed', { band: describeBand(longestBand) }),
            },
          ]}
        />
      )}
    </>
  );
});
