import { readFile } from 'node:fs/promises';
import { uploadResponseSchema, VOICE_NOTE_CONTENT_TYPE } from '@saanjh/contracts/media/media';
import { drawLandscape } from '../illustrations';
import type { TestUser } from './testUser';

/** Six seconds of synthesised tones, as AAC in an MP4 container. */
function readSampleVoiceNote(): Promise<Buffer> {
  return readFile(new URL('../fixtures/voiceNote.m4a', import.meta.url));
}

/** Uploads `bytes` as the app does, and returns the media key. */
export async function uploadTestFile(user: TestUser, bytes: Buffer, contentType: string): Promise<string> {
  const { body } = await user
    .post('/media/upload-url', { contentType, byteLength: bytes.length })
    .expect(200);
  const { key, url, headers } = uploadResponseSchema.parse(body);
  const response = await fetch(String(url), { method: 'PUT', headers, body: new Uint8Array(bytes) });
  if (!response.ok) throw new Error(`upload of media ${key} failed with status ${response.status}`);
  return key;
}

export async function uploadTestPhoto(user: TestUser, description = 'dusk'): Promise<string> {
  return uploadTestFile(user, await drawLandscape(description, { width: 400, height: 300 }), 'image/jpeg');
}

export async function uploadTestVoiceNote(user: TestUser): Promise<string> {
  return uploadTestFile(user, await readSampleVoiceNote(), VOICE_NOTE_CONTENT_TYPE);
}
