import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '@/api/types';
import { Badge } from '@/components/ui/Badge';
import { Figure } from '@/components/ui/Figure';
import { FigureGrid } from '@/components/ui/FigureGrid';
import { InsightCard } from '@/components/ui/InsightCard';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useFormatter } from '@/hooks/ui/useFormatter';
import type { Tone } from '@/theme/tokens';
import {
  describeServiceSchedule,
  getServiceStatus,
  type ServiceStatus,
} from '@/utils/maintenance/serviceSchedule';
import { ServiceActions } from './ServiceActions';
import { StaleCounterNote } from './StaleCounterNote';

const STATUS_TONES: Record<ServiceStatus, Tone> = {
  onSchedule: 'success',
  due: 'warning',
  overdue: 'danger',
  unreported: 'muted',
  counterReset: 'warning',
};

type EngineServiceCardProps = { vesselId: string; engine: Schema<'EngineMaintenance'> };

export function EngineServiceCard({ vesselId, engine }: EngineServiceCardProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { formatQuantity } = formatter;
  const progress = engine.service_progress;
  const status = getServiceStatus(engine);
  const tone = STATUS_TONES[status];

  return (
    <InsightCard
      title={engine.name}
      accessory={<Badge label={t(`maintenance.service.status.${status}`)} tone={tone} />}
      conclusion={describeServiceSchedule(engine, { ...formatter, t })}
      method={t('maintenance.service.method', {
        interval: formatQuantity(engine.service_interval_h, 'h').text,
      })}
    >
      {progress && (
        <>
          <ProgressBar
            percentage={progress.progress_pct}
            tone={progress.is_due ? tone : 'accent'}
          />
          <FigureGrid>
            <Figure
              label={t('maintenance.service.counter')}
              quantity={formatQuantity(engine.running_hours, 'h')}
            />
            <Figure
              label={t('maintenance.service.dueAt')}
              quantity={formatQuantity(progress.next_service_hours, 'h')}
            />
            <Figure
              label={t('maintenance.service.dailyHours')}
              quantity={formatQuantity(engine.hours_per_day, 'h', 1)}
            />
          </FigureGrid>
        </>
      )}
      {engine.running_hours_ts !== null && (
        <StaleCounterNote readingTime={engine.running_hours_ts} />
      )}
      <ServiceActions vesselId={vesselId} engine={engine} />
    </InsightCard>
  );
}
