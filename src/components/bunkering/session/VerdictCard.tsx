import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '@/api/types';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Figure } from '@/components/ui/Figure';
import { FigureGrid } from '@/components/ui/FigureGrid';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/useFormatter';
import { formatResult } from '@/utils/bunkerQuantities';
import { describeResult, getVerdict } from '@/utils/bunkerVerdict';
import { VERDICT_STYLES } from '../verdictStyles';

const FIGURE_CHARACTER_WIDTH = 10.5;

type VerdictCardProps = { session: Schema<'BunkerSessionSummary'> };

export function VerdictCard({ session }: VerdictCardProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const verdict = getVerdict(session);
  const { tone, icon } = VERDICT_STYLES[verdict];
  const { delivered, declared, difference } = formatResult(session, formatter);
  const figureLength = Math.max(
    delivered.text.length,
    declared.text.length,
    difference.text.length,
  );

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
        <FigureGrid minColumnWidth={figureLength * FIGURE_CHARACTER_WIDTH}>
          <Figure label={t('bunkering.delivered')} quantity={delivered} />
          <Figure label={t('bunkering.declared')} quantity={declared} />
          <Figure
            label={t('bunkering.difference')}
            quantity={difference}
            color={verdict === 'short' ? 'danger' : 'foreground'}
          />
        </FigureGrid>
      )}
    </Card>
  );
}
