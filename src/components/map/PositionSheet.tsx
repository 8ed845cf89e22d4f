import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useFocusEffect } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import type { Schema } from '@/api/types';
import { StatusBadge } from '@/components/fleet/StatusBadge';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { TrackState } from '@/hooks/map/useTrack';
import { useBottomInset } from '@/hooks/ui/useBottomInset';
import { useColors } from '@/theme/ThemeContext';
import { CARD_GAP, RADII } from '@/theme/tokens';
import { openVessel } from '@/utils/navigation';
import { PositionText } from './PositionText';
import { TrackFigures } from './TrackFigures';

/** The window height kept for the controls, the chips and the map. Taller content scrolls. */
const MIN_UNCOVERED_HEIGHT = 300;

type PositionSheetProps = {
  vessel: Schema<'VesselSummary'>;
  track: TrackState;
  onHeightChange: (height: number) => void;
  onClose: () => void;
};

/** A non-modal sheet that is open while mounted. The tab bar floats over its lower edge. */
export function PositionSheet({
  vessel,
  track,
  onHeightChange,
  onClose,
}: PositionSheetProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const paddingBottom = useBottomInset() + CARD_GAP;
  const maxHeight = useWindowDimensions().height - MIN_UNCOVERED_HEIGHT;

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onClose();
        return true;
      });
      return () => subscription.remove();
    }, [onClose]),
  );

  function reportHeight(event: LayoutChangeEvent): void {
    onHeightChange(Math.min(event.nativeEvent.layout.height, maxHeight));
  }

  return (
    <BottomSheet
      accessible={false}
      enablePanDownToClose
      maxDynamicContentSize={maxHeight}
      // The handle is part of the content, so that the content's height is the sheet's.
      handleComponent={null}
      backgroundStyle={{ backgroundColor: colors.card, borderRadius: parseInt(RADII.sheet) }}
      onClose={onClose}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-label={vessel.name}
          onAccessibilityEscape={onClose}
          onLayout={reportHeight}
          className="gap-3 px-4 pt-2"
          style={{ paddingBottom }}
        >
          <View>
            <View className="h-1 w-10 self-center rounded-full bg-border" />
            <View className="-mr-3 flex-row items-center">
              <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
                <Touchable
                  role="link"
                  onPress={() => openVessel(vessel.id)}
                  className="min-h-11 shrink flex-row items-center gap-0.5"
                >
                  <Text variant="title" numberOfLines={2} className="shrink">
                    {vessel.name}
                  </Text>
                  <Icon icon={ChevronRight} />
                </Touchable>
                <StatusBadge vessel={vessel} />
              </View>
              <IconButton icon={X} variant="muted" label={t('common.close')} onPress={onClose} />
            </View>
            <PositionText vessel={vessel} variant="body" />
          </View>
          <TrackFigures position={vessel.position} track={track} />
          <Button label={t('map.openVessel')} onPress={() => openVessel(vessel.id)} />
        </View>
      </BottomSheetScrollView>
    </BottomSheet>
  );
}
