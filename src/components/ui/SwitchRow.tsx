import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { ReduceMotion, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { playSelectionHaptic } from '@/utils/haptics';
import { Row } from './Row';
import { Touchable, type PressProps } from './Touchable';

const THUMB_TRAVEL = 20;
const TIMING = { duration: 150, reduceMotion: ReduceMotion.System };

type SwitchRowProps = PressProps & {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  isChecked: boolean;
};

/** An on or off setting. The whole row is the control. */
export function SwitchRow({
  icon,
  title,
  subtitle,
  isChecked,
  onPress,
  ...pressProps
}: SwitchRowProps): ReactNode {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isChecked ? THUMB_TRAVEL : 0, TIMING) }],
  }));

  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }

  const indicator = (
    <View
      className={clsx(
        'w-12 rounded-full border-2 p-[3px]',
        isChecked ? 'border-accent bg-accent' : 'border-muted bg-inset',
      )}
    >
      <Animated.View style={thumbStyle}>
        <View className={clsx('size-[18px] rounded-full', isChecked ? 'bg-card' : 'bg-muted')} />
      </Animated.View>
    </View>
  );

  return (
    <Touchable
      {...pressProps}
      role="switch"
      aria-label={title}
      aria-checked={isChecked}
      accessibilityHint={subtitle}
      onPress={handlePress}
    >
      <Row icon={icon} title={title} subtitle={subtitle} accessory={indicator} />
    </Touchable>
  );
}
