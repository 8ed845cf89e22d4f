import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColors } from '@/theme/ThemeContext';
import type { ColorRole } from '@/theme/tokens';

type IconProps = { icon: LucideIcon; color?: ColorRole; size?: number };

/** Decorative: the control or text beside it carries the label. */
export function Icon({ icon: Glyph, color = 'muted', size = 20 }: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} />
    </View>
  );
}
