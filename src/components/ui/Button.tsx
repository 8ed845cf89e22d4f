import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useColors } from '@/theme/ThemeContext';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type PressProps } from './Touchable';

const VARIANTS = {
  primary: { className: 'min-h-[50px] bg-accent', color: 'onAccent', text: 'headline' },
  destructive: { className: 'min-h-[50px] bg-danger', color: 'onAccent', text: 'headline' },
  secondary: { className: 'min-h-11 bg-accentTint', color: 'accent', text: 'label' },
  plain: { className: 'min-h-11', color: 'accent', text: 'label' },
  plainDestructive: { className: 'min-h-11', color: 'danger', text: 'label' },
} as const;

type ButtonProps = PressProps & {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isLoading?: boolean;
};

export function Button({
  label,
  variant = 'primary',
  icon,
  isLoading = false,
  onPress,
  ...pressProps
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { className, color, text } = VARIANTS[variant];

  function handlePress(): void {
    if (!isLoading) onPress();
  }

  return (
    <Touchable
      {...pressProps}
      aria-label={label}
      aria-busy={isLoading}
      onPress={handlePress}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-control px-5 py-2',
        className,
      )}
    >
      {isLoading && <ActivityIndicator color={colors[color]} />}
      {icon && !isLoading && <Icon icon={icon} color={color} size={18} />}
      <Text variant={text} color={color} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
