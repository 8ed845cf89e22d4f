import { minIndex } from 'd3-array';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { findIndexRanges } from '@/utils/charts/indexRanges';
import { BarShape, type BarAppearance } from './BarShape';
import { ChartCursor } from './ChartCursor';
import { ChartFrame } from './ChartFrame';
import { createValueAxis, PLOT_RIGHT_MARGIN } from './chartLayout';
import { GapBand } from './GapBand';

const BAR_WIDTH_RATIO = 0.68;
const MAX_BAR_WIDTH = 44;

export type Bar = {
  /** Null is shaded as missing, except before the first value. */
  value: number | null;
  appearance: BarAppearance;
  hasWarning?: boolean;
  axisLabel: string;
  /** `title` and `notes` are shown with the value when the bar is touched. */
  title: string;
  notes: string[];
};

type BarChartProps = {
  /** Spoken in place of the chart. */
  summary: string;
  bars: Bar[];
  formatValue: (value: number) => string;
  /** The axis shows values divided by this, such as 1000 for "thousand L". */
  axisDivisor?: number;
};

export function BarChart({
  summary,
  bars,
  formatValue,
  axisDivisor = 1,
}: BarChartProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const [width, setWidth] = useState(0);

  const axisValues = bars.map(({ value }) => (value ?? 0) / axisDivisor);
  const valueAxis = createValueAxis([0, ...axisValues], formatNumber);
  const columnWidth = (width - PLOT_RIGHT_MARGIN - valueAxis.plotLeft) / bars.length;
  const getLeftX = (index: number): number => valueAxis.plotLeft + index * columnWidth;
  const getCenterX = (index: number): number => getLeftX(index) + columnWidth / 2;
  const firstValueIndex = bars.findIndex(({ value }) => value !== null);
  const gaps = findIndexRanges(
    bars,
    ({ value }, index) => value === null && index > firstValueIndex,
  );

  function renderCursor(touchedX: number): ReactNode {
    const touchedIndex = minIndex(bars, (_bar, index) => Math.abs(getCenterX(index) - touchedX));
    const bar = bars[touchedIndex];
    if (!bar) return null;

    return (
      <ChartCursor
        x={getCenterX(touchedIndex)}
        chartWidth={width}
        title={bar.title}
        rows={[{ text: bar.value === null ? t('common.noData') : formatValue(bar.value) }]}
        notes={bar.notes}
      />
    );
  }

  return (
    <ChartFrame
      summary={summary}
      width={width}
      valueAxis={valueAxis}
      horizontalTicks={bars.map((bar, index) => ({ x: getCenterX(index), label: bar.axisLabel }))}
      renderCursor={renderCursor}
      onWidthChange={setWidth}
    >
      {gaps.map(({ startIndex, endIndex }) => (
        <GapBand key={startIndex} left={getLeftX(startIndex)} right={getLeftX(endIndex)} />
      ))}
      {bars.map(
        ({ value, appearance, hasWarning }, index) =>
          value !== null && (
            <BarShape
              key={index}
              centerX={getCenterX(index)}
              top={valueAxis.scale(value / axisDivisor)}
              width={Math.min(MAX_BAR_WIDTH, columnWidth * BAR_WIDTH_RATIO)}
              appearance={appearance}
              hasWarning={hasWarning}
            />
          ),
      )}
    </ChartFrame>
  );
}
