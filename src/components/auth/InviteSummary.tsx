import Building from 'lucide-react-native/icons/building';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '@/api/types';
import { Banner } from '@/components/ui/Banner';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAccount } from '@/hooks/account/useAccount';

type InviteSummaryProps = { invite: Schema<'InvitePreview'> };

/** The company and role on offer, and what accepting does to the account that is signed in. */
export function InviteSummary({ invite }: InviteSummaryProps): ReactNode {
  const { t } = useTranslation();
  const account = useAccount().data;
  const isInvitedAccount = account?.email === invite.email;

  return (
    <>
      <RowGroup>
        <Row
          icon={Building}
          title={invite.company_name}
          subtitle={t('auth.invite.sentBy', { name: invite.sent_by_name })}
        />
        <Row
          icon={ShieldCheck}
          title={t(`team.roles.${invite.role}.name`)}
          subtitle={t(`team.roles.${invite.role}.description`)}
        />
      </RowGroup>
      {account && !isInvitedAccount && (
        <Banner tone="warning" message={t('auth.invite.otherAccount', { email: account.email })} />
      )}
      {isInvitedAccount && account.company && (
        <Banner
          tone="warning"
          message={t(
            account.role === 'owner' ? 'auth.invite.ownCompany' : 'auth.invite.otherCompany',
            { company: account.company.name },
          )}
        />
      )}
    </>
  );
}
