import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { registerOpenSheet } from '@/store/sheetStore';
import { useColors } from '@/theme/ThemeContext';
import { RADII, SCREEN_GUTTER } from '@/theme/tokens';
import { Text } from './Text';

type SheetProps = PropsWithChildren<{
  title: string;
  message?: string;
  /** Shown above the title. */
  icon?: ReactNode;
  /** False when a stray tap or swipe would lose something; a button must then close the sheet. */
  isDismissible?: boolean;
  onClose: () => void;
}>;

/**
 * A modal sheet that is open while mounted: `{isOpen && <Sheet />}`. Each opening gets a new modal,
 * because dismissing one that is not presented breaks its later presentations.
 */
export function Sheet({
  title,
  message,
  icon,
  isDismissible = true,
  onClose,
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
    return registerOpenSheet();
  }, []);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (isDismissible) onClose();
      return true;
    });
    return () => subscription.remove();
  }, [isDismissible, onClose]);

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        pressBehavior={isDismissible ? 'close' : 'none'}
        accessible={isDismissible}
        accessibilityLabel={t('common.close')}
        accessibilityHint=""
      />
    ),
    [isDismissible, t],
  );

  function handleDismiss(): void {
    // The closing animation of an unmounted sheet must not close the sheet that replaced it.
    if (modalRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      stackBehavior="push"
      topInset={insets.top + SCREEN_GUTTER}
      enablePanDownToClose={isDismissible}
      backdropComponent={renderBackdrop}
      backgroundStyle={{ backgroundColor: colors.card, borderRadius: parseInt(RADII.sheet) }}
      handleIndicatorStyle={{ backgroundColor: colors.border, width: 40 }}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={isDismissible ? onClose : undefined}
          className="gap-3 px-4 pt-2"
          style={{ paddingBottom: insets.bottom + SCREEN_GUTTER }}
        >
          {icon}
          <View className="gap-1">
            <Text role="heading" variant="title">
              {title}
            </Text>
            {message !== undefined && <Text color="muted">{message}</Text>}
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
