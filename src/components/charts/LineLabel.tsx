import type { ReactNode } from 'react';
import { Rect, Text as SvgText } from 'react-native-svg';
import { useColors } from '@/theme/ThemeContext';
import { AXIS_FONT_SIZE, estimateLabelWidth, LINE_LABEL_HEIGHT } from './chartLayout';

type LineLabelProps = { left: number; top: number; label: string; color: string };

/** Names a line in the plot, on an opaque background that hides the grid behind the text. */
export function LineLabel({ left, top, label, color }: LineLabelProps): ReactNode {
  const colors = useColors();
  const width = estimateLabelWidth(label);

  return (
    <>
      <Rect x={left} y={top} width={width} height={LINE_LABEL_HEIGHT} rx={3} fill={colors.card} />
      <SvgText
        x={left + width / 2}
        y={top + AXIS_FONT_SIZE}
        textAnchor="middle"
        fontSize={AXIS_FONT_SIZE}
        fill={color}
      >
        {label}
      </SvgText>
    </>
  );
}
