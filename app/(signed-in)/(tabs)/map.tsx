import type { ReactNode } from 'react';
import { FleetCoordinateList } from '@/components/map/FleetCoordinateList';
import { FleetMap } from '@/components/map/FleetMap';
import { useFleet } from '@/hooks/fleet/useFleet';

export default function MapRoute(): ReactNode {
  const fleetQuery = useFleet();
  const locatedVessels = fleetQuery.data?.items.filter(({ position }) => position) ?? [];
  const defaultVessel =
    locatedVessels.find(({ status }) => status === 'online') ?? locatedVessels[0];

  return defaultVessel ? (
    <FleetMap fleetQuery={fleetQuery} defaultVessel={defaultVessel} />
  ) : (
    <FleetCoordinateList fleetQuery={fleetQuery} reason="noPositions" />
  );
}
