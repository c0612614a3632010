import { z } from 'zod';
import type { LocalFile, LocalPhoto } from '../../platform/files';
import { getPlatform } from '../../platform/platformServices';
import { reportUnexpectedError } from '../errorReports';

export const localFileSchema = z.object({
  fileName: z.string(),
  contentType: z.string(),
  byteLength: z.number(),
}) satisfies z.ZodType<LocalFile>;

export const localPhotoSchema = localFileSchema.extend({
  width: z.number(),
  height: z.number(),
}) satisfies z.ZodType<LocalPhoto>;

/** Deletes a picked or recorded file in the background. */
export function discardLocalFile(file: LocalFile | null | undefined): void {
  if (file) getPlatform().files.deleteFile(file).catch(reportUnexpectedError);
}

/** Every `LocalFile` at any depth of `value`, such as a draft or an outbox payload. */
export function findLocalFiles(value: unknown): LocalFile[] {
  if (typeof value !== 'object' || value === null) return [];
  const file = localFileSchema.safeParse(value).data;
  return file ? [file] : Object.values(value).flatMap(findLocalFiles);
}
