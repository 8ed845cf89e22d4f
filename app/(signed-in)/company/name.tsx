import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CompanyNameForm } from '@/components/account/CompanyNameForm';
import { OwnerScreen } from '@/components/account/OwnerScreen';

export default function CompanyNameRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <OwnerScreen title={t('auth.companyName')}>
      {(company) => <CompanyNameForm company={company} />}
    </OwnerScreen>
  );
}
