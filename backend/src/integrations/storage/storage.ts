import { fileURLToPath } from 'node:url';
import { Router } from 'express';
import type { Environment } from '../../config/environment';
import { StartupError } from '../../config/startupError';
import { UpstreamError } from '../../errors';
import { createDirectoryStore } from './directoryStore';
import type { ObjectStore } from './objectStore';
import { createUrlSigner, FILE_ROUTE, getDownloadUrlExpiry, type UrlSigner } from './urlSigner';

export interface Storage extends Omit<ObjectStore, 'sendObject' | 'uploadRouter'> {
  /** Anyone who holds the URL can read the object for two to three hours. It is constant within an hour. */
  createDownloadUrl(key: string): string;
  /** Serves the signed URLs. Mounted before authentication. */
  router: Router;
}

async function createObjectStore(environment: Environment, urlSigner: UrlSigner): Promise<ObjectStore> {
  const url = new URL(environment.STORAGE_URL);
  if (url.protocol === 'file:') return createDirectoryStore(fileURLToPath(url), urlSigner);

  const {
    S3_ENDPOINT: endpoint,
    S3_REGION: region,
    S3_ACCESS_KEY_ID: accessKeyId,
    S3_SECRET_ACCESS_KEY: secretAccessKey,
  } = environment;
  if (!endpoint || !accessKeyId || !secretAccessKey) {
    throw new StartupError(
      'An s3:// STORAGE_URL requires S3_ENDPOINT, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY.',
    );
  }
  // Imported on demand, because the AWS SDK adds to the memory of every process that loads it.
  const { createS3Store } = await import('./s3Store');
  return createS3Store({ bucket: url.hostname, endpoint, region, accessKeyId, secretAccessKey });
}

function throwStorageError(cause: unknown): never {
  throw new UpstreamError('storage_unavailable', 'object storage request failed', { cause });
}

export async function createStorage(environment: Environment): Promise<Storage> {
  const urlSigner = createUrlSigner(environment.PUBLIC_URL, environment.TOKEN_SECRET);
  const store = await createObjectStore(environment, urlSigner);

  const router = Router().get(FILE_ROUTE, (request, response) =>
    store.sendObject(urlSigner.verifyRequest(request, 'GET'), response),
  );
  if (store.uploadRouter) router.use(store.uploadRouter);

  return {
    router,
    createDownloadUrl: (key) => urlSigner.createUrl(key, 'GET', getDownloadUrlExpiry()),
    createUploadTarget: store.createUploadTarget,
    putObject: (key, bytes, contentType) => store.putObject(key, bytes, contentType).catch(throwStorageError),
    getObject: (key) => store.getObject(key).catch(throwStorageError),
    deleteObjects: (keys) => store.deleteObjects(keys).catch(throwStorageError),
    listKeys: (prefix) => store.listKeys(prefix).catch(throwStorageError),
  };
}
