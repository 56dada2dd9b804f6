import { render, screen, waitFor } from '@testing-library/react-native';
import { type ComponentRef, createRef } from 'react';
import { Platform, type TextInput } from 'react-native';

import { BaseTextInput } from '../../components/ui/BaseTextInput';

afterEach(() => jest.restoreAllMocks());

test('on Android, autoFocus focuses the input after it has mounted', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const ref = createRef<ComponentRef<typeof TextInput>>();

  await render(<BaseTextInput ref={ref} aria-label="Weight" autoFocus />);

  expect(screen.getByLabelText('Weight')).toHaveProp('autoFocus', false);
  await waitFor(() => expect(ref.current?.focus).toHaveBeenCalledTimes(1));
});

test('on iOS, autoFocus is left to the native input', async () => {
  await render(<BaseTextInput aria-label="Weight" autoFocus />);

  expect(screen.getByLabelText('Weight')).toHaveProp('autoFocus', true);
});
