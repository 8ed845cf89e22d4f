import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '@/api/types';
import { Badge } from '@/components/ui/Badge';
import { InsightCard } from '@/components/ui/InsightCard';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { countDecimals } from '@/utils/format/quantityFormat';
import { formatCoverage } from '@/utils/reports/coverage';
import { BALANCE_DECIMALS, buildWaterfall } from '@/utils/reports/stockWaterfall';
import { BalanceLossLinks } from './BalanceLossLinks';
import { StockRows } from './StockRows';
import { StockWaterfall } from './StockWaterfall';

const STATUS_TONES = {
  balanced: 'success',
  loss: 'danger',
  surplus: 'warning',
  unknown: 'muted',
} as const;

type StockBalanceCardProps = { vessel: Schema<'VesselSummary'>; report: Schema<'VesselReport'> };

export function StockBalanceCard({ vessel, report }: StockBalanceCardProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { convertStock, formatInstant, formatQuantity, formatStock, stockUnit } = formatter;
  const { stock_balance: balance } = report;
  const { status, reason } = balance;
  const steps = buildWaterfall(balance, (volumeM3) => convertStock(volumeM3, vessel.density_kg_m3));
  const hasStock = balance.opening_m3 !== null || balance.closing_m3 !== null;

  function describeResult(): string {
    if (status === 'unknown') {
      return t(`accounting.balance.reasons.${reason?.code ?? 'no_tank_levels'}`, {
        context: reason?.equipment_name ? 'named' : undefined,
        name: reason?.equipment_name,
        coverage: formatCoverage(balance.min_coverage_pct, formatter),
      });
    }
    if (status === 'balanced' && balance.losses.length > 0) {
      return t('accounting.balance.conclusion.balancedWithLoss');
    }
    const amount = Math.abs(steps.find(({ name }) => name === 'unexplained')?.amount ?? 0);
    return t(`accounting.balance.conclusion.${status}`, {
      amount: formatQuantity(amount, stockUnit, BALANCE_DECIMALS).text,
    });
  }

  const notes = [
    balance.tolerance_m3 !== null &&
      t('accounting.balance.tolerance', {
        amount: formatStock(balance.tolerance_m3, vessel.density_kg_m3, BALANCE_DECIMALS).text,
      }),
    report.summary.is_in_progress &&
      balance.closing_m3 !== null &&
      t('accounting.balance.closingAt', { time: formatInstant(balance.closing_at) }),
    stockUnit === 't' &&
      hasStock &&
      t('accounting.balance.density', {
        density: formatQuantity(vessel.density_kg_m3, 'kgm3', countDecimals(vessel.density_kg_m3))
          .text,
      }),
  ].filter(Boolean);

  return (
    <InsightCard
      title={t('accounting.balance.title')}
      accessory={
        <Badge tone={STATUS_TONES[status]} label={t(`accounting.balance.status.${status}`)} />
      }
      conclusion={describeResult()}
      method={t('accounting.balance.method')}
    >
      {status === 'unknown' && hasStock && <StockRows steps={steps} />}
      {status !== 'unknown' && <StockWaterfall steps={steps} tone={STATUS_TONES[status]} />}
      {notes.length > 0 && (
        <Text variant="caption" color="muted">
          {notes.join(' ')}
        </Text>
      )}
      {balance.losses.length > 0 && <BalanceLossLinks vessel={vessel} losses={balance.losses} />}
    </InsightCard>
  );
}
