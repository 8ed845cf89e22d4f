import { useState } from 'react';
import {
  areBoundsSimilar,
  computeBounds,
  type Coordinate,
  type GeoBounds,
} from '@/utils/map/geoBounds';

type CameraState<Target> = { target: Target | null; bounds: GeoBounds | null };

type CameraOptions<Target> = {
  initialTarget: Target;
  /** Holds the camera, which would otherwise zoom in on a vessel and then out to its track. */
  isTargetLoading: boolean;
};

export type MapCamera<Target> = {
  bounds: GeoBounds | null;
  isFollowing: boolean;
  followTarget: (target: Target) => void;
  /** Leaves the camera where it is until the next `followTarget`. */
  stopFollowing: () => void;
};

/** Requests bounds that keep the target's coordinates in view as polls move them. */
export function useMapCamera<Target extends string>(
  coordinatesByTarget: Record<Target, Coordinate[]>,
  { initialTarget, isTargetLoading }: CameraOptions<NoInfer<Target>>,
): MapCamera<Target> {
  const [{ target, bounds }, setCamera] = useState<CameraState<Target>>(() => ({
    target: initialTarget,
    bounds: computeBounds(coordinatesByTarget[initialTarget]),
  }));

  const targetBounds =
    target === null || isTargetLoading ? null : computeBounds(coordinatesByTarget[target]);
  if (targetBounds && !(bounds && areBoundsSimilar(bounds, targetBounds))) {
    setCamera({ target, bounds: targetBounds });
  }

  return {
    bounds,
    isFollowing: target !== null,
    // The copy makes the map fit again when the target's bounds are unchanged.
    followTarget: (nextTarget) =>
      setCamera({ target: nextTarget, bounds: bounds && { ...bounds } }),
    stopFollowing: () => setCamera({ target: null, bounds: null }),
  };
}
