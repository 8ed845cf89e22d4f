import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useHasOpenSheet } from '@/store/sheetStore';

/** Hides `children` from screen readers while a sheet is open: TalkBack ignores `aria-modal`. */
export function SheetProvider({ children }: PropsWithChildren): ReactNode {
  const hasOpenSheet = useHasOpenSheet();
  return (
    <BottomSheetModalProvider>
      <View aria-hidden={hasOpenSheet} collapsable={false} className="flex-1">
        {children}
      </View>
    </BottomSheetModalProvider>
  );
}
