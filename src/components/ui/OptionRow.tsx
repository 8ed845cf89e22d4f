import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { playSelectionHaptic } from '@/utils/haptics';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type PressProps } from './Touchable';

type OptionRowProps = PressProps & {
  label: string;
  description?: string;
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
};

export function OptionRow({
  label,
  description,
  role = 'radio',
  isSelected,
  onPress,
  ...pressProps
}: OptionRowProps): ReactNode {
  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Touchable
      {...pressProps}
      role={role}
      aria-checked={isSelected}
      onPress={handlePress}
      className="min-h-[52px] flex-row items-center gap-3 py-3"
    >
      <View className="flex-1">
        <Text variant="label" color={isSelected ? 'accent' : 'foreground'}>
          {label}
        </Text>
        {description !== undefined && (
          <Text variant="caption" color="muted">
            {description}
          </Text>
        )}
      </View>
      <View className="w-5">{isSelected && <Icon icon={Check} color="accent" />}</View>
    </Touchable>
  );
}
