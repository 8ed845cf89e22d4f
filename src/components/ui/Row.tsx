import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/theme/tokens';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable, type PressProps } from './Touchable';

const ROW_CLASSES = 'min-h-[52px] flex-row items-center gap-3 py-3';

type RowProps = PropsWithChildren<Partial<PressProps>> & {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** The current choice, shown before the chevron. */
  value?: string;
  accessory?: ReactNode;
};

/** A list row. With `onPress` it is a button with a chevron. `children` go below the subtitle. */
export function Row({
  title,
  subtitle,
  icon,
  tone,
  value,
  accessory,
  children,
  onPress,
  ...pressProps
}: RowProps): ReactNode {
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View className="flex-1">
        <Text variant="label">{title}</Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      {value !== undefined && (
        <Text color="muted" className="max-w-[45%] text-right">
          {value}
        </Text>
      )}
      {accessory}
    </>
  );

  if (!onPress) return <View className={ROW_CLASSES}>{content}</View>;
  return (
    <Touchable {...pressProps} onPress={onPress} className={ROW_CLASSES}>
      {content}
      <Icon icon={ChevronRight} />
    </Touchable>
  );
}
