import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '../../theme';

type StackProps = ViewProps & {
  gap?: keyof typeof spacing | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
};

export function Column({
  gap = 'gap',
  align,
  justify,
  isFlexible = false,
  style,
  ...viewProps
}: StackProps) {
  return (
    <View
      style={[
        {
          gap: gap === 'none' ? 0 : spacing[gap],
          alignItems: align,
          justifyContent: justify,
        },
        isFlexible && styles.flexible,
        style,
      ]}
      {...viewProps}
    />
  );
}

export function Row({
  align = 'center',
  isWrapping = false,
  style,
  ...stackProps
}: StackProps & { isWrapping?: boolean }) {
  return (
    <Column
      align={align}
      style={[styles.row, isWrapping && styles.wrapping, style]}
      {...stackProps}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});
