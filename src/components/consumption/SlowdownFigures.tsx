import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '@/api/types';
import { Figure } from '@/components/ui/Figure';
import { FigureGrid } from '@/components/ui/FigureGrid';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { formatFigure } from '@/utils/reports/figures';

type SlowdownFiguresProps = { slowdown: Schema<'Slowdown'> };

export function SlowdownFigures({ slowdown }: SlowdownFiguresProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const outcome = slowdown.saved_fuel_l > 0 ? 'saved' : 'extra';
  const color = outcome === 'saved' ? 'success' : 'foreground';

  return (
    <FigureGrid>
      <Figure
        label={t(`consumption.speed.${outcome}Fuel`)}
        quantity={formatFigure('fuel_l', Math.abs(slowdown.saved_fuel_l), formatter)}
        color={color}
      />
      <Figure
        label={t(`consumption.speed.${outcome}Co2`)}
        quantity={formatFigure('co2_t', Math.abs(slowdown.saved_co2_t), formatter)}
        color={color}
      />
      <Figure
        label={t('consumption.speed.extraTime')}
        quantity={formatFigure('under_way_h', slowdown.added_h, formatter)}
      />
    </FigureGrid>
  );
}
