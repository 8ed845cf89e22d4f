import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { UnavailableState } from '@/components/query/UnavailableState';
import { Screen } from '@/components/ui/Screen';
import { Redirect } from 'expo-router';
import { useIsSignedIn } from '@/store/sessionStore';

export default function NotFoundRoute(): ReactNode {
  const { t } = useTranslation();
  if (!useIsSignedIn()) return <Redirect href="/sign-in" />;

  return (
    <Screen title={t('common.appName')}>
      <UnavailableState title={t('common.unavailable')} message={t('common.unknownLink')} />
    </Screen>
  );
}
