import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schema } from '@/api/types';
import { UnavailableState } from '@/components/query/UnavailableState';
import { Screen } from '@/components/ui/Screen';
import { useAccount } from '@/hooks/account/useAccount';
import { usePermissions } from '@/hooks/account/usePermissions';

type OwnerScreenProps = { title: string; children: (company: Schema<'Company'>) => ReactNode };

/** A stack screen about the company, whose content only an owner sees. */
export function OwnerScreen({ title, children }: OwnerScreenProps): ReactNode {
  const { t } = useTranslation();
  const { canManage } = usePermissions();
  const company = useAccount().data?.company;

  return (
    <Screen title={title} subtitle={company?.name}>
      {company && canManage ? (
        children(company)
      ) : (
        <UnavailableState title={t('common.unavailable')} message={t('errors.forbidden')} />
      )}
    </Screen>
  );
}
