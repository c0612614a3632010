import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@saanjh/contracts/durations';
import { openDirectChat } from '../../../src/services/conversations/conversation.service';
import { markDelivered, markRead } from '../../../src/services/messages/receipt.service';
import { closeView, openView } from '../../../src/services/messages/viewOnce.service';
import type { SeedHandle } from '../people';
import type { SeedContext } from '../seedContext';
import { seedTranscript, type TranscriptLine } from './transcript';

export async function seedDirectChats(seedContext: SeedContext): Promise<void> {
  const { context, userIds } = seedContext;

  /** Returns the last message. */
  async function seedChat(peer: SeedHandle, ageMs: number, lines: TranscriptLine[]) {
    const conversationId = await openDirectChat(context, userIds.meera, userIds[peer]);
    const lastMessage = (await seedTranscript(seedContext, conversationId, ageMs, lines)).at(-1);
    if (!lastMessage) throw new Error(`lines of the chat with ${peer} must not be empty`);
    return lastMessage;
  }

  await seedChat('zoya', 4 * DAY_MS, [
    ['zoya', 'Found the blue door from your photo. It’s behind the flower market!'],
    ['meera', 'Thank you for today'],
  ]);

  const replyToDev = await seedChat('devshah', DAY_MS + HOUR_MS, [
    ['devshah', 'कल शाम चाय पर मिलें?'],
    ['meera', 'ठीक है, कल मिलते हैं'],
  ]);
  await markDelivered(context, { ...replyToDev, userId: userIds.devshah }, replyToDev.sequenceNumber);

  const photoFromKavya = await seedChat('kavya', DAY_MS, [
    ['meera', 'Did you get the window seat?'],
    ['kavya', { scene: 'tea hills in morning mist', caption: 'All the way to Munnar' }],
    ['meera', 'That mist! Bring some back for me.'],
    ['kavya', { scene: 'hills at night', viewOnce: true }],
  ]);
  const view = { messageId: photoFromKavya.id, userId: userIds.meera };
  await markRead(context, { ...photoFromKavya, userId: userIds.meera }, photoFromKavya.sequenceNumber);
  await openView(context, view, randomUUID());
  await closeView(context, view);

  await seedChat('arjun_rao', 15 * MINUTE_MS, [
    ['meera', 'You wrote that three months ago?!'],
    ['arjun_rao', { scene: 'sunrise over the lake', viewOnce: true }],
    ['arjun_rao', { isVoiceNote: true }],
  ]);
}
