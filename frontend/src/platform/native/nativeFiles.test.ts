import { describe, expect, it } from '@jest/globals';
import { File } from 'expo-file-system';
import { createTemporaryFile } from '../../../dev/jest/testFiles';
import { moveIntoStorage, nativeFiles } from './nativeFiles';

describe('nativeFiles', () => {
  it('describes a stored file by its name rather than its directory', async () => {
    const file = await moveIntoStorage(createTemporaryFile('.jpg', 'abc').uri, 'image/jpeg');

    expect(file).toEqual({
      fileName: expect.stringMatching(/^[\w-]+\.jpg$/),
      contentType: 'image/jpeg',
      byteLength: 3,
    });
  });

  it('reads the bytes of a stored file', async () => {
    const file = await moveIntoStorage(createTemporaryFile('.jpg', 'abc').uri, 'image/jpeg');

    expect([...(await nativeFiles.readBytes(file))]).toEqual([97, 98, 99]);
  });

  it('deletes idempotently', async () => {
    const file = await moveIntoStorage(createTemporaryFile('.jpg').uri, 'image/jpeg');

    await nativeFiles.deleteFile(file);
    await nativeFiles.deleteFile(file);

    expect(new File(nativeFiles.getUri(file)).exists).toBe(false);
  });
});
