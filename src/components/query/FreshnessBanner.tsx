import type { UseQueryResult } from '@tanstack/react-query';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { useFormatter } from '@/hooks/ui/useFormatter';
import { useIsOffline } from '@/store/connectivityStore';

export type QueryState<Data> = Pick<
  UseQueryResult<Data>,
  'data' | 'error' | 'dataUpdatedAt' | 'errorUpdateCount' | 'isFetching'
> & { refetch: () => Promise<unknown> };

type FreshnessBannerProps = { query: QueryState<unknown> };

/** Labels cached data while the app is offline or the last refresh failed. It has its own gutters. */
export function FreshnessBanner({ query }: FreshnessBannerProps): ReactNode {
  const { t } = useTranslation();
  const { formatInstant } = useFormatter();
  const isOffline = useIsOffline();
  // Read before the early return: a query notifies only about the fields that a render has read.
  const { error, dataUpdatedAt } = query;
  if (!isOffline && !error) return null;

  const time = formatInstant(dataUpdatedAt);
  return (
    <View className="px-4">
      {isOffline ? (
        <Banner tone="warning" icon={WifiOff} message={t('common.offline.lastUpdated', { time })} />
      ) : (
        <Banner
          tone="warning"
          message={t('common.refreshFailed', { time })}
          onPress={query.refetch}
        />
      )}
    </View>
  );
}
