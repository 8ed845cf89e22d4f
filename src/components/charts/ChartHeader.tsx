import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';

type ChartHeaderProps = PropsWithChildren<{ title: string; unit: string }>;

/** A card's title with the unit of its value axis. `children` is a control, shown opposite. */
export function ChartHeader({ title, unit, children }: ChartHeaderProps): ReactNode {
  return (
    <View className="-my-2.5 min-h-11 flex-row flex-wrap items-center justify-between gap-x-2">
      <View className="min-w-24 flex-1 flex-row flex-wrap items-baseline gap-x-1 py-2.5">
        <Text role="heading" variant="headline" className="shrink">
          {title}
        </Text>
        <Text variant="caption" color="muted">
          {unit}
        </Text>
      </View>
      {children}
    </View>
  );
}
