import type { RequestListener } from 'node:http';
import { describe, expect, it } from 'vitest';
import { startTestServer } from '../../../dev/testing/testServer';
import { createS3Store } from './s3Store';

async function setUpStore(listener: RequestListener, timeoutMs?: number) {
  const { url, requestedPaths } = await startTestServer(listener);
  const store = createS3Store(
    { bucket: 'media', endpoint: url, region: 'us-east-1', accessKeyId: 'id', secretAccessKey: 'secret' },
    timeoutMs,
  );
  return { store, requestedPaths };
}

describe('S3 store', () => {
  it('times out when the body of an object stalls', async () => {
    const { store } = await setUpStore(
      (_request, response) => response.writeHead(200, { 'Content-Length': '10' }).write('01234'),
      300,
    );

    await expect(store.getObject('photo.jpg')).rejects.toMatchObject({ name: 'TimeoutError' });
  });

  it('does not read a missing bucket as a missing object', async () => {
    const { store } = await setUpStore((_request, response) =>
      response.writeHead(404).end('<Error><Code>NoSuchBucket</Code></Error>'),
    );

    await expect(store.getObject('photo.jpg')).rejects.toMatchObject({ name: 'NoSuchBucket' });
  });

  it('deletes every key of several batches', async () => {
    const { store, requestedPaths } = await setUpStore((_request, response) => response.writeHead(204).end());
    const keys = Array.from({ length: 25 }, (_, index) => `${index}.jpg`);

    await store.deleteObjects(keys);

    expect(new Set(requestedPaths).size).toBe(keys.length);
  });
});
