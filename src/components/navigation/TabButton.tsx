import type { TabTriggerSlotProps } from 'expo-router/ui';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { playSelectionHaptic } from '@/utils/haptics';

const MAX_BADGE_COUNT = 99;
/** Five labels share the bar's width. */
const MAX_LABEL_FONT_SCALE = 1.15;

type TabButtonProps = Pick<TabTriggerSlotProps, 'isFocused' | 'onPress'> & {
  icon: LucideIcon;
  label: string;
  alertCount: number;
};

export function TabButton({
  icon,
  label,
  alertCount,
  isFocused,
  onPress,
}: TabButtonProps): ReactNode {
  const { t } = useTranslation();
  const color = isFocused ? 'accent' : 'muted';
  const spokenLabel =
    alertCount > 0 ? `${label}, ${t('fleet.openAlerts', { count: alertCount })}` : label;

  return (
    <Pressable
      role="tab"
      aria-label={spokenLabel}
      aria-selected={isFocused}
      onPressIn={playSelectionHaptic}
      onPress={onPress}
      className="flex-1 items-center justify-center gap-0.5 active:opacity-60"
    >
      <View>
        <Icon icon={icon} color={color} size={22} />
        {alertCount > 0 && (
          <View className="absolute -top-1 left-3 w-10 items-start">
            <View className="h-4 min-w-4 items-center justify-center rounded-full bg-danger px-1">
              <Text variant="micro" color="onAccent" allowFontScaling={false}>
                {alertCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : alertCount}
              </Text>
            </View>
          </View>
        )}
      </View>
      {/* A long label may use the spare width of its neighbours. */}
      <View className="-mx-2 items-center self-stretch">
        <Text
          variant="micro"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
