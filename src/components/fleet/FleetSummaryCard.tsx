import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '@/api/types';
import { Card } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { FigureGrid } from '@/components/ui/FigureGrid';
import { useFormatter } from '@/hooks/ui/useFormatter';

type FleetSummaryCardProps = { fleet: Schema<'Fleet'> };

export function FleetSummaryCard({ fleet: { items, totals } }: FleetSummaryCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity, stockUnit } = useFormatter();
  const onlineCount = items.filter((vessel) => vessel.status === 'online').length;

  // The vessels' densities differ, so the server totals each unit.
  return (
    <Card>
      <FigureGrid minColumnWidth={84}>
        <Figure
          label={t('fleet.onBoard')}
          quantity={formatQuantity(totals[`fuel_${stockUnit}`], stockUnit, 0)}
        />
        <Figure
          label={t('fleet.usedToday')}
          quantity={formatQuantity(totals[`used_today_${stockUnit}`], stockUnit)}
        />
        <Figure
          label={t('vessel.status.online')}
          quantity={{
            value: String(onlineCount),
            unit: t('fleet.ofTotal', { total: items.length }),
          }}
        />
      </FigureGrid>
    </Card>
  );
}
