import { format } from 'date-fns/format';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../theme';
import { type DateValue, parseDate } from '../../utils/dates';
import { AppText } from './AppText';

/** The day above the month, for the start of a `ListRow`. */
export function DateBadge({ date }: { date: DateValue }) {
  return (
    <View style={styles.badge}>
      <AppText variant="heading" allowFontScaling={false}>
        {format(parseDate(date), 'd')}
      </AppText>
      <AppText variant="caption" tone="muted" allowFontScaling={false}>
        {format(parseDate(date), 'MMM')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 44,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.raised,
  },
});
