import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useColors } from '@/theme/ThemeContext';
import { Icon } from './Icon';
import { Touchable, type PressProps } from './Touchable';

const VARIANTS = {
  card: { className: 'bg-card', color: 'accent' },
  primary: { className: 'bg-accent', color: 'onAccent' },
  plain: { className: '', color: 'accent' },
  muted: { className: '', color: 'muted' },
} as const;

type IconButtonProps = PressProps & {
  icon: LucideIcon;
  label: string;
  variant?: keyof typeof VARIANTS;
  isLoading?: boolean;
};

export function IconButton({
  icon,
  label,
  variant = 'card',
  isLoading = false,
  isDisabled,
  ...pressProps
}: IconButtonProps): ReactNode {
  const colors = useColors();
  const { className, color } = VARIANTS[variant];
  return (
    <Touchable
      {...pressProps}
      isDisabled={isDisabled || isLoading}
      aria-label={label}
      aria-busy={isLoading}
      className={clsx('size-11 items-center justify-center rounded-full', className)}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        <Icon icon={icon} color={color} size={22} />
      )}
    </Touchable>
  );
}
