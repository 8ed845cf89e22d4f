import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OwnerScreen } from '@/components/account/OwnerScreen';
import { InviteForm } from '@/components/team/InviteForm';

export default function InviteRoute(): ReactNode {
  const { t } = useTranslation();
  return <OwnerScreen title={t('team.invite.action')}>{() => <InviteForm />}</OwnerScreen>;
}
