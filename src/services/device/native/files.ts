import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

import type { Files } from '../types';

const DOWNLOAD_DIRECTORY_NAME = 'Downloads';
// Expo's pickers and its image manipulator keep their copies in the last three.
const CACHE_DIRECTORY_NAMES = [
  DOWNLOAD_DIRECTORY_NAME,
  'DocumentPicker',
  'ImagePicker',
  'ImageManipulator',
];

export const files: Files = {
  async pickDocument() {
    // Android reports CSV files under many MIME types, so none is filtered out.
    const asset = (await getDocumentAsync({ type: '*/*' })).assets?.[0];
    return asset
      ? {
          uri: asset.uri,
          name: asset.name,
          mimeType: asset.mimeType ?? 'application/octet-stream',
        }
      : null;
  },
  async writeToCache(content, { name, mimeType }) {
    const safeName = name.replace(/[/\\:*?"<>|%#]/g, '-');
    const file = new File(Paths.cache, DOWNLOAD_DIRECTORY_NAME, safeName);
    file.create({ intermediates: true, overwrite: true });
    await file.write(new Uint8Array(content));
    return { uri: file.uri, name: safeName, mimeType };
  },
  async clearCache() {
    for (const name of CACHE_DIRECTORY_NAMES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) {
        directory.delete();
      }
    }
  },
  async appendToForm(form, fieldName, { uri, name, mimeType }) {
    // React Native's FormData streams a file from its URI; the DOM types know only Blob.
    form.append(fieldName, { uri, name, type: mimeType } as unknown as Blob);
  },
};
