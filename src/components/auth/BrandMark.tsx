import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { BRAND_MARK_PATHS } from '@/theme/brandMark';
import { useColors } from '@/theme/ThemeContext';

export function BrandMark(): ReactNode {
  const { onAccent } = useColors();
  return (
    <View aria-hidden className="size-[68px] items-center justify-center rounded-[18px] bg-accent">
      <Svg width={48} height={48} viewBox="0 0 48 48">
        <Path
          d={BRAND_MARK_PATHS.outline}
          fill="none"
          stroke={onAccent}
          strokeWidth={2.6}
          strokeLinejoin="round"
        />
        <Path d={BRAND_MARK_PATHS.fill} fill={onAccent} />
      </Svg>
    </View>
  );
}
