import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '@/api/types';
import { Touchable } from '@/components/ui/Touchable';
import { playSelectionHaptic } from '@/utils/haptics';
import { getEngineColor } from './engineSeries';
import { FuelShareRow } from './FuelShareRow';

type EngineLegendProps = {
  engines: Schema<'EngineConsumption'>[];
  /** Null when the chart shows every engine. */
  selectedEngineId: string | null;
  onSelect: (engineId: string | null) => void;
};

export function EngineLegend({
  engines,
  selectedEngineId,
  onSelect,
}: EngineLegendProps): ReactNode {
  const { t } = useTranslation();

  function toggleEngine(engineId: string): void {
    playSelectionHaptic();
    onSelect(engineId === selectedEngineId ? null : engineId);
  }

  function renderRow(engine: Schema<'EngineConsumption'>, index: number): ReactNode {
    const { name } = engine;
    return (
      <FuelShareRow
        key={engine.id}
        color={getEngineColor(index)}
        label={engine.is_removed ? t('consumption.flow.removedEngine', { name }) : name}
        durationH={engine.running_h}
        fuelL={engine.fuel_l}
      />
    );
  }

  if (engines.length === 1) return <View accessible>{engines.map(renderRow)}</View>;
  return (
    <View className="-mx-2 -my-1.5">
      {engines.map((engine, index) => (
        <Touchable
          key={engine.id}
          role="checkbox"
          aria-checked={engine.id === selectedEngineId}
          onPress={() => toggleEngine(engine.id)}
          className={clsx(
            'min-h-11 justify-center rounded-control px-2 py-1',
            engine.id === selectedEngineId ? 'bg-inset' : 'bg-card',
          )}
        >
          {renderRow(engine, index)}
        </Touchable>
      ))}
    </View>
  );
}
