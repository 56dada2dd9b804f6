import { fireEvent, render, screen } from '@testing-library/react-native';
import { getStringAsync, setStringAsync } from 'expo-clipboard';

import { createFakeDevice } from '../../../../test/fakes/fakeDevice';
import { InviteCodeField } from '../../../screens/invite/InviteCodeField';
import { installDevice } from '../../../services/device';
import { clipboard } from '../../../services/device/native/clipboard';

jest.mock('expo-clipboard', () => {
  const { Pressable } = jest.requireActual('react-native');
  return {
    isPasteButtonAvailable: true,
    ClipboardPasteButton: (props: object) => (
      <Pressable role="button" aria-label="Paste" {...props} />
    ),
    getStringAsync: jest.fn(),
    setStringAsync: jest.fn(),
  };
});

async function pasteIntoInviteField(content: object) {
  const onChange = jest.fn();
  installDevice({ ...createFakeDevice(), clipboard });
  await render(<InviteCodeField value="" onChange={onChange} />);
  await fireEvent(
    screen.getByRole('button', { name: 'Paste' }),
    'press',
    content
  );
  return onChange;
}

test('copied text goes to the system clipboard', async () => {
  await clipboard.copyText('K7QM3X');

  expect(setStringAsync).toHaveBeenCalledWith('K7QM3X');
});

test('the system paste button fills in an invite without reading the clipboard', async () => {
  const onChange = await pasteIntoInviteField({
    type: 'text',
    text: 'https://kasrat.example.com/invite/K7QM3X',
  });

  expect(onChange).toHaveBeenCalledWith('K7QM3X');
  expect(getStringAsync).not.toHaveBeenCalled();
});

test('a pasted image is reported as holding no invite', async () => {
  await pasteIntoInviteField({ type: 'image' });

  expect(
    screen.getByText('There’s no invite code on your clipboard.')
  ).toBeOnTheScreen();
});
