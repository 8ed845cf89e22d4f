import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { TextColor } from './colorClasses';
import { Text } from './Text';

type ValueRowProps = { label: string; value: string; color?: TextColor };

export function ValueRow({ label, value, color }: ValueRowProps): ReactNode {
  return (
    <View accessible className="flex-row flex-wrap items-center justify-between gap-x-4 py-3">
      <Text color="muted" className="shrink">
        {label}
      </Text>
      <Text variant="label" color={color} className="shrink">
        {value}
      </Text>
    </View>
  );
}
