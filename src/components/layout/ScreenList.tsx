import type { ReactElement, Ref } from 'react';
import { FlatList, type FlatListProps, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { type RefreshHandler, useScrollProps } from './useScrollProps';

type ScreenListProps<Item> = Omit<
  FlatListProps<Item>,
  'onRefresh' | 'ListHeaderComponent'
> & {
  ref?: Ref<FlatList<Item>>;
  /** Scrolls with the list. Its children are spaced like a screen's. */
  header?: ReactElement | null;
  /** Spaces the items, for cards. Without it they touch, for `RowGroupItem`s. */
  hasItemGap?: boolean;
  onRefresh?: RefreshHandler;
};

function ItemGap() {
  return <View style={styles.itemGap} />;
}

/** The virtualized body of a `Screen` or a sheet with `isScrollable={false}`. */
export function ScreenList<Item>({
  header,
  hasItemGap = false,
  onRefresh,
  ...listProps
}: ScreenListProps<Item>) {
  const scrollProps = useScrollProps(onRefresh);

  return (
    <View style={styles.container}>
      <FlatList
        {...scrollProps}
        keyboardDismissMode="on-drag"
        ListHeaderComponent={header ?? undefined}
        ListHeaderComponentStyle={styles.header}
        ItemSeparatorComponent={hasItemGap ? ItemGap : undefined}
        {...listProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The list spans the gutters so that `PillTabs` in its header is not clipped.
  container: { flex: 1, marginHorizontal: -spacing.gutter },
  header: { gap: spacing.gap, paddingBottom: spacing.gap },
  itemGap: { height: spacing.gap },
});
