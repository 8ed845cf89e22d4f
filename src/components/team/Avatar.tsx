import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { getInitials, type Person } from '@/utils/team';

const VARIANTS = {
  row: { className: 'size-10 bg-accentTint', text: 'label', color: 'accent' },
  profile: { className: 'size-14 bg-accent', text: 'figure', color: 'onAccent' },
} as const;

type AvatarProps = { person: Person; variant: keyof typeof VARIANTS };

export function Avatar({ person, variant }: AvatarProps): ReactNode {
  const { className, text, color } = VARIANTS[variant];
  return (
    <View aria-hidden className={clsx('items-center justify-center rounded-full', className)}>
      <Text variant={text} color={color} allowFontScaling={false}>
        {getInitials(person)}
      </Text>
    </View>
  );
}
