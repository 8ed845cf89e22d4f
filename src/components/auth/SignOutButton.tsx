import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useSignOut } from '@/hooks/account/useSignOut';
import { useDisclosure } from '@/hooks/ui/useDisclosure';

type SignOutButtonProps = { variant: 'plain' | 'plainDestructive' };

export function SignOutButton({ variant }: SignOutButtonProps): ReactNode {
  const { t } = useTranslation();
  const confirmSheet = useDisclosure();
  const signOut = useSignOut();
  return (
    <>
      <Button label={t('auth.signOut')} variant={variant} onPress={confirmSheet.open} />
      {confirmSheet.isOpen && (
        <ConfirmSheet
          title={t('auth.signOutTitle')}
          message={t('auth.signOutMessage')}
          confirmLabel={t('auth.signOut')}
          onConfirm={signOut}
          onClose={confirmSheet.close}
        />
      )}
    </>
  );
}
