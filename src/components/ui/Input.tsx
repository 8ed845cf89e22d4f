import { clsx } from 'clsx';
import { use, type ComponentPropsWithRef, type ReactNode } from 'react';
import { TextInput } from 'react-native';
import { ThemeContext, useColors } from '@/theme/ThemeContext';
import { MAX_FONT_SCALE } from '@/theme/tokens';

/** A themed text input that fills the frame around it. */
export function Input(props: ComponentPropsWithRef<typeof TextInput>): ReactNode {
  const colors = useColors();
  return (
    <TextInput
      placeholderTextColor={colors.muted}
      cursorColor={colors.accent}
      keyboardAppearance={use(ThemeContext)}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      // A line height shifts single-line text off centre on iOS, so only the size is set.
      className={clsx(
        'min-w-0 flex-1 py-3 text-[17px] text-foreground',
        props.multiline ? 'min-h-28' : 'min-h-12',
      )}
      {...props}
    />
  );
}
