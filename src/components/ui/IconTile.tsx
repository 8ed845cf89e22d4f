import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/theme/tokens';
import { TINT_CLASSES } from './colorClasses';
import { Icon } from './Icon';

type IconTileProps = { icon: LucideIcon; tone?: Tone };

export function IconTile({ icon, tone = 'accent' }: IconTileProps): ReactNode {
  return (
    <View
      className={clsx('size-10 items-center justify-center rounded-control', TINT_CLASSES[tone])}
    >
      <Icon icon={icon} color={tone} />
    </View>
  );
}
