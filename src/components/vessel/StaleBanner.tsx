import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '@/api/types';
import { Banner } from '@/components/ui/Banner';
import { useCurrentTime } from '@/hooks/ui/useCurrentTime';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { MS_PER_SECOND } from '@/utils/time/instants';

type StaleBannerProps = { status: Exclude<Schema<'VesselStatus'>, 'online'>; lastSeen: string };

export function StaleBanner({ status, lastSeen }: StaleBannerProps): ReactNode {
  const { t } = useTranslation();
  const { formatAge, formatInstant } = useFormatter();
  const age = formatAge(lastSeen, useCurrentTime(MS_PER_SECOND));
  return (
    <Banner
      tone="warning"
      icon={Clock}
      message={t(`vessel.${status}Banner`, { age, time: formatInstant(lastSeen) })}
    />
  );
}
