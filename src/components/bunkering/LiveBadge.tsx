import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { useIsOffline } from '@/store/connectivityStore';

type LiveBadgeProps = { isStale: boolean };

export function LiveBadge({ isStale }: LiveBadgeProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (isOffline || isStale) {
    return <Badge tone="warning" icon={Clock} label={t('bunkering.live.notUpdating')} />;
  }
  return <Badge tone="accent" label={t('bunkering.live.live')} />;
}
