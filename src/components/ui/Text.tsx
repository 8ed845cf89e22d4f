import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import { MAX_FONT_SCALE } from '@/theme/tokens';
import { TEXT_COLOR_CLASSES, type TextColor } from './colorClasses';

const VARIANT_CLASSES = {
  display: 'text-display font-bold tracking-[-0.8px]',
  title: 'text-title font-bold tracking-[-0.4px]',
  figure: 'text-figure font-bold tracking-[-0.3px]',
  headline: 'text-headline font-semibold',
  lead: 'text-headline font-normal',
  body: 'text-body font-normal',
  label: 'text-body font-semibold',
  caption: 'text-caption font-normal',
  captionStrong: 'text-caption font-semibold',
  micro: 'text-micro font-semibold',
};

const TABULAR_NUMERALS: TextStyle = { fontVariant: ['tabular-nums'] };

/**
 * For nested text, which then inherits its parent's line height: Android applies each span's line
 * height to the whole line. Also for text that shrinks to fit, because iOS does not shrink a line height.
 */
export const UNSET_LINE_HEIGHT: TextStyle = { lineHeight: undefined };

export type TextVariant = keyof typeof VARIANT_CLASSES;

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: TextColor;
  /** Gives digits equal widths, so that a live figure does not jitter and columns align. */
  isNumeric?: boolean;
};

export function Text({
  variant = 'body',
  color = 'foreground',
  isNumeric,
  className,
  style,
  ...props
}: TextProps): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={clsx(VARIANT_CLASSES[variant], TEXT_COLOR_CLASSES[color], className)}
      style={[isNumeric && TABULAR_NUMERALS, style]}
      {...props}
    />
  );
}
