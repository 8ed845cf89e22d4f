import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useAnimatedPercentage } from '@/hooks/ui/useAnimatedPercentage';
import { useColors } from '@/theme/ThemeContext';
import type { Tone } from '@/theme/tokens';

type ProgressBarProps = { percentage: number; tone?: Tone; markerPercentage?: number | null };

/** Decorative: the figure beside it states the value. */
export function ProgressBar({
  percentage,
  tone = 'accent',
  markerPercentage = null,
}: ProgressBarProps): ReactNode {
  const colors = useColors();
  const animatedPercentage = useAnimatedPercentage(percentage);
  const widthStyle = useAnimatedStyle(() => ({ width: `${animatedPercentage.get()}%` }));

  return (
    <View aria-hidden className="justify-center">
      <View className="h-2 overflow-hidden rounded-full bg-inset">
        <Animated.View
          style={[{ height: '100%', borderRadius: 4, backgroundColor: colors[tone] }, widthStyle]}
        />
      </View>
      {markerPercentage !== null && (
        <View
          className="absolute h-3.5 w-0.5 rounded-full bg-muted"
          style={{ left: `${markerPercentage}%` }}
        />
      )}
    </View>
  );
}
