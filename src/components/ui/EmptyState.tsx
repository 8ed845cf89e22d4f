import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/theme/tokens';
import { TINT_CLASSES } from './colorClasses';
import { Icon } from './Icon';
import { Text } from './Text';

type EmptyStateProps = PropsWithChildren<{
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
}>;

/** Fills and centres in a `ScrollContent`. `children` is the button for the next step. */
export function EmptyState({
  icon,
  tone = 'accent',
  title,
  message,
  children,
}: EmptyStateProps): ReactNode {
  return (
    <View className="grow items-center justify-center gap-5 px-4 py-10">
      <View
        className={clsx('size-24 items-center justify-center rounded-full', TINT_CLASSES[tone])}
      >
        <Icon icon={icon} color={tone} size={42} />
      </View>
      <View className="w-full max-w-80 gap-2">
        <Text role="heading" variant="title" className="text-center">
          {title}
        </Text>
        <Text color="muted" className="text-center">
          {message}
        </Text>
      </View>
      {children}
    </View>
  );
}
