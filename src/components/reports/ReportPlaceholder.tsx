import type { ReactNode } from 'react';
import type { QueryState } from '@/components/query/FreshnessBanner';
import { QueryError } from '@/components/query/QueryError';
import { Skeleton } from '@/components/ui/Skeleton';

type ReportPlaceholderProps = { query: QueryState<unknown>; skeletonHeights: number[] };

/**
 * The loading or error state inside a report's scroll view. `QueryContent` would replace that view,
 * and so remount the filters in it on every change of period.
 */
export function ReportPlaceholder({ query, skeletonHeights }: ReportPlaceholderProps): ReactNode {
  if (query.errorUpdateCount > 0) return <QueryError query={query} />;
  return <Skeleton cardHeights={skeletonHeights} />;
}
