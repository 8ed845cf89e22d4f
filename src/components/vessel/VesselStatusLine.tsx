import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import type { Schema } from '@/api/types';
import { STATUS_TONES } from '@/components/fleet/StatusBadge';
import { ColorDot } from '@/components/ui/ColorDot';
import { Text } from '@/components/ui/Text';
import { useCurrentTime } from '@/hooks/ui/useCurrentTime';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { useIsOffline } from '@/store/connectivityStore';
import { MS_PER_SECOND } from '@/utils/time/instants';

/** In a narrower window the full wording wraps between the header's two buttons. */
const MIN_FULL_WORDING_WIDTH = 390;

type VesselStatusLineProps = { vessel: Schema<'Dashboard'> };

export function VesselStatusLine({ vessel }: VesselStatusLineProps): ReactNode {
  const { t } = useTranslation();
  const { formatAge } = useFormatter();
  const nowMs = useCurrentTime(MS_PER_SECOND);
  const { width, fontScale } = useWindowDimensions();
  const wording = width >= MIN_FULL_WORDING_WIDTH * fontScale ? 'statusLine' : 'shortStatusLine';
  // Without a connection the cached status may be long outdated, so only the age is stated.
  const isStatusKnown = !useIsOffline();

  function describeStatus(): string {
    if (!vessel.last_seen) return t('vessel.noReadings');
    const age = formatAge(vessel.last_seen, nowMs);
    return isStatusKnown
      ? t(`vessel.${wording}`, { status: t(`vessel.status.${vessel.status}`), age })
      : t('vessel.lastReading', { age });
  }

  return (
    <View className="flex-row items-center gap-1.5">
      <ColorDot color={isStatusKnown ? STATUS_TONES[vessel.status] : 'muted'} />
      <Text variant="caption" color="muted" numberOfLines={2} className="shrink">
        {describeStatus()}
      </Text>
    </View>
  );
}
