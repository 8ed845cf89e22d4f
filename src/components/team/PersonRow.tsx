import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { TextColor } from '@/components/ui/colorClasses';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

type PersonRowProps = {
  leadingIcon: ReactNode;
  title: string;
  subtitle?: string;
  subtitleColor?: TextColor;
  onPress: () => void;
};

/** Unlike `Row` it truncates, because an email address has no spaces to wrap at. */
export function PersonRow({
  leadingIcon,
  title,
  subtitle,
  subtitleColor = 'muted',
  onPress,
}: PersonRowProps): ReactNode {
  return (
    <Touchable onPress={onPress} className="flex-row items-center gap-3 py-3">
      {leadingIcon}
      <View className="flex-1">
        <Text variant="label" numberOfLines={1}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color={subtitleColor} numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      <Icon icon={ChevronRight} />
    </Touchable>
  );
}
