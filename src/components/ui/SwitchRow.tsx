import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';
import { useColors } from '@/theme/ThemeContext';
import { playSelectionHaptic } from '@/utils/haptics';
import { Row } from './Row';
import { Touchable, type PressProps } from './Touchable';

type SwitchRowProps = PressProps & {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  isChecked: boolean;
};

/** The whole row is the control; the platform's switch only shows its state. */
export function SwitchRow({
  icon,
  title,
  subtitle,
  isChecked,
  onPress,
  ...pressProps
}: SwitchRowProps): ReactNode {
  const colors = useColors();

  function handlePress(): void {
    playSelectionHaptic();
    onPress();
  }

  const indicator = (
    <View aria-hidden style={{ pointerEvents: 'none' }}>
      <Switch
        value={isChecked}
        trackColor={{ true: colors.accent, false: colors.muted }}
        ios_backgroundColor={colors.muted}
        thumbColor={colors.card}
      />
    </View>
  );

  return (
    <Touchable
      {...pressProps}
      role="switch"
      aria-label={title}
      aria-checked={isChecked}
      accessibilityHint={subtitle}
      onPress={handlePress}
    >
      <Row icon={icon} title={title} subtitle={subtitle} accessory={indicator} />
    </Touchable>
  );
}
