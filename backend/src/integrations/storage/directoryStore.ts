import { randomUUID } from 'node:crypto';
import { link, mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { SECOND_MS } from '@saanjh/contracts/durations';
import { Router } from 'express';
import { HttpError, NotFoundError, UpstreamError } from '../../errors';
import { UPLOAD_URL_LIFETIME_SECONDS, type ObjectStore } from './objectStore';
import { FILE_ROUTE, type UrlSigner } from './urlSigner';

function ignoreMissingFile(error: NodeJS.ErrnoException): null {
  if (error.code === 'ENOENT') return null;
  throw error;
}

/** Writes to a temporary file first, so that `filePath` never holds part of `data`. */
async function writeAtomically(
  filePath: string,
  data: Buffer | Readable,
  publishFile: typeof rename,
): Promise<void> {
  const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
  await mkdir(path.dirname(filePath), { recursive: true });
  try {
    await writeFile(temporaryPath, data, { flush: true });
    await publishFile(temporaryPath, filePath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}

export function createDirectoryStore(rootDirectory: string, urlSigner: UrlSigner): ObjectStore {
  const getFilePath = (key: string): string => path.join(rootDirectory, key);

  const uploadRouter = Router().put(FILE_ROUTE, async (request, response) => {
    const key = urlSigner.verifyRequest(
      request,
      `PUT ${request.get('Content-Type')} ${request.get('Content-Length')}`,
    );
    // Unlike rename, link fails when its target exists.
    await writeAtomically(getFilePath(key), request, link).catch((error: NodeJS.ErrnoException) => {
      throw error.code === 'EEXIST'
        ? new HttpError(412, 'conflict', `object ${key} already exists`)
        : new UpstreamError('storage_unavailable', `object ${key} could not be written`, { cause: error });
    });
    response.end();
  });

  return {
    uploadRouter,
    async createUploadTarget(key, { contentType, byteLength }) {
      const expiresAtMs = Date.now() + UPLOAD_URL_LIFETIME_SECONDS * SECOND_MS;
      return {
        url: urlSigner.createUrl(key, `PUT ${contentType} ${byteLength}`, expiresAtMs),
        headers: { 'Content-Type': contentType },
      };
    },
    putObject: (key, bytes) => writeAtomically(getFilePath(key), bytes, rename),
    getObject: (key) => readFile(getFilePath(key)).catch(ignoreMissingFile),
    sendObject: (key, response) =>
      new Promise((resolve, reject) => {
        response.sendFile(
          key,
          { root: rootDirectory, headers: { 'Cache-Control': 'private, max-age=86400' } },
          (error) => (error && !response.headersSent ? reject(new NotFoundError('object', key)) : resolve()),
        );
      }),
    async deleteObjects(keys) {
      for (const key of keys) await rm(getFilePath(key), { force: true });
    },
    async listKeys(prefix) {
      const entries = await readdir(getFilePath(prefix), { recursive: true, withFileTypes: true }).catch(
        ignoreMissingFile,
      );
      return (entries ?? [])
        .filter((entry) => entry.isFile())
        .map((entry) => path.relative(rootDirectory, path.join(entry.parentPath, entry.name)));
    },
  };
}
