import Activity from 'lucide-react-native/icons/activity';
import Cylinder from 'lucide-react-native/icons/cylinder';
import Thermometer from 'lucide-react-native/icons/thermometer';
import TimerReset from 'lucide-react-native/icons/timer-reset';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '@/api/types';
import { Badge } from '@/components/ui/Badge';
import { Figure } from '@/components/ui/Figure';
import { FigureGrid } from '@/components/ui/FigureGrid';
import { InsightCard } from '@/components/ui/InsightCard';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { describeAnomaly, listEvidenceFigures } from '@/utils/maintenance/anomalyEvidence';

const ICONS = {
  flow_spike: Activity,
  engine_temp: Thermometer,
  stale_sensor: Unplug,
  level_drop_to_zero: TrendingDown,
  hour_counter_decrease: TimerReset,
  efficiency_drift: TrendingUp,
  unchanged_level: Cylinder,
};

type AnomalyCardProps = { anomaly: Schema<'Anomaly'>; densityKgM3: number };

export function AnomalyCard({ anomaly, densityKgM3 }: AnomalyCardProps): ReactNode {
  const { t } = useTranslation();
  const context = { ...useFormatter(), t };
  const figures = listEvidenceFigures(anomaly, densityKgM3, context);
  const time =
    anomaly.kind === 'efficiency_drift'
      ? t('maintenance.anomalies.efficiency_drift.recent')
      : context.formatDayAndTime(anomaly.occurred_at);

  return (
    <InsightCard
      title={t(`maintenance.anomalies.${anomaly.kind}.title`)}
      accessory={<Badge tone="warning" icon={ICONS[anomaly.kind]} label={time} />}
      conclusion={describeAnomaly(anomaly, context)}
      method={t(`maintenance.anomalies.${anomaly.kind}.method`)}
    >
      {figures.length > 0 && (
        <FigureGrid>
          {figures.map(([label, quantity]) => (
            <Figure key={label} label={label} quantity={quantity} />
          ))}
        </FigureGrid>
      )}
    </InsightCard>
  );
}
