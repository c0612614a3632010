import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

/** Writes to the in-memory file system of Expo's mock. */
export function createTemporaryFile(extension: string, content = 'content'): File {
  const file = new File(Paths.cache, `${randomUUID()}${extension}`);
  file.write(content);
  return file;
}
