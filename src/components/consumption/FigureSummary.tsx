import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Figure } from '@/components/ui/Figure';
import { FigureGrid } from '@/components/ui/FigureGrid';
import { useFormatter } from '@/hooks/ui/useFormatter';
import type { Quantity } from '@/utils/format/quantityFormat';
import { formatFigure, type FigureName } from '@/utils/reports/figures';

const MIN_COLUMN_WIDTH = 96;
const CHARACTER_WIDTHS = { value: 12, unit: 7 };
const QUANTITY_PADDING = 8;

type FigureSummaryProps = {
  names: FigureName[];
  values: Record<FigureName, number | null>;
  renderChange?: (name: FigureName) => ReactNode;
};

/** A grid of figures whose columns are wide enough for the longest one. */
export function FigureSummary({ names, values, renderChange }: FigureSummaryProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const figures = names.map((name) => ({
    name,
    quantity: formatFigure(name, values[name], formatter),
  }));
  const widths = figures.map(({ quantity }) => estimateQuantityWidth(quantity));

  return (
    <FigureGrid minColumnWidth={Math.max(MIN_COLUMN_WIDTH, ...widths)}>
      {figures.map(({ name, quantity }) => (
        <Figure key={name} label={t(`consumption.figures.${name}`)} quantity={quantity}>
          {renderChange?.(name)}
        </Figure>
      ))}
    </FigureGrid>
  );
}

function estimateQuantityWidth({ value, unit }: Quantity): number {
  return (
    value.length * CHARACTER_WIDTHS.value + unit.length * CHARACTER_WIDTHS.unit + QUANTITY_PADDING
  );
}
