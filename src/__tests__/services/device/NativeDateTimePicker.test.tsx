import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import {
  pressButton,
  renderInProvider,
} from '../../../../test/support/renderInProvider';
import type { DateTimePickerProps } from '../../../services/device';
import { NativeDateTimePicker } from '../../../services/device/native/NativeDateTimePicker';

const JANUARY_11 = new Date(2027, 0, 11);
const JANUARY_18 = new Date(2027, 0, 18);

afterEach(() => jest.restoreAllMocks());

async function openPicker(props: Partial<DateTimePickerProps> = {}) {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  await renderInProvider(
    <NativeDateTimePicker
      isVisible
      title="End date"
      mode="date"
      initialValue={JANUARY_11}
      {...callbacks}
      {...props}
    />
  );
  return callbacks;
}

describe('on iOS', () => {
  test('Done confirms the date on the wheels', async () => {
    const { onConfirm } = await openPicker();
    const [wheels] = screen.container.queryAll(
      ({ type }) => type === 'RNDateTimePicker'
    );
    await fireEvent(wheels as typeof screen.container, 'change', {
      nativeEvent: { timestamp: JANUARY_18.getTime() },
    });

    await pressButton('Done');

    expect(onConfirm.mock.calls).toEqual([[JANUARY_18]]);
  });

  test.each([
    [
      'minimumDate',
      { initialValue: JANUARY_11, minimumDate: JANUARY_18 },
      JANUARY_18,
    ],
    [
      'maximumDate',
      { initialValue: JANUARY_18, maximumDate: JANUARY_11 },
      JANUARY_11,
    ],
  ])(
    'an untouched value beyond %s is confirmed as that limit',
    async (_limit, props, expected) => {
      const { onConfirm } = await openPicker(props);

      await pressButton('Done');

      expect(onConfirm.mock.calls).toEqual([[expected]]);
    }
  );
});

describe('on Android', () => {
  async function openDialog() {
    jest.replaceProperty(Platform, 'OS', 'android');
    const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
    const callbacks = await openPicker();
    return { ...callbacks, dialog: open.mock.lastCall?.[0] };
  }

  test('the date that the dialog returns is confirmed', async () => {
    const { dialog, onConfirm } = await openDialog();

    dialog?.onValueChange?.(
      { nativeEvent: { timestamp: JANUARY_18.getTime(), utcOffset: 330 } },
      JANUARY_18
    );

    expect(onConfirm.mock.calls).toEqual([[JANUARY_18]]);
  });

  test('a dialog that fails to open is cancelled', async () => {
    const error = new Error('no activity');
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    const { dialog, onCancel } = await openDialog();

    dialog?.onError?.(error);

    expect(onCancel).toHaveBeenCalledTimes(1);
    expect(warn).toHaveBeenCalledWith(expect.any(String), error);
  });
});
