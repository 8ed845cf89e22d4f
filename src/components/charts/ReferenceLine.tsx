import type { ReactNode } from 'react';
import { Line, Text as SvgText } from 'react-native-svg';
import { useColors } from '@/theme/ThemeContext';
import { AXIS_FONT_SIZE, PLOT_BOTTOM } from './chartLayout';

const LABEL_OFFSETS = { below: 14, above: -6 };

type ReferenceLineProps = { left: number; right: number; y: number; label: string };

export function ReferenceLine({ left, right, y, label }: ReferenceLineProps): ReactNode {
  const colors = useColors();
  const labelSide = y + LABEL_OFFSETS.below < PLOT_BOTTOM ? 'below' : 'above';

  return (
    <>
      <Line x1={left} x2={right} y1={y} y2={y} stroke={colors.muted} strokeDasharray="4 4" />
      <SvgText
        x={left + 2}
        y={y + LABEL_OFFSETS[labelSide]}
        fontSize={AXIS_FONT_SIZE}
        fill={colors.muted}
      >
        {label}
      </SvgText>
    </>
  );
}
