import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { LocalFile, Photos } from '../types';

const MAX_SIDE_PX = 1600;
const JPEG_QUALITY = 0.85;
const SAVE_FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG };

/** The server cannot read HEIC, and stores no more than `MAX_SIDE_PX`. */
async function convertImage(
  { uri, width, height }: ImagePicker.ImagePickerAsset,
  format: keyof typeof SAVE_FORMATS
): Promise<LocalFile> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_SIDE_PX) {
    context.resize(
      width > height ? { width: MAX_SIDE_PX } : { height: MAX_SIDE_PX }
    );
  }
  const image = await context.renderAsync();
  const saved = await image.saveAsync({
    format: SAVE_FORMATS[format],
    compress: JPEG_QUALITY,
  });
  image.release();
  context.release();
  return {
    uri: saved.uri,
    name: `photo.${format}`,
    mimeType: `image/${format}`,
  };
}

export const photos: Photos = {
  async pick({ source, limit, format = 'jpeg' }) {
    // The system's library picker runs outside the app and needs no permission.
    if (
      source === 'camera' &&
      !(await ImagePicker.requestCameraPermissionsAsync()).granted
    ) {
      return { status: 'denied' };
    }
    const result =
      source === 'camera'
        ? await ImagePicker.launchCameraAsync({ mediaTypes: 'images' })
        : await ImagePicker.launchImageLibraryAsync({
            mediaTypes: 'images',
            allowsMultipleSelection: limit > 1,
            selectionLimit: limit,
          });
    if (result.canceled) {
      return { status: 'cancelled' };
    }
    // One at a time: a decoded 50-megapixel photo takes 200 MB.
    const files: LocalFile[] = [];
    for (const asset of result.assets.slice(0, limit)) {
      files.push(await convertImage(asset, format));
    }
    return { status: 'picked', files };
  },
};
