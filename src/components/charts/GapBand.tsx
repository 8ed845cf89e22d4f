import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Rect, Text as SvgText } from 'react-native-svg';
import { useColors } from '@/theme/ThemeContext';
import { AXIS_FONT_SIZE, estimateLabelWidth, PLOT_BOTTOM, PLOT_TOP } from './chartLayout';

const MIN_WIDTH = 2;
const MIN_LABELLED_WIDTH = 16;

type GapBandProps = { left: number; right: number };

/** Shades a span without data, with a label when it fits. */
export function GapBand({ left, right }: GapBandProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const label = t('common.noData');
  const width = Math.max(MIN_WIDTH, right - left);
  const [centerX, centerY] = [left + width / 2, (PLOT_TOP + PLOT_BOTTOM) / 2];
  const rotationDeg = width > estimateLabelWidth(label) + MIN_LABELLED_WIDTH ? 0 : -90;

  return (
    <>
      <Rect
        x={left}
        y={PLOT_TOP}
        width={width}
        height={PLOT_BOTTOM - PLOT_TOP}
        fill={colors.inset}
      />
      {width >= MIN_LABELLED_WIDTH && (
        <SvgText
          x={centerX}
          y={centerY + 4}
          transform={`rotate(${rotationDeg} ${centerX} ${centerY})`}
          textAnchor="middle"
          fontSize={AXIS_FONT_SIZE}
          fill={colors.muted}
        >
          {label}
        </SvgText>
      )}
    </>
  );
}
