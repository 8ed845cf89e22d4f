import { clsx } from 'clsx';
import List from 'lucide-react-native/icons/list';
import Maximize from 'lucide-react-native/icons/maximize';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Schema } from '@/api/types';
import { ChipRow } from '@/components/ui/ChipRow';
import { IconButton } from '@/components/ui/IconButton';
import type { TrackState } from '@/hooks/map/useTrack';

export const CONTROL_ROW_HEIGHT = 44;

/** In a narrower window the buttons are stacked, which leaves room for the period chips. */
const MIN_SINGLE_ROW_WIDTH = 375;

// Touches between the controls reach the map.
const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', pointerEvents: 'box-none' },
  column: { flex: 1, gap: 8, pointerEvents: 'box-none' },
});

type MapControlsProps = {
  top: number;
  track: TrackState;
  /** Shown below the period chips. */
  status: ReactNode;
  fitLabel: string;
  onPeriodSelect: (period: Schema<'TrackPeriod'>) => void;
  onListPress: () => void;
  onFitPress: () => void;
};

export function MapControls({
  top,
  track,
  status,
  fitLabel,
  onPeriodSelect,
  onListPress,
  onFitPress,
}: MapControlsProps): ReactNode {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const fitsSingleRow = width >= MIN_SINGLE_ROW_WIDTH * fontScale;

  return (
    <View style={[styles.row, { marginTop: top }]}>
      <View style={styles.column}>
        <ChipRow
          options={track.periodOptions}
          selectedValue={track.period}
          onSelect={onPeriodSelect}
        />
        {status}
      </View>
      <View className={clsx('ml-2 mr-4 gap-2', fitsSingleRow && 'flex-row')}>
        <IconButton icon={List} label={t('map.showList')} onPress={onListPress} />
        <IconButton icon={Maximize} label={fitLabel} onPress={onFitPress} />
      </View>
    </View>
  );
}
