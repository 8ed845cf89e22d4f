import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useBottomInset } from '@/hooks/ui/useBottomInset';
import { SCREEN_GUTTER } from '@/theme/tokens';

/** Leaves room for the focused field's hint or error above the keyboard. */
const KEYBOARD_OFFSET = 72;

export function FormScrollView({ children }: PropsWithChildren): ReactNode {
  const paddingBottom = useBottomInset() + SCREEN_GUTTER;
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      style={{ flex: 1 }}
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <View className="grow gap-4 px-4 pt-1" style={{ paddingBottom }}>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}
