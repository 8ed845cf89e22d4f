import type { PropsWithChildren, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ToastHost } from '@/components/ui/ToastHost';
import { ApiProvider } from './ApiProvider';
import { FormatterProvider } from './FormatterProvider';
import { SheetProvider } from './SheetProvider';
import { ThemeProvider } from './ThemeProvider';

/** Sheets render at their provider, so every context that they use is above it. */
export function RootProviders({ children }: PropsWithChildren): ReactNode {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider>
          <ApiProvider>
            <FormatterProvider>
              <SheetProvider>{children}</SheetProvider>
              <ToastHost />
            </FormatterProvider>
          </ApiProvider>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
