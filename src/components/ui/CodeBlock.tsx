import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { Text } from './Text';

const MONOSPACE_STYLE = { fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }) };

type CodeBlockProps = { text: string };

export function CodeBlock({ text }: CodeBlockProps): ReactNode {
  return (
    <View className="rounded-control bg-inset p-3.5">
      <Text selectable variant="caption" style={MONOSPACE_STYLE}>
        {text}
      </Text>
    </View>
  );
}
