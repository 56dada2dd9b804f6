import { format } from 'date-fns/format';
import type { ReactElement } from 'react';

import { parseDate } from '../../utils/dates';
import { groupIntoRuns } from '../../utils/runs';
import { Column, RowGroup, SectionLabel, SkeletonRows } from '../ui';
import { ScreenList } from './ScreenList';

type MonthListProps<Item> = {
  /** Sorted by date. */
  items: Item[];
  getDate: (item: Item) => string;
  /** Returns a keyed row. `index` is the position in `items`. */
  renderRow: (item: Item, index: number) => ReactElement;
  query: {
    isFetchingNextPage: boolean;
    refetch: () => Promise<unknown>;
    fetchNextPage: (options: { cancelRefetch: boolean }) => Promise<unknown>;
  };
};

/** A paginated history, with one card of rows for each month. */
export function MonthList<Item>({
  items,
  getDate,
  renderRow,
  query,
}: MonthListProps<Item>) {
  const months = groupIntoRuns(
    items.map((item) => format(parseDate(getDate(item)), 'MMMM yyyy'))
  );

  return (
    <ScreenList
      data={months}
      keyExtractor={({ item: month }) => month}
      initialNumToRender={3}
      hasItemGap
      onRefresh={query.refetch}
      onEndReached={() => void query.fetchNextPage({ cancelRefetch: false })}
      ListFooterComponent={
        query.isFetchingNextPage ? <SkeletonRows count={1} /> : undefined
      }
      renderItem={({ item: { item: month, firstIndex, count } }) => (
        <Column gap="sm">
          <SectionLabel title={month} />
          <RowGroup>
            {items
              .slice(firstIndex, firstIndex + count)
              .map((item, offset) => renderRow(item, firstIndex + offset))}
          </RowGroup>
        </Column>
      )}
    />
  );
}
