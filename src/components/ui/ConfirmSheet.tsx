import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { showFailureToast } from '@/utils/toasts';
import { Button } from './Button';
import { Sheet } from './Sheet';

type ConfirmSheetProps = PropsWithChildren<{
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  variant?: 'destructive' | 'primary';
  /** The sheet closes when this settles, with a toast if it rejects. */
  onConfirm: () => Promise<unknown> | void;
  onClose: () => void;
}>;

export function ConfirmSheet({
  confirmLabel,
  cancelLabel,
  variant = 'destructive',
  onConfirm,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmAction(): Promise<void> {
    setIsConfirming(true);
    try {
      await onConfirm();
    } catch (error) {
      showFailureToast(error);
    }
    sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps}>
      {children}
      <View className="gap-1 pt-2">
        <Button
          label={confirmLabel}
          variant={variant}
          isLoading={isConfirming}
          onPress={confirmAction}
        />
        <Button
          label={cancelLabel ?? t('common.cancel')}
          variant="plain"
          isDisabled={isConfirming}
          onPress={sheetProps.onClose}
        />
      </View>
    </Sheet>
  );
}
