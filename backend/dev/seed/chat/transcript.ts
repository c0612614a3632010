import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import {
  MAX_WAVEFORM_LEVEL,
  WAVEFORM_SAMPLE_COUNT,
  type Message,
  type NewInstantMessage,
} from '@saanjh/contracts/chat/messages';
import { MINUTE_MS } from '@saanjh/contracts/durations';
import type { Context } from '../../../src/context';
import { createServerPhoto } from '../../../src/services/media/media.service';
import { storeMediaFiles } from '../../../src/services/media/mediaFiles';
import { createUnattachedMedia } from '../../../src/services/media/upload.service';
import { sendMessage } from '../../../src/services/messages/message.service';
import { markRead } from '../../../src/services/messages/receipt.service';
import { drawLandscape } from '../../illustrations';
import { createRandomGenerator } from '../../seededRandom';
import type { SeedHandle } from '../people';
import { rewindClock, type SeedContext } from '../seedContext';

const MESSAGE_INTERVAL_MS = 2 * MINUTE_MS;

type LineContent = string | { scene: string; caption?: string; viewOnce?: boolean } | { isVoiceNote: true };
export type TranscriptLine = [sender: SeedHandle, content: LineContent];

/** Stores 18 seconds of a synthesised tune. */
async function createVoiceNote(context: Context, ownerId: string): Promise<NewInstantMessage> {
  const media = await createUnattachedMedia(context, {
    key: randomUUID(),
    ownerId,
    kind: 'voice',
    aiGenerated: false,
  });
  await storeMediaFiles(context, media, await readFile(new URL('melody.m4a', import.meta.url)));
  const getRandom = createRandomGenerator('waveform');
  const waveform = Array.from({ length: WAVEFORM_SAMPLE_COUNT }, () =>
    Math.round(getRandom() * MAX_WAVEFORM_LEVEL),
  );
  return { id: randomUUID(), kind: 'voice', mediaKey: media.key, waveform };
}

async function createMessage(
  context: Context,
  senderId: string,
  content: LineContent,
): Promise<NewInstantMessage> {
  if (typeof content === 'string') return { id: randomUUID(), kind: 'text', body: content };
  if ('isVoiceNote' in content) return createVoiceNote(context, senderId);
  const bytes = await drawLandscape(content.scene, { width: 800, height: 600 });
  const { key } = await createServerPhoto(context, senderId, { bytes, aiGenerated: false });
  return {
    id: randomUUID(),
    kind: 'image',
    mediaKey: key,
    body: content.caption,
    viewOnce: content.viewOnce ?? false,
  };
}

/** Sends `lines` two minutes apart, the last one `ageMs` ago. Each sender has read everything before their line. */
export async function seedTranscript(
  seedContext: SeedContext,
  conversationId: string,
  ageMs: number,
  lines: TranscriptLine[],
): Promise<Message[]> {
  const { context, userIds } = seedContext;
  const messages: Message[] = [];
  for (const [index, [sender, content]] of lines.entries()) {
    rewindClock(seedContext, ageMs + (lines.length - 1 - index) * MESSAGE_INTERVAL_MS);
    const key = { conversationId, userId: userIds[sender] };
    const message = await sendMessage(context, key, await createMessage(context, key.userId, content));
    await markRead(context, key, message.sequenceNumber);
    messages.push(message);
  }
  return messages;
}
