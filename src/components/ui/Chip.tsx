import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { playSelectionHaptic } from '@/utils/haptics';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ChipProps = Pick<ViewProps, 'onLayout'> & {
  label: string;
  role?: 'radio' | 'checkbox' | 'tab';
  isSelected: boolean;
  onPress: () => void;
};

export function Chip({
  label,
  role = 'radio',
  isSelected,
  onPress,
  onLayout,
}: ChipProps): ReactNode {
  const selectionState =
    role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected };

  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Touchable
      role={role}
      {...selectionState}
      onPress={handlePress}
      onLayout={onLayout}
      className={clsx(
        'min-h-11 min-w-11 max-w-72 items-center justify-center rounded-control px-3.5',
        isSelected ? 'bg-accent' : 'bg-card',
      )}
    >
      <Text variant="label" color={isSelected ? 'onAccent' : 'foreground'} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}
