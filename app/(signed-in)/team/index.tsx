import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OwnerScreen } from '@/components/account/OwnerScreen';
import { TeamContent } from '@/components/team/TeamContent';

export default function TeamRoute(): ReactNode {
  const { t } = useTranslation();
  return <OwnerScreen title={t('team.title')}>{() => <TeamContent />}</OwnerScreen>;
}
