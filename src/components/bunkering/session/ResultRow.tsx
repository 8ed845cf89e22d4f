import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { QuantityText } from '@/components/ui/QuantityText';
import { Text } from '@/components/ui/Text';

type ResultRowProps = ComponentProps<typeof QuantityText> & { label: string };

export function ResultRow({ label, ...quantityProps }: ResultRowProps): ReactNode {
  return (
    <View accessible className="flex-row flex-wrap items-center justify-between gap-x-4">
      <Text color="muted">{label}</Text>
      <QuantityText {...quantityProps} />
    </View>
  );
}
