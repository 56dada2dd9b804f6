import type { Files, LocalFile } from '../../src/services/device';

/** An in-memory file system. `pickDocument` cancels unless a test gives it a result. */
export function createFakeFiles() {
  const contentByUri = new Map<string, Buffer<ArrayBuffer>>();

  function addFile(
    name: string,
    mimeType: string,
    content: string | Uint8Array
  ): LocalFile {
    const uri = `file:///cache/${name}`;
    contentByUri.set(uri, Buffer.from(content));
    return { uri, name, mimeType };
  }

  function readFile({ uri }: LocalFile) {
    const content = contentByUri.get(uri);
    if (!content) {
      throw new Error(`no fake file has uri ${uri}`);
    }
    return content;
  }

  const adapter = {
    pickDocument: jest.fn<Promise<LocalFile | null>, []>(async () => null),
    writeToCache: async (content, { name, mimeType }) =>
      addFile(name, mimeType, new Uint8Array(content)),
    clearCache: async () => contentByUri.clear(),
    async appendToForm(form, fieldName, file) {
      form.append(
        fieldName,
        new Blob([readFile(file)], { type: file.mimeType }),
        file.name
      );
    },
  } satisfies Files;

  return { ...adapter, addFile, readFile };
}
