import { transcriptionSchema, type Transcription } from '@saanjh/contracts/vibe/transcription';
import type { LocalFile } from '../../platform/files';
import { getPlatform } from '../../platform/platformServices';
import { callApi } from '../api/apiClient';
import { reportUnexpectedError } from '../errorReports';

/** Uploads `audio` and deletes it. Null when the server fails or returns no text. */
export async function transcribeAudio(audio: LocalFile, signal: AbortSignal): Promise<Transcription | null> {
  const { files } = getPlatform();
  try {
    const data = await files.readBytes(audio);
    const transcription = await callApi(
      {
        method: 'post',
        url: '/vibe/transcriptions',
        headers: { 'Content-Type': audio.contentType },
        data,
        signal,
      },
      transcriptionSchema,
    );
    return transcription.text === '' ? null : transcription;
  } catch (error) {
    reportUnexpectedError(error);
    return null;
  } finally {
    await files.deleteFile(audio).catch(reportUnexpectedError);
  }
}
