import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../../theme';

/** The columns are fixed, so their text scales less than the rest of the screen's. */
export const TABLE_FONT_SCALE = 1.15;

export const setTableStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  lead: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  number: { width: 32 },
  previous: { flex: 1 },
  weight: { width: '20%' },
  amount: { width: '15.5%' },
  rpe: { width: sizes.touchTarget },
  action: { width: sizes.touchTarget },
});
