import type { Response, Router } from 'express';

export const UPLOAD_URL_LIFETIME_SECONDS = 15 * 60;

export interface UploadConstraints {
  contentType: string;
  byteLength: number;
}

export interface UploadTarget {
  url: string;
  /** Headers that the PUT must carry. */
  headers: Record<string, string>;
}

/** A local directory or an S3 bucket. A key's file extension must match its content type. */
export interface ObjectStore {
  /** The URL accepts one PUT that matches `constraints`, and never replaces an existing object. */
  createUploadTarget(key: string, constraints: UploadConstraints): Promise<UploadTarget>;
  putObject(key: string, bytes: Buffer, contentType: string): Promise<void>;
  /** Returns null when `key` does not exist. */
  getObject(key: string): Promise<Buffer | null>;
  /** Answers `response` with the object, or with a redirect to it. */
  sendObject(key: string, response: Response): Promise<void>;
  /** Ignores keys that do not exist. */
  deleteObjects(keys: string[]): Promise<void>;
  /** `prefix` must end with a slash. */
  listKeys(prefix: string): Promise<string[]>;
  /** Receives uploads, for a store that has no server of its own. */
  uploadRouter?: Router;
}

/** Every object lies under its owner's prefix, which is how account deletion finds it. */
export function getUserKeyPrefix(userId: string): string {
  return `users/${userId}/`;
}
