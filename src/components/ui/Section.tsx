import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

type SectionProps = PropsWithChildren<{ title: string; footnote?: string }>;

export function Section({ title, footnote, children }: SectionProps): ReactNode {
  return (
    <View className="gap-2 pt-1">
      <Text role="heading" variant="captionStrong" color="muted" className="px-1 uppercase">
        {title}
      </Text>
      {children}
      {footnote !== undefined && (
        <Text variant="caption" color="muted" className="px-1">
          {footnote}
        </Text>
      )}
    </View>
  );
}
