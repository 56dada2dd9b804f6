import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { BottomSheet, Button } from '../../../components/ui';
import type { DateTimePickerProps } from '../types';

const MONDAY = 1;

/** The iOS wheels move an out-of-range value to the nearest limit without reporting a change. */
function getStartValue({
  initialValue,
  minimumDate,
  maximumDate,
}: DateTimePickerProps): Date {
  if (minimumDate && initialValue < minimumDate) return minimumDate;
  if (maximumDate && initialValue > maximumDate) return maximumDate;
  return initialValue;
}

function AndroidDialog(props: DateTimePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: props.mode,
      value: getStartValue(props),
      minimumDate: props.minimumDate,
      maximumDate: props.maximumDate,
      startOnYearSelection: props.startsWithYear,
      firstDayOfWeek: MONDAY,
      onValueChange: (_event, value) => props.onConfirm(value),
      onDismiss: props.onCancel,
      // Without this the field would stay open, and ignore every later tap.
      onError(error) {
        console.warn('The date and time dialog could not be opened', error);
        props.onCancel();
      },
    })
  );

  useEffect(() => {
    if (props.isVisible) {
      openDialog();
    }
  }, [props.isVisible]);

  return null;
}

function IosSheet(props: DateTimePickerProps) {
  const {
    isVisible,
    title,
    mode,
    minimumDate,
    maximumDate,
    onConfirm,
    onCancel,
  } = props;
  const { t } = useTranslation();
  const [changedValue, setChangedValue] = useState<Date | null>(null);
  const value = changedValue ?? getStartValue(props);

  function confirmValue() {
    setChangedValue(null);
    onConfirm(value);
  }

  function discardValue() {
    setChangedValue(null);
    onCancel();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={title}
      onClose={discardValue}
      footer={<Button label={t('common.done')} onPress={confirmValue} />}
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

export function NativeDateTimePicker(props: DateTimePickerProps) {
  return Platform.OS === 'android' ? (
    <AndroidDialog {...props} />
  ) : (
    <IosSheet {...props} />
  );
}

const styles = StyleSheet.create({
  spinner: { alignSelf: 'center' },
});
