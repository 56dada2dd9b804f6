import { format } from 'date-fns/format';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { SelectField } from '../../components/ui';
import type { FieldFrameProps } from '../../components/ui/FieldFrame';
import { useDevice } from '../../hooks/useDevice';
import {
  formatDate,
  formatIsoDate,
  formatTime,
  getTodayIsoDate,
  parseDate,
} from '../../utils/dates';

const MODES = {
  date: {
    icon: 'calendar-outline',
    parseValue: parseDate,
    serializeValue: formatIsoDate,
    formatValue: formatDate,
  },
  time: {
    icon: 'time-outline',
    parseValue: (time: string) => parseDate(`${getTodayIsoDate()}T${time}`),
    serializeValue: (date: Date) => format(date, 'HH:mm'),
    formatValue: formatTime,
  },
} as const;

type DateTimeFieldProps = FieldFrameProps & {
  mode: keyof typeof MODES;
  /** "2027-01-11" for a date, "07:00" for a time. */
  value: string | null | undefined;
  onChange: (value: string) => void;
  /** Where the picker opens while `value` is empty. Defaults to now. */
  initialValue?: string;
  minimumDate?: string;
  maximumDate?: string;
  startsWithYear?: boolean;
  placeholder?: string;
  isDisabled?: boolean;
};

export function DateTimeField({
  mode,
  value,
  onChange,
  initialValue,
  minimumDate,
  maximumDate,
  startsWithYear,
  ...fieldProps
}: DateTimeFieldProps) {
  const { DateTimePicker } = useDevice();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const { icon, parseValue, serializeValue, formatValue } = MODES[mode];
  const pickerValue = value || initialValue;

  return (
    <>
      <SelectField
        {...fieldProps}
        icon={icon}
        value={value ? formatValue(parseValue(value)) : null}
        onPress={() => {
          Keyboard.dismiss();
          setIsPickerVisible(true);
        }}
      />
      <DateTimePicker
        isVisible={isPickerVisible}
        title={fieldProps.label}
        mode={mode}
        initialValue={pickerValue ? parseValue(pickerValue) : new Date()}
        minimumDate={minimumDate ? parseDate(minimumDate) : undefined}
        maximumDate={maximumDate ? parseDate(maximumDate) : undefined}
        startsWithYear={startsWithYear}
        onConfirm={(date) => {
          setIsPickerVisible(false);
          onChange(serializeValue(date));
        }}
        onCancel={() => setIsPickerVisible(false)}
      />
    </>
  );
}
