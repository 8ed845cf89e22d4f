import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '@/api/types';
import { Badge } from '@/components/ui/Badge';
import { useCurrentTime } from '@/hooks/ui/useCurrentTime';
import { useFormatter } from '@/hooks/ui/useFormatter';
import type { Tone } from '@/theme/tokens';

const AGE_UPDATE_INTERVAL_MS = 15_000;

export const STATUS_TONES: Record<Schema<'VesselStatus'>, Tone> = {
  online: 'success',
  stale: 'warning',
  offline: 'muted',
};

type StatusBadgeProps = { vessel: Pick<Schema<'VesselSummary'>, 'status' | 'last_seen'> };

export function StatusBadge({
  vessel: { status, last_seen: lastSeen },
}: StatusBadgeProps): ReactNode {
  const { t } = useTranslation();
  const { formatAge } = useFormatter();
  const nowMs = useCurrentTime(AGE_UPDATE_INTERVAL_MS);
  const statusName = t(`vessel.status.${status}`);
  const label =
    status !== 'online' && lastSeen ? `${statusName} · ${formatAge(lastSeen, nowMs)}` : statusName;
  return <Badge tone={STATUS_TONES[status]} label={label} />;
}
