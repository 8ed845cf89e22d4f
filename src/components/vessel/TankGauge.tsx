import { useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import type { Schema } from '@/api/types';
import { QuantityText } from '@/components/ui/QuantityText';
import { Text } from '@/components/ui/Text';
import { useAnimatedPercentage } from '@/hooks/ui/useAnimatedPercentage';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { useColors } from '@/theme/ThemeContext';
import { StaleValueNote } from './StaleValueNote';

const GAUGE_HEIGHT = 84;

type TankGaugeProps = { vessel: Schema<'Dashboard'>; tank: Schema<'TankGauge'> };

export function TankGauge({ vessel, tank }: TankGaugeProps): ReactNode {
  const { t } = useTranslation();
  const { formatStock, formatFill } = useFormatter();
  const gradientId = useId();
  const fillColor = useColors()[tank.is_low ? 'danger' : 'accent'];
  const levelPercentage = useAnimatedPercentage(tank.level_pct ?? 0);
  const levelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: GAUGE_HEIGHT * (1 - levelPercentage.get() / 100) }],
  }));

  return (
    <View accessible className="items-center">
      <Text variant="captionStrong" color={tank.is_low ? 'danger' : 'foreground'} isNumeric>
        {tank.is_low && `${t('vessel.low')} `}
        {formatFill(tank.level_pct, tank.low_pct)}
      </Text>
      <View
        aria-hidden
        className="mb-1.5 mt-1 w-full overflow-hidden rounded-control bg-inset"
        style={{ height: GAUGE_HEIGHT }}
      >
        <Animated.View style={levelStyle}>
          <Svg width="100%" height={GAUGE_HEIGHT}>
            <Defs>
              <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
                <Stop offset="0" stopColor={fillColor} />
                <Stop offset="1" stopColor={fillColor} stopOpacity={0.55} />
              </LinearGradient>
            </Defs>
            <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
          </Svg>
        </Animated.View>
        <View
          className="absolute left-0 h-0.5 w-3.5 bg-foreground opacity-60"
          style={{ bottom: `${tank.low_pct}%` }}
        />
      </View>
      <QuantityText variant="label" quantity={formatStock(tank.level_m3, vessel.density_kg_m3)} />
      <Text variant="caption" color="muted" numberOfLines={3} className="text-center">
        {tank.name}
      </Text>
      <StaleValueNote vessel={vessel} refId={tank.id} className="text-center" />
    </View>
  );
}
