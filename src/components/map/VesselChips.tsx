import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion, withTiming } from 'react-native-reanimated';
import type { Schema } from '@/api/types';
import { Chip } from '@/components/ui/Chip';
import { SCREEN_GUTTER } from '@/theme/tokens';
import { CONTROL_ROW_HEIGHT } from './MapControls';

const ROW_STYLE: ViewStyle = {
  position: 'absolute',
  left: 0,
  right: 0,
  height: CONTROL_ROW_HEIGHT,
};

type VesselChipsProps = {
  vessels: Schema<'VesselSummary'>[];
  selectedVesselId: string;
  /** The distance from the bottom of the map. The row slides when it changes. */
  bottom: number;
  onSelect: (vesselId: string) => void;
};

function ChipSeparator(): ReactNode {
  return <View className="w-2" />;
}

/** Virtualised, unlike `ChipRow`, because a fleet can have hundreds of vessels. */
export function VesselChips({
  vessels,
  selectedVesselId,
  bottom,
  onSelect,
}: VesselChipsProps): ReactNode {
  const listRef = useRef<FlashListRef<Schema<'VesselSummary'>>>(null);
  const isMotionReduced = useReducedMotion();
  const [isLaidOut, setIsLaidOut] = useState(false);
  const animatedStyle = useAnimatedStyle(() => ({ bottom: withTiming(bottom) }));
  const selectedIndex = vessels.findIndex(({ id }) => id === selectedVesselId);

  useEffect(() => {
    if (!isLaidOut) return;
    void listRef.current?.scrollToIndex({
      index: selectedIndex,
      viewPosition: 0.5,
      animated: !isMotionReduced,
    });
  }, [selectedIndex, isLaidOut, isMotionReduced]);

  return (
    <Animated.View role="radiogroup" style={[ROW_STYLE, animatedStyle]}>
      <FlashList
        ref={listRef}
        horizontal
        data={vessels}
        keyExtractor={(vessel) => vessel.id}
        renderItem={({ item: { id, name } }) => (
          <Chip label={name} isSelected={id === selectedVesselId} onPress={() => onSelect(id)} />
        )}
        ItemSeparatorComponent={ChipSeparator}
        contentContainerStyle={{ paddingHorizontal: SCREEN_GUTTER }}
        showsHorizontalScrollIndicator={false}
        onLoad={() => setIsLaidOut(true)}
      />
    </Animated.View>
  );
}
