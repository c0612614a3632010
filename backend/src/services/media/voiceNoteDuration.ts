import { SECOND_MS } from '@saanjh/contracts/durations';
import { MAX_VOICE_NOTE_DURATION_MS, VOICE_NOTE_CONTENT_TYPE } from '@saanjh/contracts/media/media';
import { parseBuffer } from 'music-metadata';
import { ValidationError } from '../../errors';

// A recorder that is stopped at the limit still flushes its last frames.
const DURATION_TOLERANCE_MS = 2 * SECOND_MS;

/** Returns the duration in milliseconds. Throws 400 unless `bytes` is AAC in an MP4 container, within the limit. */
export async function readVoiceNoteDuration(bytes: Buffer): Promise<number> {
  const metadata = await parseBuffer(bytes, { mimeType: VOICE_NOTE_CONTENT_TYPE }).catch(() => null);
  const { codec = '', duration, hasVideo } = metadata?.format ?? {};
  if (!codec.includes('AAC') || !duration || hasVideo)
    throw new ValidationError('voice_note_invalid', 'voice note must be AAC audio in an MP4 container');

  const durationMs = Math.round(duration * SECOND_MS);
  if (durationMs > MAX_VOICE_NOTE_DURATION_MS + DURATION_TOLERANCE_MS) {
    throw new ValidationError(
      'voice_note_too_long',
      `voice note must last at most ${MAX_VOICE_NOTE_DURATION_MS} ms; received ${durationMs}`,
    );
  }
  return Math.min(durationMs, MAX_VOICE_NOTE_DURATION_MS);
}
