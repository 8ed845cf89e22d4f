import type { ReactNode } from 'react';
import { Line } from 'react-native-svg';
import { useColors } from '@/theme/ThemeContext';
import { getLineLabelTop } from './chartLayout';
import { LineLabel } from './LineLabel';

type ReferenceLineProps = { left: number; right: number; y: number; label: string };

export function ReferenceLine({ left, right, y, label }: ReferenceLineProps): ReactNode {
  const colors = useColors();

  return (
    <>
      <Line x1={left} x2={right} y1={y} y2={y} stroke={colors.muted} strokeDasharray="4 4" />
      <LineLabel left={left} top={getLineLabelTop(y)} label={label} color={colors.muted} />
    </>
  );
}
