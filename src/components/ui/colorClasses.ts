import type { Tone } from '@/theme/tokens';

// Tailwind generates only the class names that appear whole in the source.

export const TEXT_COLOR_CLASSES = {
  foreground: 'text-foreground',
  muted: 'text-muted',
  accent: 'text-accent',
  onAccent: 'text-onAccent',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
};

export type TextColor = keyof typeof TEXT_COLOR_CLASSES;

export const FILL_CLASSES = {
  accent: 'bg-accent',
  success: 'bg-success',
  warning: 'bg-warning',
  danger: 'bg-danger',
  muted: 'bg-muted',
  series2: 'bg-series2',
};

export type FillColor = keyof typeof FILL_CLASSES;

export const TINT_CLASSES: Record<Tone, string> = {
  accent: 'bg-accentTint',
  success: 'bg-successTint',
  warning: 'bg-warningTint',
  danger: 'bg-dangerTint',
  muted: 'bg-mutedTint',
};
