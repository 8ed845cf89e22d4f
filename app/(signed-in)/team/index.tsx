import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OwnerScreen } from '@/components/account/OwnerScreen';
import { TeamList } from '@/components/team/TeamList';

export default function TeamRoute(): ReactNode {
  const { t } = useTranslation();
  return <OwnerScreen title={t('team.title')}>{() => <TeamList />}</OwnerScreen>;
}
