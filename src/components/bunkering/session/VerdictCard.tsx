import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '@/api/types';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { formatResult } from '@/utils/bunkering/bunkerQuantities';
import { describeResult, getVerdict } from '@/utils/bunkering/bunkerVerdict';
import { VERDICT_STYLES } from '../verdictStyles';
import { ResultRow } from './ResultRow';

type VerdictCardProps = { session: Schema<'BunkerSessionSummary'> };

export function VerdictCard({ session }: VerdictCardProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const verdict = getVerdict(session);
  const { tone, icon } = VERDICT_STYLES[verdict];
  const { delivered, declared, difference } = formatResult(session, formatter);

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconTile icon={icon} tone={tone} />
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Text role="heading" variant="title" color={tone} className="shrink">
            {t(`bunkering.verdict.${verdict}`)}
          </Text>
          {session.is_revised && <Badge tone="warning" label={t('bunkering.revised')} />}
        </View>
      </View>
      <Text>{describeResult(session, formatter, t)}</Text>
      {verdict !== 'cancelled' && (
        <View className="gap-1">
          <ResultRow label={t('bunkering.delivered')} quantity={delivered} />
          <ResultRow label={t('bunkering.declared')} quantity={declared} />
          <View className="my-1 h-px bg-border" />
          <ResultRow
            label={t('bunkering.difference')}
            quantity={difference}
            color={verdict === 'short' ? 'danger' : 'foreground'}
          />
        </View>
      )}
    </Card>
  );
}
