import type { ReactNode } from 'react';
import { Line } from 'react-native-svg';
import { useColors } from '@/theme/ThemeContext';
import { estimateLabelWidth, LINE_LABEL_GAP, PLOT_BOTTOM } from './chartLayout';
import { LineLabel } from './LineLabel';

type TimeMarkerProps = { x: number; chartWidth: number; label: string };

/** A vertical line at `x`, labelled on whichever side has more room. */
export function TimeMarker({ x, chartWidth, label }: TimeMarkerProps): ReactNode {
  const color = useColors().danger;
  const labelLeft =
    x < chartWidth / 2 ? x + LINE_LABEL_GAP : x - LINE_LABEL_GAP - estimateLabelWidth(label);

  return (
    <>
      <Line x1={x} x2={x} y1={0} y2={PLOT_BOTTOM} stroke={color} strokeDasharray="4 3" />
      <LineLabel left={labelLeft} top={0} label={label} color={color} />
    </>
  );
}
