import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { photos } from '../../../services/device/native/photos';
import { mockResolvedResult } from './libraryMocks';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('expo-image-picker');

test('a denied camera permission opens no camera', async () => {
  mockResolvedResult(ImagePicker.requestCameraPermissionsAsync, {
    granted: false,
  });

  expect(await photos.pick({ source: 'camera', limit: 1 })).toEqual({
    status: 'denied',
  });
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test('a large HEIC photo becomes a JPEG of 1,600 px', async () => {
  const image = {
    saveAsync: jest.fn(async () => ({ uri: 'file:///small.jpg' })),
    release: jest.fn(),
  };
  const context = {
    resize: jest.fn(),
    renderAsync: async () => image,
    release: jest.fn(),
  };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  mockResolvedResult(ImagePicker.launchImageLibraryAsync, {
    canceled: false,
    assets: [{ uri: 'file:///large.heic', width: 3024, height: 4032 }],
  });

  const result = await photos.pick({
    source: 'library',
    limit: 6,
  });

  expect(context.resize).toHaveBeenCalledWith({ height: 1600 });
  expect(image.saveAsync).toHaveBeenCalledWith(
    expect.objectContaining({ format: 'jpeg' })
  );
  expect(result).toMatchObject({
    files: [{ uri: 'file:///small.jpg', mimeType: 'image/jpeg' }],
  });
});
