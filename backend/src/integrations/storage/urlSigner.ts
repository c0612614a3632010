import { createHmac, timingSafeEqual } from 'node:crypto';
import { HOUR_MS } from '@saanjh/contracts/durations';
import { MIN_DOWNLOAD_URL_LIFETIME_MS } from '@saanjh/contracts/media/media';
import type { Request } from 'express';
import { deriveKey } from '../../encryption/envelope';
import { ForbiddenError } from '../../errors';

export const FILE_ROUTE = '/files/*key';

export type FileRequest = Request<{ key: string[] }>;

/** `scope` describes the one request that a URL permits, such as `GET` or `PUT image/jpeg 1024`. */
export interface UrlSigner {
  createUrl(key: string, scope: string, expiresAtMs: number): string;
  /** Returns the object key of `request`. Throws 403 unless its signature matches `scope` and has not expired. */
  verifyRequest(request: FileRequest, scope: string): string;
}

/** Constant within an hour, so that a download URL can be cached. */
export function getDownloadUrlExpiry(): number {
  return Math.ceil(Date.now() / HOUR_MS) * HOUR_MS + MIN_DOWNLOAD_URL_LIFETIME_MS;
}

export function createUrlSigner(publicUrl: string, secret: string): UrlSigner {
  const signingKey = deriveKey(secret, 'file-urls');
  const baseUrl = publicUrl.replace(/\/$/, '');

  function computeSignature(key: string, scope: string, expiresAtMs: number): Buffer {
    return createHmac('sha256', signingKey)
      .update(JSON.stringify([key, scope, expiresAtMs]))
      .digest();
  }

  return {
    createUrl(key, scope, expiresAtMs) {
      const signature = computeSignature(key, scope, expiresAtMs).toString('base64url');
      return `${baseUrl}/files/${key}?expires=${expiresAtMs}&signature=${signature}`;
    },
    verifyRequest(request, scope) {
      const key = request.params.key.join('/');
      const expiresAtMs = Number(request.query.expires);
      const signature = Buffer.from(String(request.query.signature), 'base64url');
      const expectedSignature = computeSignature(key, scope, expiresAtMs);
      const isAuthentic =
        signature.length === expectedSignature.length && timingSafeEqual(signature, expectedSignature);
      if (!isAuthentic || expiresAtMs < Date.now())
        throw new ForbiddenError('URL signature is invalid or expired');
      return key;
    },
  };
}
