import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CompanyRows } from '@/components/account/CompanyRows';
import { OwnerScreen } from '@/components/account/OwnerScreen';
import { FreshnessBanner } from '@/components/query/FreshnessBanner';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useAccount } from '@/hooks/account/useAccount';

export default function CompanyRoute(): ReactNode {
  const { t } = useTranslation();
  const accountQuery = useAccount();
  return (
    <OwnerScreen title={t('account.company.title')}>
      {(company) => (
        <>
          <FreshnessBanner query={accountQuery} />
          <ScrollContent>
            <CompanyRows company={company} />
          </ScrollContent>
        </>
      )}
    </OwnerScreen>
  );
}
