import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

type CardProps = PropsWithChildren<{
  title?: string;
  /** Shown opposite the title: a unit or a badge. */
  accessory?: ReactNode;
}>;

export function Card({ title, accessory, children }: CardProps): ReactNode {
  return (
    <View className="gap-3 rounded-card bg-card p-4">
      {title !== undefined && (
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text role="heading" variant="headline" className="shrink">
            {title}
          </Text>
          {accessory}
        </View>
      )}
      {children}
    </View>
  );
}
