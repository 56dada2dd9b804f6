import type { Files, LocalFile } from '../../src/services/device';

const objectUrls: string[] = [];

function createLocalFile(blob: Blob, name: string): LocalFile {
  const uri = URL.createObjectURL(blob);
  objectUrls.push(uri);
  return { uri, name, mimeType: blob.type };
}

export async function saveFile({ uri, name }: LocalFile): Promise<void> {
  const link = document.createElement('a');
  link.href = uri;
  link.download = name;
  link.click();
}

export const files: Files = {
  pickDocument: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? createLocalFile(file, file.name) : null);
      };
      input.click();
    }),
  writeToCache: async (content, { name, mimeType }) =>
    createLocalFile(new Blob([content], { type: mimeType }), name),
  clearCache: async () => objectUrls.splice(0).forEach(URL.revokeObjectURL),
  async appendToForm(form, fieldName, { uri, name }) {
    form.append(fieldName, await (await fetch(uri)).blob(), name);
  },
};
