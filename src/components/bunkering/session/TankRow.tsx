import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '@/api/types';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { QuantityText } from '@/components/ui/QuantityText';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/ui/useFormatter';
import {
  addPlusSign,
  createLevelFormatter,
  NEARLY_FULL_PCT,
} from '@/utils/bunkering/bunkerQuantities';
import { ReadingAge } from './ReadingAge';

type TankRowProps = { session: Schema<'BunkerSession'>; tank: Schema<'BunkerTank'> };

export function TankRow({ session, tank }: TankRowProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const formatLevel = createLevelFormatter(session, formatter);
  const isActive = session.status === 'active';
  const isAtRisk = isActive && tank.is_nearly_full;
  const fill = formatter.formatQuantity(tank.level_pct, 'percent', isAtRisk ? 1 : 0).text;

  return (
    <View accessible className="gap-2 py-3">
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="label" className="flex-1">
          {tank.name}
        </Text>
        <QuantityText
          variant="headline"
          quantity={addPlusSign(formatLevel(tank.delivered_m3), tank.delivered_m3)}
        />
      </View>
      <ProgressBar
        percentage={tank.level_pct}
        tone={isAtRisk ? 'danger' : 'accent'}
        markerPercentage={isActive ? NEARLY_FULL_PCT : null}
      />
      <View>
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="caption" color="muted" isNumeric>
            {`${formatLevel(tank.start_level_m3).value} → ${formatLevel(tank.level_m3).text}`}
          </Text>
          <Text variant="captionStrong" color={isAtRisk ? 'danger' : 'muted'} isNumeric>
            {t('bunkering.facts.fill', { fill })}
          </Text>
        </View>
        {isActive && <ReadingAge tank={tank} />}
      </View>
    </View>
  );
}
