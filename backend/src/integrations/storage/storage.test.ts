import { randomUUID } from 'node:crypto';
import { describe, expect, it, onTestFinished } from 'vitest';
import { startTestBackend } from '../../../dev/testing/testBackend';
import { getUserKeyPrefix, type UploadTarget } from './objectStore';

const BYTES = Buffer.from('0123456789');
const CONTENT_TYPE = 'image/jpeg';
const CONSTRAINTS = { contentType: CONTENT_TYPE, byteLength: BYTES.length };

// docs/media.md shows how to run the S3 half.
const { TEST_S3_STORAGE_URL, S3_ENDPOINT, S3_REGION, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY } = process.env;
const environmentsByStoreName: Record<string, NodeJS.ProcessEnv> = { directory: {} };
if (TEST_S3_STORAGE_URL) {
  environmentsByStoreName.s3 = {
    STORAGE_URL: TEST_S3_STORAGE_URL,
    S3_ENDPOINT,
    S3_REGION,
    S3_ACCESS_KEY_ID,
    S3_SECRET_ACCESS_KEY,
  };
}

function putBytes({ url, headers }: UploadTarget, bytes: Buffer): Promise<Response> {
  return fetch(url, { method: 'PUT', headers, body: new Uint8Array(bytes) });
}

describe.each(Object.entries(environmentsByStoreName))('%s store', async (_storeName, environment) => {
  const { storage } = (await startTestBackend({ environment })).context.integrations;

  function createKey(prefix = getUserKeyPrefix(randomUUID())): string {
    const key = `${prefix}media/${randomUUID()}.jpg`;
    onTestFinished(() => storage.deleteObjects([key]));
    return key;
  }

  async function createObject(prefix?: string): Promise<string> {
    const key = createKey(prefix);
    await storage.putObject(key, BYTES, CONTENT_TYPE);
    return key;
  }

  it('stores an upload', async () => {
    const key = createKey();

    await putBytes(await storage.createUploadTarget(key, CONSTRAINTS), BYTES);

    expect(await storage.getObject(key)).toEqual(BYTES);
  });

  it('answers 412 to a second upload', async () => {
    const target = await storage.createUploadTarget(createKey(), CONSTRAINTS);
    await putBytes(target, BYTES);

    expect((await putBytes(target, BYTES)).status).toBe(412);
  });

  it('keeps the first upload when a second one omits If-None-Match', async () => {
    const key = createKey();
    const target = await storage.createUploadTarget(key, CONSTRAINTS);
    await putBytes(target, BYTES);

    await putBytes({ ...target, headers: { 'Content-Type': CONTENT_TYPE } }, Buffer.alloc(BYTES.length));

    expect(await storage.getObject(key)).toEqual(BYTES);
  });

  it('refuses an upload of another length', async () => {
    const target = await storage.createUploadTarget(createKey(), CONSTRAINTS);

    expect((await putBytes(target, Buffer.concat([BYTES, BYTES]))).status).toBe(403);
  });

  it('refuses a chunked upload, which declares no length', async () => {
    const { url, headers } = await storage.createUploadTarget(createKey(), CONSTRAINTS);

    const response = await fetch(url, {
      method: 'PUT',
      headers,
      body: new Blob([BYTES, BYTES]).stream(),
      duplex: 'half',
    });

    expect(response.ok).toBe(false);
  });

  it('refuses an upload of another content type', async () => {
    const target = await storage.createUploadTarget(createKey(), CONSTRAINTS);
    target.headers['Content-Type'] = 'text/html';

    expect((await putBytes(target, BYTES)).status).toBe(403);
  });

  it('serves an object with its content type', async () => {
    const response = await fetch(storage.createDownloadUrl(await createObject()));

    expect([response.headers.get('Content-Type'), await response.text()]).toEqual([
      CONTENT_TYPE,
      BYTES.toString(),
    ]);
  });

  it('serves a byte range, which audio players need for seeking', async () => {
    const response = await fetch(storage.createDownloadUrl(await createObject()), {
      headers: { Range: 'bytes=2-4' },
    });

    expect(await response.text()).toBe('234');
  });

  it('refuses the download signature of another object', async () => {
    const [key, otherKey] = await Promise.all([createObject(), createObject()]);

    expect((await fetch(storage.createDownloadUrl(key).replace(key, otherKey))).status).toBe(403);
  });

  it('answers 404 to the download of a missing object', async () => {
    expect((await fetch(storage.createDownloadUrl(createKey()))).status).toBe(404);
  });

  it('deletes objects and ignores missing ones', async () => {
    const key = await createObject();

    await storage.deleteObjects([createKey(), key]);

    expect(await storage.getObject(key)).toBeNull();
  });

  it('lists only the keys under a prefix', async () => {
    const prefix = getUserKeyPrefix(randomUUID());
    const [key] = await Promise.all([createObject(prefix), createObject()]);

    expect(await storage.listKeys(prefix)).toEqual([key]);
  });
});
