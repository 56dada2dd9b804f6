import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { files } from '../../../services/device/native/files';
import { mockResolvedResult } from './libraryMocks';

// expo-file-system needs no mock here: jest-expo backs it with an in-memory file system.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

function cacheText(text: string, name = 'log.csv') {
  return files.writeToCache(new TextEncoder().encode(text).buffer, {
    name,
    mimeType: 'text/csv',
  });
}

test('a cached file replaces an earlier one of the same name', async () => {
  await cacheText('the earlier export');

  const { uri } = await cacheText('Squat');

  expect(await new File(uri).text()).toBe('Squat');
});

test('a name with path characters stays one file name', async () => {
  const { name } = await cacheText('Squat', '../Priya: 50% #1.csv');

  expect(name).toBe('..-Priya- 50- -1.csv');
});

test('clearing the cache deletes downloads and picked copies, and nothing else', async () => {
  const download = new File((await cacheText('Squat')).uri);
  const pickedCopy = new File(Paths.cache, 'ImagePicker', 'photo.jpg');
  const font = new File(Paths.cache, 'font.ttf');
  pickedCopy.create({ intermediates: true });
  font.create();

  await files.clearCache();

  expect([download.exists, pickedCopy.exists, font.exists]).toEqual([
    false,
    false,
    true,
  ]);
});

test('an upload part has the fields that React Native streams a file from', async () => {
  const form = new FormData();
  const append = jest.spyOn(form, 'append').mockImplementation();

  await files.appendToForm(form, 'file', {
    uri: 'file:///log.csv',
    name: 'log.csv',
    mimeType: 'text/csv',
  });

  expect(append).toHaveBeenCalledWith('file', {
    uri: 'file:///log.csv',
    name: 'log.csv',
    type: 'text/csv',
  });
});

test('a picked document without a type gets one, which an Android upload requires', async () => {
  mockResolvedResult(getDocumentAsync, {
    assets: [{ uri: 'file:///log.csv', name: 'log.csv' }],
  });

  expect(await files.pickDocument()).toEqual({
    uri: 'file:///log.csv',
    name: 'log.csv',
    mimeType: 'application/octet-stream',
  });
});

test('a cancelled document pick yields null', async () => {
  mockResolvedResult(getDocumentAsync, { canceled: true, assets: null });

  expect(await files.pickDocument()).toBeNull();
});
