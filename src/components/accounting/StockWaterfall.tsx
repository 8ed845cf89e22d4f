import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { TINT_CLASSES } from '@/components/ui/colorClasses';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/ui/useFormatter';
import type { Tone } from '@/theme/tokens';
import { countDecimals } from '@/utils/format/quantityFormat';
import {
  createWaterfallScale,
  formatStepAmount,
  isStockStep,
  type WaterfallStep,
} from '@/utils/reports/stockWaterfall';
import { WaterfallBar } from './WaterfallBar';

const LABEL_WIDTH = 86;
const AMOUNT_CHARACTER_WIDTH = 7.6;
/** Larger text would leave no room for the bars. */
const MAX_ROW_FONT_SCALE = 1.3;

const STEP_COLORS = {
  opening: 'accent',
  received: 'success',
  tankChange: 'warning',
  consumed: 'muted',
  transferred: 'series2',
  closing: 'accent',
} as const;

type StockWaterfallProps = {
  steps: WaterfallStep[];
  /** Highlights the unexplained row, whose bar is usually the smallest. */
  tone: Tone;
};

export function StockWaterfall({ steps, tone }: StockWaterfallProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_ROW_FONT_SCALE);
  const scale = createWaterfallScale(steps);

  const labelWidth = LABEL_WIDTH * fontScale;
  const characterCount = Math.max(...steps.map((step) => formatStepAmount(step, formatter).length));
  const amountWidth = (characterCount + 1) * AMOUNT_CHARACTER_WIDTH * fontScale;

  function renderRow(step: WaterfallStep): ReactNode {
    const { name } = step;
    const isUnexplained = name === 'unexplained';
    const textProps = {
      variant: isUnexplained || isStockStep(step) ? 'captionStrong' : 'caption',
      color: isUnexplained ? tone : 'foreground',
      maxFontSizeMultiplier: MAX_ROW_FONT_SCALE,
    } as const;
    return (
      <View
        key={name}
        accessible
        className={clsx(
          '-mx-2 min-h-9 flex-row items-center rounded-badge px-2',
          isUnexplained && TINT_CLASSES[tone],
        )}
      >
        <Text {...textProps} style={{ width: labelWidth }}>
          {t(`accounting.balance.steps.${name}`)}
        </Text>
        <View className="flex-1 justify-center self-stretch">
          <WaterfallBar
            step={step}
            color={isUnexplained ? tone : STEP_COLORS[name]}
            scale={scale}
          />
        </View>
        <Text {...textProps} isNumeric className="text-right" style={{ minWidth: amountWidth }}>
          {formatStepAmount(step, formatter)}
        </Text>
      </View>
    );
  }

  return (
    <View>
      {steps.map(renderRow)}
      <View
        aria-hidden
        className="flex-row justify-between border-t border-border pt-1"
        style={{ marginLeft: labelWidth, marginRight: amountWidth }}
      >
        {scale.domain().map((level) => (
          <Text key={level} variant="micro" color="muted" allowFontScaling={false}>
            {formatter.formatNumber(level, countDecimals(level))}
          </Text>
        ))}
      </View>
    </View>
  );
}
