import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, type LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Chip } from './Chip';
import type { SelectionProps } from './options';

type ChipRowProps<Value> = SelectionProps<Value> & { role?: 'radiogroup' | 'tablist' };

/** A full-width scrolling row that keeps the selected chip in view. It has its own gutters. */
export function ChipRow<Value extends string>({
  options,
  selectedValue,
  onSelect,
  role = 'radiogroup',
}: ChipRowProps<Value>): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const [rowWidth, setRowWidth] = useState(0);
  const [chipCenters, setChipCenters] = useState<Record<string, number>>({});
  const selectedCenter = selectedValue === null ? undefined : chipCenters[selectedValue];

  useEffect(() => {
    if (selectedCenter === undefined || rowWidth === 0) return;
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, selectedCenter - rowWidth / 2),
      animated: !isMotionReduced,
    });
  }, [selectedCenter, rowWidth, isMotionReduced]);

  function storeChipCenter(value: Value, event: LayoutChangeEvent): void {
    const { x, width } = event.nativeEvent.layout;
    setChipCenters((centers) => ({ ...centers, [value]: x + width / 2 }));
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role={role}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={(event) => setRowWidth(event.nativeEvent.layout.width)}
      className="shrink-0 grow-0"
      contentContainerClassName="gap-2 px-4"
    >
      {options.map(({ value, label }) => (
        <Chip
          key={value}
          role={role === 'tablist' ? 'tab' : 'radio'}
          label={label}
          isSelected={value === selectedValue}
          onPress={() => onSelect(value)}
          onLayout={(event) => storeChipCenter(value, event)}
        />
      ))}
    </ScrollView>
  );
}
