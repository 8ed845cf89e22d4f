import { clsx } from 'clsx';
import { use, type ReactNode } from 'react';
import { View } from 'react-native';
import { ThemeContext } from '@/theme/ThemeContext';
import { playSelectionHaptic } from '@/utils/haptics';
import type { SelectionProps } from './options';
import { Text, UNSET_LINE_HEIGHT } from './Text';
import { Touchable } from './Touchable';

/** The selected segment is lighter than its track in both schemes. */
const SURFACE_CLASSES = {
  light: { track: 'bg-inset', thumb: 'bg-card' },
  dark: { track: 'bg-card', thumb: 'bg-border' },
};

export function SegmentedControl<Value extends string>({
  options,
  selectedValue,
  onSelect,
}: SelectionProps<Value>): ReactNode {
  const surfaceClasses = SURFACE_CLASSES[use(ThemeContext)];

  function selectValue(value: Value): void {
    playSelectionHaptic();
    onSelect(value);
  }

  return (
    <View role="radiogroup" className={clsx('flex-row rounded-control', surfaceClasses.track)}>
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => selectValue(value)}
            className="min-h-11 flex-1 p-[3px]"
          >
            <View
              className={clsx(
                'grow items-center justify-center rounded-[9px] px-0.5 py-1',
                isSelected ? surfaceClasses.thumb : surfaceClasses.track,
              )}
            >
              <Text
                variant="label"
                color={isSelected ? 'foreground' : 'muted'}
                numberOfLines={1}
                adjustsFontSizeToFit
                style={UNSET_LINE_HEIGHT}
              >
                {label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
