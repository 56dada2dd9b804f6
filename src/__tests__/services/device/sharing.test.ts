import { openURL } from 'expo-linking';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { sharing } from '../../../services/device/native/sharing';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-print');
jest.mock('expo-sharing');

const REPORT = {
  uri: 'file:///report.pdf',
  name: 'report.pdf',
  mimeType: 'application/pdf',
};

test('a WhatsApp message is URL-encoded', async () => {
  jest.mocked(openURL).mockResolvedValue(true);

  await sharing.shareOnWhatsApp('Legs & core #1');

  expect(openURL).toHaveBeenCalledWith(
    'whatsapp://send?text=Legs%20%26%20core%20%231'
  );
});

test('the share sheet opens when WhatsApp is not installed', async () => {
  jest.mocked(openURL).mockRejectedValue(new Error('no handler'));
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({ action: 'sharedAction', activityType: undefined });

  await sharing.shareOnWhatsApp('Join me');

  expect(share).toHaveBeenCalledWith({ message: 'Join me' });
});

test('a file is shared with its type for both platforms', async () => {
  await sharing.shareFile(REPORT);

  expect(shareAsync).toHaveBeenCalledWith(REPORT.uri, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});

test('closing the print dialog is not a failure', async () => {
  jest
    .mocked(printAsync)
    .mockRejectedValue(
      Object.assign(new Error('closed'), { code: 'ERR_PRINT_INCOMPLETE' })
    );

  await expect(sharing.printFile(REPORT)).resolves.toBeUndefined();
});
