import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UnavailableState } from '@/components/query/UnavailableState';
import { Screen } from '@/components/ui/Screen';
import { useStartPath } from '@/hooks/account/useStartPath';

export default function NotFoundRoute(): ReactNode {
  const { t } = useTranslation();
  const startPath = useStartPath();
  if (startPath !== '/') return <Redirect href={startPath} />;

  return (
    <Screen title={t('common.appName')}>
      <UnavailableState title={t('common.unavailable')} message={t('common.unknownLink')} />
    </Screen>
  );
}
