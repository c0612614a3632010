import type { Transcription, UtteranceContentType } from '@saanjh/contracts/vibe/transcription';
import type { Context } from '../../../context';
import { UpstreamError } from '../../../errors';
import { consumeAiQuota } from '../../aiQuota/aiQuota.service';

/** The audio is passed on and never stored. */
export async function transcribeUtterance(
  context: Context,
  userId: string,
  { audio, contentType }: { audio: Buffer; contentType: UtteranceContentType },
): Promise<Transcription> {
  const { transcriber } = context.integrations;
  if (!transcriber) throw new UpstreamError('transcription_unavailable', 'TRANSCRIPTION_URL is not set');
  await consumeAiQuota(context, userId, 'text');
  return transcriber.transcribeAudio(audio, contentType);
}
