import type { ReactNode } from 'react';
import { Circle, Rect } from 'react-native-svg';
import { useColors } from '@/theme/ThemeContext';
import { PLOT_BOTTOM } from './chartLayout';

/** Keeps a measured zero visible, so that it differs from a missing value. */
const MIN_BAR_HEIGHT = 2;

const APPEARANCE_PROPS = {
  plain: { fillOpacity: 0.4, strokeWidth: 0 },
  highlighted: { fillOpacity: 1, strokeWidth: 0 },
  dashed: { fillOpacity: 0.15, strokeWidth: 1.5, strokeDasharray: '4 3' },
};

export type BarAppearance = keyof typeof APPEARANCE_PROPS;

type BarShapeProps = {
  centerX: number;
  top: number;
  width: number;
  appearance: BarAppearance;
  hasWarning?: boolean;
};

export function BarShape({
  centerX,
  top,
  width,
  appearance,
  hasWarning,
}: BarShapeProps): ReactNode {
  const colors = useColors();
  const y = Math.min(top, PLOT_BOTTOM - MIN_BAR_HEIGHT);

  return (
    <>
      <Rect
        {...APPEARANCE_PROPS[appearance]}
        x={centerX - width / 2}
        y={y}
        width={width}
        height={PLOT_BOTTOM - y}
        rx={4}
        fill={colors.accent}
        stroke={colors.accent}
      />
      {hasWarning && <Circle cx={centerX} cy={y - 7} r={3} fill={colors.warning} />}
    </>
  );
}
