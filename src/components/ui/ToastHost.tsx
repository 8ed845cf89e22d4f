import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { use, type ReactNode } from 'react';
import { Toaster } from 'sonner-native';
import { ThemeContext, useColors } from '@/theme/ThemeContext';
import { Icon } from './Icon';

export function ToastHost(): ReactNode {
  const colors = useColors();
  return (
    <Toaster
      theme={use(ThemeContext)}
      visibleToasts={1}
      icons={{
        success: <Icon icon={CircleCheck} color="success" />,
        error: <Icon icon={CircleAlert} color="danger" />,
      }}
      toastOptions={{
        style: { backgroundColor: colors.card, borderColor: colors.border, borderWidth: 1 },
        titleStyle: { color: colors.foreground, fontSize: 15 },
      }}
    />
  );
}
