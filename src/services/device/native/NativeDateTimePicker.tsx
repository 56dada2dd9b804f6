import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { BottomSheet, Button } from '../../../components/ui';
import type { DateTimePickerProps } from '../types';

const MONDAY = 1;

function AndroidDialog(props: DateTimePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: props.mode,
      value: props.initialValue,
      minimumDate: props.minimumDate,
      maximumDate: props.maximumDate,
      startOnYearSelection: props.startsWithYear,
      firstDayOfWeek: MONDAY,
      onValueChange: (_event, value) => props.onConfirm(value),
      onDismiss: props.onCancel,
    })
  );

  useEffect(() => {
    if (props.isVisible) {
      openDialog();
    }
  }, [props.isVisible]);

  return null;
}

function IosSheet({
  isVisible,
  title,
  mode,
  initialValue,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const { t } = useTranslation();
  const [changedValue, setChangedValue] = useState<Date | null>(null);
  const value = changedValue ?? initialValue;

  function confirm() {
    setChangedValue(null);
    onConfirm(value);
  }

  function cancel() {
    setChangedValue(null);
    onCancel();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={title}
      onClose={cancel}
      footer={<Button label={t('common.done')} onPress={confirm} />}
    >
      <DateTimePicker
        display="spinner"
        themeVariant="dark"
        locale="en-IN"
        mode={mode}
        value={value}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        onValueChange={(_event, nextValue) => setChangedValue(nextValue)}
        style={styles.spinner}
      />
    </BottomSheet>
  );
}

export const NativeDateTimePicker =
  Platform.OS === 'android' ? AndroidDialog : IosSheet;

const styles = StyleSheet.create({
  spinner: { alignSelf: 'center' },
});
