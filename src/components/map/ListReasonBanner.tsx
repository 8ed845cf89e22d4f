import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import type { MapFailure } from '@/hooks/map/useMapMode';

export type ListReason = MapFailure | 'noPositions';

type ListReasonBannerProps = { reason: ListReason };

/** Says why the coordinate list replaces the map. */
export function ListReasonBanner({ reason }: ListReasonBannerProps): ReactNode {
  const { t } = useTranslation();
  return <Banner tone="accent" icon={Info} message={t(`map.listReason.${reason}`)} />;
}
