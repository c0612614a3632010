import { createStore, del, entries, set } from 'idb-keyval';
import type { Files, LocalFile } from '../../src/platform/files';

const blobStore = createStore('fakeFiles', 'blobs');
const urlsByFileName = new Map<string, string>();

export async function loadFakeFiles(): Promise<void> {
  for (const [fileName, blob] of await entries<string, Blob>(blobStore))
    urlsByFileName.set(fileName, URL.createObjectURL(blob));
}

export async function saveFakeFile(blob: Blob): Promise<LocalFile> {
  const fileName = crypto.randomUUID();
  await set(fileName, blob, blobStore);
  urlsByFileName.set(fileName, URL.createObjectURL(blob));
  return { fileName, contentType: blob.type, byteLength: blob.size };
}

export async function countFakeFiles(): Promise<number> {
  return (await entries(blobStore)).length;
}

export const fakeFiles: Files = {
  getUri: ({ fileName }) => urlsByFileName.get(fileName) ?? '',
  readBytes: async (file) => new Uint8Array(await (await fetch(fakeFiles.getUri(file))).arrayBuffer()),
  deleteFile: ({ fileName }) => del(fileName, blobStore),
};
