import { MINUTE_MS } from '@saanjh/contracts/durations';
import { uploadResponseSchema } from '@saanjh/contracts/media/media';
import type { LocalFile } from '../../platform/files';
import { getPlatform } from '../../platform/platformServices';
import { callApi } from '../api/apiClient';
import { sendRequest } from '../api/httpClient';
import { RequestError } from '../api/requestError';
import { createId } from '../ids';

const UPLOAD_TIMEOUT_MS = 5 * MINUTE_MS;
const ALREADY_UPLOADED_STATUS = 412;

const mediaKeysByFileName = new Map<string, string>();

function ignoreRepeatedUpload(error: unknown): void {
  if (!(error instanceof RequestError && error.status === ALREADY_UPLOADED_STATUS)) throw error;
}

/** Uploads `file` and returns its media key. Until the app restarts, a retry with the same file reuses the key. */
export async function uploadFile(file: LocalFile): Promise<string> {
  const { fileName, contentType, byteLength } = file;
  const id = mediaKeysByFileName.get(fileName) ?? createId();
  mediaKeysByFileName.set(fileName, id);

  const { key, url, headers } = await callApi(
    { method: 'post', url: '/media/upload-url', data: { id, contentType, byteLength } },
    uploadResponseSchema,
  );
  if (url) {
    const data = await getPlatform().files.readBytes(file);
    await sendRequest({ method: 'put', url, headers, data, timeout: UPLOAD_TIMEOUT_MS }).catch(
      ignoreRepeatedUpload,
    );
  }
  return key;
}
