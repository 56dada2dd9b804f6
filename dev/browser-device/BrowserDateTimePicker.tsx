import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { useRef } from 'react';

import { BottomSheet, Button } from '../../src/components/ui';
import type { DateTimePickerProps } from '../../src/services/device';
import { colors, fontFamilies, radii, spacing } from '../../src/theme';

const VALUE_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function BrowserDateTimePicker({
  isVisible,
  title,
  mode,
  initialValue,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const inputRef = useRef<HTMLInputElement>(null);
  const pattern = VALUE_PATTERNS[mode];

  function confirm() {
    if (inputRef.current?.reportValidity()) {
      onConfirm(parse(inputRef.current.value, pattern, initialValue));
    }
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={title}
      onClose={onCancel}
      footer={<Button label="OK" onPress={confirm} />}
    >
      <input
        ref={inputRef}
        required
        aria-label="Picker value"
        type={mode}
        defaultValue={format(initialValue, pattern)}
        min={minimumDate && format(minimumDate, pattern)}
        max={maximumDate && format(maximumDate, pattern)}
        style={inputStyle}
      />
    </BottomSheet>
  );
}

const inputStyle = {
  padding: spacing.lg,
  border: `1px solid ${colors.line}`,
  borderRadius: radii.field,
  background: colors.field,
  color: colors.textPrimary,
  colorScheme: 'dark',
  font: `17px ${fontFamilies.medium}`,
};
