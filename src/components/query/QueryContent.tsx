import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hasErrorCode, isAccessLost } from '@/api/ApiError';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Skeleton } from '@/components/ui/Skeleton';
import { describeError } from '@/i18n/describeError';
import { FreshnessBanner, type QueryState } from './FreshnessBanner';
import { QueryError } from './QueryError';
import { UnavailableState } from './UnavailableState';

type QueryContentProps<Data> = {
  query: QueryState<Data>;
  skeletonHeights: number[];
  /** Names what was deleted, for a 404. */
  notFoundTitle?: string;
  /** False when the content labels its own data. */
  hasFreshnessBanner?: boolean;
  children: (data: Data) => ReactNode;
};

/** Fills a `Screen` with a query's loading, error, deleted or offline state, or with its content. */
export function QueryContent<Data>({
  query,
  skeletonHeights,
  notFoundTitle,
  hasFreshnessBanner = true,
  children,
}: QueryContentProps<Data>): ReactNode {
  const { t } = useTranslation();
  const { data, error } = query;

  if (isAccessLost(error)) {
    const specificTitle = hasErrorCode(error, 'not_found') ? notFoundTitle : undefined;
    return (
      <UnavailableState
        title={specificTitle ?? t('common.unavailable')}
        message={describeError(error)}
      />
    );
  }
  if (data === undefined) {
    // A retry clears `error`, so the count keeps the skeleton from returning on every poll.
    const hasFailed = query.errorUpdateCount > 0;
    return (
      <ScrollContent>
        {hasFailed ? <QueryError query={query} /> : <Skeleton cardHeights={skeletonHeights} />}
      </ScrollContent>
    );
  }
  return (
    <View className="flex-1 gap-3">
      {hasFreshnessBanner && <FreshnessBanner query={query} />}
      {children(data)}
    </View>
  );
}
