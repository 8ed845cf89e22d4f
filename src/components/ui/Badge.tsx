import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/theme/tokens';
import { TINT_CLASSES } from './colorClasses';
import { ColorDot } from './ColorDot';
import { Icon } from './Icon';
import { Text } from './Text';

type BadgeProps = { label: string; tone: Tone; icon?: LucideIcon };

export function Badge({ label, tone, icon }: BadgeProps): ReactNode {
  return (
    <View
      className={clsx(
        'max-w-full flex-row items-center gap-1.5 rounded-badge px-2 py-[3px]',
        TINT_CLASSES[tone],
      )}
    >
      {icon ? <Icon icon={icon} color={tone} size={14} /> : <ColorDot color={tone} />}
      <Text variant="captionStrong" color={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
