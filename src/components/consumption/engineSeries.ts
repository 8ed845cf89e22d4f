import type { Schema } from '@/api/types';
import type { Series } from '@/components/charts/SeriesPath';
import type { FillColor } from '@/components/ui/colorClasses';

const ENGINE_COLORS: FillColor[] = ['accent', 'series2', 'success', 'warning', 'muted', 'danger'];

export function getEngineColor(engineIndex: number): FillColor {
  return ENGINE_COLORS[engineIndex % ENGINE_COLORS.length] ?? 'accent';
}

/** An engine keeps the colour of its index in `engines`. Only the first visible one is filled. */
export function buildEngineSeries(
  engines: Schema<'EngineConsumption'>[],
  visibleEngines: Schema<'EngineConsumption'>[],
): Series[] {
  return visibleEngines.map((engine, visibleIndex) => ({
    color: getEngineColor(engines.indexOf(engine)),
    appearance: visibleIndex === 0 ? 'area' : 'line',
    isWide: visibleIndex === 0 && visibleEngines.length > 1,
    points: engine.points.map((point) => ({
      timestampMs: Date.parse(point.ts),
      value: point.flow_lph,
    })),
  }));
}
