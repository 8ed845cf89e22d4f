import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '@/components/ui/RowGroup';
import { ValueRow } from '@/components/ui/ValueRow';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { formatStepAmount, type WaterfallStep } from '@/utils/reports/stockWaterfall';

type StockRowsProps = { steps: WaterfallStep[] };

/** The measured parts of a balance that cannot be calculated. */
export function StockRows({ steps }: StockRowsProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();

  return (
    <RowGroup variant="plain">
      {steps
        .filter((step) => step.name !== 'unexplained')
        .map((step) => (
          <ValueRow
            key={step.name}
            label={t(`accounting.balance.steps.${step.name}`)}
            value={formatStepAmount(step, formatter)}
          />
        ))}
    </RowGroup>
  );
}
