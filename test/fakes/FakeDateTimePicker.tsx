import { TextInput } from 'react-native';

import type { DateTimePickerProps } from '../../src/services/device';
import { formatIsoDate, parseDate } from '../../src/utils/dates';

/** Confirms the text that a test enters: "2027-01-11" for a date, "07:00" for a time. */
export function FakeDateTimePicker({
  isVisible,
  mode,
  initialValue,
  onConfirm,
}: DateTimePickerProps) {
  const datePrefix = mode === 'time' ? `${formatIsoDate(initialValue)}T` : '';

  return isVisible ? (
    <TextInput
      aria-label="Picker value"
      onChangeText={(text) => onConfirm(parseDate(datePrefix + text))}
    />
  ) : null;
}
