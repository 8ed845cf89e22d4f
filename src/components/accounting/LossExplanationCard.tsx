import { router } from 'expo-router';
import ArrowRightFromLine from 'lucide-react-native/icons/arrow-right-from-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { InsightCard } from '@/components/ui/InsightCard';
import { RowGroup } from '@/components/ui/RowGroup';
import { ValueRow } from '@/components/ui/ValueRow';
import { usePermissions } from '@/hooks/account/usePermissions';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { BALANCE_DECIMALS } from '@/utils/reports/stockWaterfall';

type LossExplanationCardProps = { loss: Schema<'FuelLoss'> };

function getConclusion(loss: Schema<'FuelLoss'>): 'explained' | 'partial' | 'none' {
  if (loss.is_explained) return 'explained';
  return loss.unexplained_m3 < loss.outflow_m3 ? 'partial' : 'none';
}

export function LossExplanationCard({ loss }: LossExplanationCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatStock } = useFormatter();
  const { canOperate } = usePermissions();
  const conclusion = getConclusion(loss);
  const formatVolume = (volumeM3: number): string =>
    formatStock(volumeM3, loss.alert.density_kg_m3, BALANCE_DECIMALS).text;

  return (
    <InsightCard
      title={t('accounting.loss.explanationTitle')}
      conclusion={t(`accounting.loss.conclusion.${conclusion}`)}
      method={t('accounting.loss.method')}
    >
      <RowGroup variant="plain">
        <ValueRow label={t('accounting.loss.outflow')} value={formatVolume(loss.outflow_m3)} />
        {loss.transferred_m3 > 0 && (
          <ValueRow
            label={t('accounting.balance.steps.transferred')}
            value={formatVolume(loss.transferred_m3)}
          />
        )}
        {loss.during_bunkering_m3 > 0 && (
          <ValueRow
            label={t('accounting.loss.duringBunkering')}
            value={formatVolume(loss.during_bunkering_m3)}
          />
        )}
        {conclusion === 'partial' && (
          <ValueRow
            label={t('accounting.loss.unexplained')}
            value={formatVolume(loss.unexplained_m3)}
            color="danger"
          />
        )}
        <ValueRow
          label={t('accounting.loss.tolerance')}
          value={`±${formatVolume(loss.tolerance_m3)}`}
        />
      </RowGroup>
      {canOperate && !loss.is_explained && (
        <Button
          icon={ArrowRightFromLine}
          variant="secondary"
          label={t('accounting.transfers.add')}
          requiresConnection
          onPress={() => router.push(`/vessels/${loss.vessel_id}/transfer?lossId=${loss.id}`)}
        />
      )}
    </InsightCard>
  );
}
