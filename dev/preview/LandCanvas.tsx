import { use, useEffect, useRef, type ReactNode } from 'react';
import { MAP_COLORS } from '@/theme/mapColors';
import { ThemeContext } from '@/theme/ThemeContext';
import type { Size, Viewport } from './mapViewport';

type LandCanvasProps = { viewport: Viewport; size: Size; onLoad: () => void };

export function LandCanvas({ viewport, size, onLoad }: LandCanvasProps): ReactNode {
  const landColor = MAP_COLORS[use(ThemeContext)].land;
  const canvasRef = useRef<HTMLCanvasElement>(null);

  useEffect(() => {
    // The coastline is 3 MB, so it is a separate bundle that loads with the first map.
    import('./drawLand').then(({ drawLand }) => {
      const context = canvasRef.current?.getContext('2d');
      if (!context) return;
      context.reset();
      context.fillStyle = landColor;
      drawLand(context, viewport, size);
      onLoad();
    }, console.warn);
  }, [viewport, size, landColor, onLoad]);

  return (
    <canvas
      ref={canvasRef}
      width={size.width * devicePixelRatio}
      height={size.height * devicePixelRatio}
      style={{ position: 'absolute', ...size }}
    />
  );
}
