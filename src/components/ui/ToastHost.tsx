import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { use, type ReactNode } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';
import { ThemeContext, useColors } from '@/theme/ThemeContext';
import { CARD_GAP, FLOATING_TAB_BAR } from '@/theme/tokens';
import { Icon } from './Icon';

/** Shows toasts above the keyboard, or above the tab bar, which is taller than a footer button. */
export function ToastHost(): ReactNode {
  const colors = useColors();
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const tabBarInset =
    useSafeAreaInsets().bottom + FLOATING_TAB_BAR.margin + FLOATING_TAB_BAR.height;

  return (
    <Toaster
      position="bottom-center"
      offset={Math.max(keyboardHeight, tabBarInset) + CARD_GAP}
      theme={use(ThemeContext)}
      visibleToasts={1}
      icons={{
        success: <Icon icon={CircleCheck} color="success" />,
        error: <Icon icon={CircleAlert} color="danger" />,
      }}
      toastOptions={{
        style: { backgroundColor: colors.inset, borderColor: colors.muted, borderWidth: 1 },
        titleStyle: { color: colors.foreground, fontSize: 15 },
      }}
    />
  );
}
