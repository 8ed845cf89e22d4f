import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '@/api/types';
import { Figure } from '@/components/ui/Figure';
import { FigureGrid } from '@/components/ui/FigureGrid';
import { InsightCard } from '@/components/ui/InsightCard';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { LITRES_PER_M3 } from '@/utils/format/quantityFormat';

type EnduranceCardProps = { vessel: Schema<'Dashboard'> };

export function EnduranceCard({ vessel }: EnduranceCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatRemainingDays, formatStock } = useFormatter();
  const cardProps = { title: t('vessel.endurance.title'), method: t('vessel.endurance.method') };

  if (
    vessel.endurance_days === null ||
    vessel.days_to_low_level === null ||
    vessel.mean_daily_fuel_l === null
  ) {
    return <InsightCard {...cardProps} conclusion={t('vessel.endurance.notEnoughData')} />;
  }

  const dailyUseM3 = vessel.mean_daily_fuel_l / LITRES_PER_M3;
  const timeToLowLevel = vessel.is_fuel_low
    ? { value: t('vessel.endurance.reached'), unit: '' }
    : formatRemainingDays(vessel.days_to_low_level);
  return (
    <InsightCard
      {...cardProps}
      conclusion={t('vessel.endurance.conclusion', { count: Math.floor(vessel.endurance_days) })}
    >
      <FigureGrid>
        <Figure
          label={t('vessel.endurance.toLowLevel')}
          quantity={timeToLowLevel}
          color={vessel.is_fuel_low ? 'danger' : 'foreground'}
        />
        <Figure
          label={t('vessel.endurance.dailyUse')}
          quantity={formatStock(dailyUseM3, vessel.density_kg_m3, dailyUseM3 < 1 ? 3 : 1)}
        />
      </FigureGrid>
    </InsightCard>
  );
}
