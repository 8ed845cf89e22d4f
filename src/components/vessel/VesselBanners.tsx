import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Fuel from 'lucide-react-native/icons/fuel';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '@/api/types';
import { Banner } from '@/components/ui/Banner';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { describeBunkerProgress } from '@/utils/bunkering/bunkerProgress';
import { StaleBanner } from './StaleBanner';

type VesselBannersProps = { vessel: Schema<'Dashboard'> };

export function VesselBanners({ vessel }: VesselBannersProps): ReactNode {
  const { t } = useTranslation();
  const { formatStock } = useFormatter();
  return (
    <>
      {vessel.status !== 'online' && vessel.last_seen !== null && (
        <StaleBanner status={vessel.status} lastSeen={vessel.last_seen} />
      )}
      {vessel.open_alert_count > 0 && (
        <Banner
          tone="danger"
          icon={Bell}
          message={t('fleet.openAlerts', { count: vessel.open_alert_count })}
          onPress={() => router.setParams({ tab: 'alerts' })}
        />
      )}
      {vessel.is_receiving_backlog && (
        <Banner tone="accent" icon={CloudDownload} message={t('vessel.receivingBacklog')} />
      )}
      {vessel.active_bunker_sessions.map((session) => (
        <Banner
          key={session.id}
          tone="accent"
          icon={Fuel}
          message={describeBunkerProgress(session, formatStock, t)}
          onPress={() => router.push(`/bunker-sessions/${session.id}`)}
        />
      ))}
    </>
  );
}
