import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FreshnessBanner, type QueryState } from '@/components/query/FreshnessBanner';
import type { PeriodSelection } from '@/hooks/reports/usePeriodSelection';
import { PeriodPicker } from './PeriodPicker';

type ReportHeaderProps = { selection: PeriodSelection; query: QueryState<unknown> };

/** The part of a report that does not scroll: its date and, for cached figures, their age. */
export function ReportHeader({ selection, query }: ReportHeaderProps): ReactNode {
  return (
    <View className="-mt-2 gap-1">
      <PeriodPicker selection={selection} />
      {query.data !== undefined && <FreshnessBanner query={query} />}
      <View className="border-t border-border" />
    </View>
  );
}
