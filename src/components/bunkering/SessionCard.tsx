import { router } from 'expo-router';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schema } from '@/api/types';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { QuantityText } from '@/components/ui/QuantityText';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { formatProgress, formatResult } from '@/utils/bunkering/bunkerQuantities';
import { getVerdict } from '@/utils/bunkering/bunkerVerdict';
import { describeTanks } from '@/utils/bunkering/bunkerWarnings';
import { LiveBadge } from './LiveBadge';
import { VERDICT_STYLES } from './verdictStyles';

type SessionCardProps = { vessel: Schema<'Dashboard'>; session: Schema<'BunkerSessionSummary'> };

function hasStaleLevel({ vessel, session }: SessionCardProps): boolean {
  const staleIds = vessel.stale_sensors.map((sensor) => sensor.ref_id);
  return vessel.status !== 'online' || session.tank_ids.some((id) => staleIds.includes(id));
}

export function SessionCard({ vessel, session }: SessionCardProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const verdict = getVerdict(session);
  const isActive = session.status === 'active';
  const result = formatResult(session, formatter);
  const { delivered, declared } = isActive
    ? formatProgress(session, formatter.formatStock)
    : result;

  return (
    <Touchable onPress={() => router.push(`/bunker-sessions/${session.id}`)}>
      <Card>
        <View className="gap-0.5">
          <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
            <Text variant="headline" className="shrink">
              {session.port}
            </Text>
            {isActive ? (
              <LiveBadge isStale={hasStaleLevel({ vessel, session })} />
            ) : (
              <Badge {...VERDICT_STYLES[verdict]} label={t(`bunkering.verdict.${verdict}`)} />
            )}
          </View>
          <Text variant="caption" color="muted" numberOfLines={2}>
            {`${formatter.formatDayAndTime(session.started_at)} · ${describeTanks(session.tank_names, t)}`}
          </Text>
        </View>
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <QuantityText
            color={verdict === 'cancelled' ? 'muted' : 'foreground'}
            quantity={{
              value: delivered.value,
              unit: t('bunkering.ofDeclared', { declared: declared.text }),
            }}
          />
          {session.status === 'completed' && session.shortfall_m3 !== 0 && (
            <Text
              variant="captionStrong"
              color={verdict === 'short' ? 'danger' : 'muted'}
              isNumeric
              className="ml-auto"
            >
              {result.difference.text}
            </Text>
          )}
        </View>
        {isActive && (
          <ProgressBar percentage={(session.delivered_m3 / session.declared_m3) * 100} />
        )}
        {(session.is_revised || session.is_sulphur_over_limit) && (
          <View className="flex-row flex-wrap gap-2">
            {session.is_sulphur_over_limit && (
              <Badge tone="warning" icon={FlaskConical} label={t('bunkering.list.highSulphur')} />
            )}
            {session.is_revised && <Badge tone="warning" label={t('bunkering.revised')} />}
          </View>
        )}
      </Card>
    </Touchable>
  );
}
