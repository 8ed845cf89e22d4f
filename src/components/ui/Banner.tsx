import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/theme/tokens';
import { TINT_CLASSES } from './colorClasses';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type BannerProps = { message: string; tone: Tone; icon?: LucideIcon; onPress?: () => void };

export function Banner({ message, tone, icon = CircleAlert, onPress }: BannerProps): ReactNode {
  const className = clsx(
    'min-h-11 flex-row items-center gap-2.5 rounded-control px-3 py-2.5',
    TINT_CLASSES[tone],
  );
  const content = (
    <>
      <Icon icon={icon} color={tone} size={18} />
      <Text variant="captionStrong" color={tone} className="flex-1">
        {message}
      </Text>
    </>
  );

  if (!onPress)
    return (
      <View accessible role="alert" className={className}>
        {content}
      </View>
    );
  return (
    <Touchable onPress={onPress} className={className}>
      {content}
      <Icon icon={ChevronRight} color={tone} size={18} />
    </Touchable>
  );
}
