import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider as PaperDivider } from 'react-native-paper';

import { colors, radii } from '../../theme';
import { ROW_PADDING } from './ListRow';

export function Divider({ isInset = false }: { isInset?: boolean }) {
  return <PaperDivider bold style={isInset && styles.insetDivider} />;
}

type RowGroupItemProps = {
  children: ReactNode;
  index: number;
  count: number;
  /** A darker surface, for rows on a sheet. */
  isInset?: boolean;
};

/** One row's share of a `RowGroup`, for use as a virtualized list's item. */
export function RowGroupItem({
  children,
  index,
  count,
  isInset = false,
}: RowGroupItemProps) {
  return (
    <View
      style={[
        styles.item,
        isInset && styles.inset,
        index === 0 && styles.first,
        index === count - 1 && styles.last,
      ]}
    >
      {index > 0 && <Divider isInset />}
      {children}
    </View>
  );
}

/** A card whose direct children are rows, separated by dividers. */
export function RowGroup({
  children,
  isInset,
}: Pick<RowGroupItemProps, 'children' | 'isInset'>) {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View>
      {rows.map((row, index) => (
        <RowGroupItem
          key={row.key}
          index={index}
          count={rows.length}
          isInset={isInset}
        >
          {row}
        </RowGroupItem>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { backgroundColor: colors.card, overflow: 'hidden' },
  inset: { backgroundColor: colors.field },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  insetDivider: { marginHorizontal: ROW_PADDING },
});
