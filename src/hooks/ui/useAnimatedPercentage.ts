import { useEffect } from 'react';
import {
  ReduceMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

const TIMING = { duration: 500, reduceMotion: ReduceMotion.System };

/** Follows `percentage`, clamped to 0 to 100, with an animation unless motion is reduced. */
export function useAnimatedPercentage(percentage: number): SharedValue<number> {
  const target = Math.min(100, Math.max(0, percentage));
  const animatedPercentage = useSharedValue(target);
  useEffect(() => animatedPercentage.set(withTiming(target, TIMING)), [animatedPercentage, target]);
  return animatedPercentage;
}
