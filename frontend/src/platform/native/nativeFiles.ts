import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import type { Files, LocalFile } from '../files';

// The system may empty the cache directory while a file still waits in the outbox.
function getStoredFile(fileName: string): File {
  return new File(Paths.document, fileName);
}

/** Returns an unused location in private storage, without creating the file. */
export function allocateStoredFile(extension: string): File {
  return getStoredFile(`${randomUUID()}${extension}`);
}

export function describeStoredFile(file: File, contentType: string): LocalFile {
  return { fileName: file.name, contentType, byteLength: file.size };
}

export async function moveIntoStorage(temporaryUri: string, contentType: string): Promise<LocalFile> {
  const temporaryFile = new File(temporaryUri);
  const storedFile = allocateStoredFile(temporaryFile.extension);
  await temporaryFile.move(storedFile);
  return describeStoredFile(storedFile, contentType);
}

export function deleteIfPresent(entry: Pick<File, 'exists' | 'delete'>): void {
  if (entry.exists) entry.delete();
}

export const nativeFiles: Files = {
  getUri: (file) => getStoredFile(file.fileName).uri,
  readBytes: (file) => getStoredFile(file.fileName).bytes(),
  deleteFile: async (file) => deleteIfPresent(getStoredFile(file.fileName)),
};
