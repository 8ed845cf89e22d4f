import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useStartPath } from '@/hooks/account/useStartPath';
import { AcceptInviteForm } from './AcceptInviteForm';
import { InviteCodeForm, type VerifiedInvite } from './InviteCodeForm';

type InviteScreenProps = { linkCode?: string };

/** Verifies a code, then accepts its invitation. It opens whether or not someone is signed in. */
export function InviteScreen({ linkCode }: InviteScreenProps): ReactNode {
  const { t } = useTranslation();
  const startPath = useStartPath();
  const [invite, setInvite] = useState<VerifiedInvite>();

  function closeScreen(): void {
    if (router.canGoBack()) router.back();
    else router.replace(startPath);
  }

  return (
    <Screen
      variant="tab"
      title={t('auth.invite.title')}
      subtitle={invite && t('auth.invite.recipient', { email: invite.email })}
      action={<IconButton icon={X} label={t('common.close')} onPress={closeScreen} />}
    >
      {invite ? (
        <AcceptInviteForm invite={invite} />
      ) : (
        <InviteCodeForm linkCode={linkCode} onVerified={setInvite} />
      )}
    </Screen>
  );
}
