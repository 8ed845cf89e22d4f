import { greatest } from 'd3-array';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '@/api/types';
import { BarChart, type Bar } from '@/components/charts/BarChart';
import { ChartLegend } from '@/components/charts/ChartLegend';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/ui/useFormatter';

type SpeedBandChartProps = { bands: Schema<'SpeedBand'>[] };

/** One bar per measured speed. The most used speed is highlighted. */
export const SpeedBandChart = memo(function SpeedBandChart({
  bands,
}: SpeedBandChartProps): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const longestBand = greatest(bands, (band) => band.duration_h);

  function formatBand(band: Schema<'SpeedBand'>): { speed: string; consumption: string } {
    return {
      speed: formatQuantity(band.speed_kn, 'kn').text,
      consumption: formatQuantity(band.l_per_nm, 'lpnm').text,
    };
  }

  function buildBar(band: Schema<'SpeedBand'>): Bar {
    const duration = formatQuantity(band.duration_h, 'h').text;
    return {
      value: band.l_per_nm,
      appearance: band === longestBand ? 'highlighted' : 'plain',
      axisLabel: String(Math.round(band.speed_kn)),
      title: formatBand(band).speed,
      notes: [t('consumption.speed.measuredDuration', { duration })],
    };
  }

  const summary = bands.map((band) => t('consumption.speed.band', formatBand(band))).join('; ');
  if (bands.length === 1) return <Text variant="headline">{summary}</Text>;
  return (
    <>
      <Text variant="captionStrong" color="muted" className="mt-2">
        {t('consumption.speed.chartTitle')}
      </Text>
      <BarChart
        summary={summary}
        bars={bands.map(buildBar)}
        formatValue={(litresPerNm) => formatQuantity(litresPerNm, 'lpnm').text}
      />
      {longestBand && (
        <ChartLegend
          entries={[
            {
              color: 'accent',
              label: t('consumption.speed.usualSpeed', formatBand(longestBand)),
            },
          ]}
        />
      )}
    </>
  );
});
