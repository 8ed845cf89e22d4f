import type { ReactNode } from 'react';
import type { Schema } from '@/api/types';
import { FilteredAlertList } from './FilteredAlertList';

type VesselAlertsTabProps = { vessel: Schema<'Dashboard'> };

export function VesselAlertsTab({ vessel }: VesselAlertsTabProps): ReactNode {
  return <FilteredAlertList vesselId={vessel.id} />;
}
