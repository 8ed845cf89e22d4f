import { useMemo, useState, type DOMAttributes } from 'react';
import type { MapViewProps } from '@/services/mapView';
import { fitViewport, zoomViewport, type Size, type Viewport } from './mapViewport';

const WHEEL_DELTA_PER_ZOOM_LEVEL = 300;

/** Fits `cameraBounds`, pans on a drag and zooms on the wheel. */
export function useViewport(
  { cameraBounds, padding: { top, bottom }, onGestureStart }: MapViewProps,
  size: Size,
): { viewport: Viewport; gestureHandlers: DOMAttributes<Element> } {
  const [viewport, setViewport] = useState<Viewport>({ scale: 1, x: 0, y: 0 });
  const fittedViewport = useMemo(
    () => cameraBounds && fitViewport(cameraBounds, size, { top, bottom }),
    [cameraBounds, size, top, bottom],
  );
  if (fittedViewport && fittedViewport !== viewport) setViewport(fittedViewport);

  const gestureHandlers: DOMAttributes<Element> = {
    onPointerMove({ buttons, movementX, movementY }) {
      if (buttons === 0) return;
      onGestureStart();
      setViewport(({ scale, x, y }) => ({ scale, x: x + movementX, y: y + movementY }));
    },
    onWheel({ deltaY, nativeEvent: { offsetX, offsetY } }) {
      const factor = 2 ** (-deltaY / WHEEL_DELTA_PER_ZOOM_LEVEL);
      onGestureStart();
      setViewport((current) => zoomViewport(current, factor, [offsetX, offsetY]));
    },
  };
  return { viewport, gestureHandlers };
}
