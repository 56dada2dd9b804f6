import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import {
  pressButton,
  renderInProvider,
} from '../../../test/support/renderInProvider';
import {
  AppText,
  Button,
  CodeInput,
  NumberField,
  Stepper,
  WeekdaySelector,
} from '../../components/ui';

describe('NumberField', () => {
  function WeightField() {
    const [value, setValue] = useState<number | null>(null);
    return (
      <>
        <NumberField label="Weight" value={value} onChange={setValue} />
        <AppText>{`value: ${value}`}</AppText>
      </>
    );
  }

  test.each([
    ['62.', 62],
    ['62,5', 62.5],
    ['62.50', 62.5],
  ])('keeps the text %s and reports %d', async (text, expected) => {
    await renderInProvider(<WeightField />);

    await fireEvent.changeText(screen.getByLabelText('Weight'), text);

    expect(screen.getByLabelText('Weight')).toHaveDisplayValue(text);
    expect(screen.getByText(`value: ${expected}`)).toBeOnTheScreen();
  });

  test('ignores a second decimal separator', async () => {
    await renderInProvider(<WeightField />);
    await fireEvent.changeText(screen.getByLabelText('Weight'), '62,5');

    await fireEvent.changeText(screen.getByLabelText('Weight'), '62,5.');

    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('62,5');
  });

  test('shows the parsed value after blur', async () => {
    await renderInProvider(<WeightField />);
    await fireEvent.changeText(screen.getByLabelText('Weight'), '062,50');

    await fireEvent(screen.getByLabelText('Weight'), 'blur');

    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('62.5');
  });
});

test.each([
  [0.2, 0.3],
  [0.95, 1],
])(
  'Stepper steps from %d to %d, exactly and within max',
  async (value, expected) => {
    const onChange = jest.fn();
    await renderInProvider(
      <Stepper
        label="Load"
        value={value}
        step={0.1}
        max={1}
        onChange={onChange}
      />
    );

    await pressButton('Increase Load');

    expect(onChange).toHaveBeenCalledWith(expected);
  }
);

test('CodeInput accepts lower case and spaces', async () => {
  const onChange = jest.fn();
  await renderInProvider(
    <CodeInput label="Code" value="" onChange={onChange} />
  );

  await fireEvent.changeText(screen.getByLabelText('Code'), ' k7q m3x ');

  expect(onChange).toHaveBeenCalledWith('K7QM3X');
});

test('WeekdaySelector reports ISO weekdays in order', async () => {
  const onChange = jest.fn();
  await renderInProvider(
    <WeekdaySelector label="Days" value={[7]} onChange={onChange} />
  );

  await fireEvent.press(screen.getByRole('checkbox', { name: 'Monday' }));

  expect(onChange).toHaveBeenCalledWith([1, 7]);
});

test('a loading button ignores a second press', async () => {
  const onPress = jest.fn();
  await renderInProvider(<Button label="Save" isLoading onPress={onPress} />);

  await pressButton('Save');

  expect(onPress).not.toHaveBeenCalled();
});
