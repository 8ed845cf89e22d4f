import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FILL_CLASSES, type FillColor } from './colorClasses';

type ColorDotProps = { color: FillColor };

export function ColorDot({ color }: ColorDotProps): ReactNode {
  return <View className={clsx('size-2 rounded-full', FILL_CLASSES[color])} />;
}
