import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';

type DiscardGuardProps = { hasUnsavedInput: boolean };

/** Asks before the back button or gesture discards typed input. */
export function DiscardGuard({ hasUnsavedInput }: DiscardGuardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedInput, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;

  return (
    <ConfirmSheet
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
