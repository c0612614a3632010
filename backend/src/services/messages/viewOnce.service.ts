import { VIEW_ONCE_LIFETIME_MS } from '@saanjh/contracts/chat/messages';
import { MINUTE_MS } from '@saanjh/contracts/durations';
import type { Context } from '../../context';
import type { Database } from '../../db/schema';
import { HttpError, ValidationError } from '../../errors';
import { sendToUsers } from '../../realtime/userEvents';
import { publishConversationChange } from '../conversations/membership.service';
import { readMediaFile, type MediaFile } from '../media/media.service';
import { deleteMedia, releaseMedia } from '../media/mediaPurge.service';
import * as messageRepository from './message.repository';
import { getMessage } from './messageHistory.service';
import * as viewOnceRepository from './viewOnce.repository';
import type { ViewKey } from './viewOnce.repository';

/** An app that is killed never closes its view, so an open view counts as closed after this long. */
export const OPEN_VIEW_TIMEOUT_MS = 10 * MINUTE_MS;

function createUnavailableError(messageId: string): HttpError {
  return new HttpError(410, 'view_once_unavailable', `the caller has no view left of message ${messageId}`);
}

/** Gives one view to each of `memberIds` except the sender. */
export async function grantViews(
  transaction: Database,
  message: { id: string; senderId: string },
  memberIds: string[],
): Promise<void> {
  const recipientIds = memberIds.filter((userId) => userId !== message.senderId);
  if (recipientIds.length === 0)
    throw new ValidationError(
      'view_once_without_recipient',
      'viewOnce requires a member other than the sender',
    );
  await viewOnceRepository.insertRecipients(
    transaction,
    recipientIds.map((userId) => ({ messageId: message.id, userId })),
  );
}

/** Uses no view, so a download that fails can be repeated. The client calls `openView` before it shows the photo. */
export async function downloadViewOncePhoto(
  context: Context,
  { messageId, userId }: ViewKey,
): Promise<MediaFile> {
  const { viewOnceState, sender } = await getMessage(context, userId, messageId);
  const mediaKey = (await messageRepository.findMessage(context.db, messageId))?.mediaKey;
  if (viewOnceState !== 'unopened' || sender.id === userId || !mediaKey)
    throw createUnavailableError(messageId);
  return readMediaFile(context, mediaKey);
}

/** Uses the member's view. Idempotent on `viewId`, so of two devices that downloaded the photo only one shows it. */
export async function openView(context: Context, key: ViewKey, viewId: string): Promise<void> {
  const message = await getMessage(context, key.userId, key.messageId);
  if (message.viewOnceState === null || message.viewOnceState === 'expired')
    throw createUnavailableError(message.id);

  await context.db.transaction().execute(async (transaction) => {
    const isClaimed = await viewOnceRepository.claimView(
      transaction,
      key,
      viewId,
      context.clock.getCurrentTime(),
    );
    if (!isClaimed) throw createUnavailableError(message.id);
    await messageRepository.reviseMessage(transaction, message);
  });
  sendToUsers(context.eventBus, [key.userId], {
    type: 'conversation.changed',
    conversationId: message.conversationId,
  });
}

/** Deletes the view-once photos that have expired or have no view left: all of them, or only that of `messageId`. */
export async function deleteFinishedPhotos(context: Context, messageId?: string): Promise<void> {
  const now = context.clock.getCurrentTime();
  const photos = await viewOnceRepository.listFinishedPhotos(context.db, {
    sentBefore: new Date(now.getTime() - VIEW_ONCE_LIFETIME_MS),
    openedBefore: new Date(now.getTime() - OPEN_VIEW_TIMEOUT_MS),
    messageId,
  });

  for (const photo of photos) {
    const mediaKeys = photo.mediaKey ? [photo.mediaKey] : [];
    await context.db.transaction().execute(async (transaction) => {
      await messageRepository.reviseMessage(transaction, photo, {
        mediaKey: null,
        viewOnceState: photo.isOpenedByAll ? 'opened' : 'expired',
      });
      // If the process stops before deleteMedia, the purge job deletes the released file.
      await releaseMedia(transaction, mediaKeys, now);
    });
    await publishConversationChange(context, photo.conversationId);
    await deleteMedia(context, mediaKeys);
  }
}

export async function closeView(context: Context, key: ViewKey): Promise<void> {
  const { id } = await getMessage(context, key.userId, key.messageId);
  await viewOnceRepository.closeView(context.db, key);
  await deleteFinishedPhotos(context, id);
}
