import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { describeError } from '@/i18n/describeError';
import { useIsOffline } from '@/store/connectivityStore';
import type { QueryState } from './FreshnessBanner';

type QueryErrorProps = PropsWithChildren<{ query: QueryState<unknown> }>;

/** The cause and Retry, for a query with nothing cached. */
export function QueryError({ query, children }: QueryErrorProps): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const cause = isOffline
    ? {
        icon: WifiOff,
        title: t('common.offline.title'),
        message: t('common.offline.nothingCached'),
      }
    : { icon: CloudAlert, title: t('common.loadFailed'), message: describeError(query.error) };

  return (
    <EmptyState tone="warning" {...cause}>
      <Button label={t('common.retry')} isLoading={query.isFetching} onPress={query.refetch} />
      {children}
    </EmptyState>
  );
}
