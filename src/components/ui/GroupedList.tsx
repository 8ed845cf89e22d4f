import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { RefreshHandler } from '@/hooks/ui/useRefreshControl';
import { CardList } from './CardList';
import { CardSegment } from './CardSegment';
import { Section } from './Section';

/** Each row needs a `key`. Rows unmount off screen, so they keep no state. */
type Group = { title?: string; rows: ReactElement[] };

type ListItem = { row: ReactElement; rowIndex: number; group: Group; groupIndex: number };

function renderItem({ item }: { item: ListItem }): ReactElement {
  const { row, rowIndex, group, groupIndex } = item;

  return (
    <>
      {rowIndex === 0 && group.title !== undefined && (
        <View className={clsx('pb-2', groupIndex > 0 && 'pt-3')}>
          <Section title={group.title} />
        </View>
      )}
      <CardSegment rowIndex={rowIndex} rowCount={group.rows.length}>
        {row}
      </CardSegment>
    </>
  );
}

type GroupedListProps = { groups: Group[]; footer?: ReactNode; onRefresh?: RefreshHandler };

/** The virtualised counterpart of `RowGroup`s in `Section`s. A group without rows is left out. */
export function GroupedList({ groups, footer, onRefresh }: GroupedListProps): ReactNode {
  const items = groups
    .filter(({ rows }) => rows.length > 0)
    .flatMap((group, groupIndex) =>
      group.rows.map((row, rowIndex) => ({ row, rowIndex, group, groupIndex })),
    );

  return (
    <CardList
      data={items}
      keyExtractor={({ row }) => String(row.key)}
      renderItem={renderItem}
      ItemSeparatorComponent={null}
      ListFooterComponent={<>{footer}</>}
      onRefresh={onRefresh}
    />
  );
}
