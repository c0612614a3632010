import type { UserSummary } from '@saanjh/contracts/account/users';
import { messageSchema, type Message, type NewInstantMessage } from '@saanjh/contracts/chat/messages';
import type { VoiceNote } from '@saanjh/contracts/media/media';
import { useMemo } from 'react';
import { z } from 'zod';
import { useAccount } from '../../hooks/useAccount';
import type { Recording } from '../../platform/audio';
import type { LocalPhoto } from '../../platform/files';
import { getPlatform } from '../../platform/platformServices';
import { useSessionStore } from '../../store/session';
import { callApi } from '../api/apiClient';
import { createId } from '../ids';
import { localFileSchema, localPhotoSchema } from '../media/localFiles';
import { uploadFile } from '../media/uploads';
import { discardItem, enqueueItem, useOutboxItems } from '../outbox/outbox';
import { isItemOfKind, type OutboxItem, type OutboxKind } from '../outbox/outboxItem';
import { getOutboxItems } from '../outbox/outboxStorage';
import { cacheMessage } from './conversationCache';

export const voiceDraftSchema = z.object({
  recording: localFileSchema.extend({ durationMs: z.number() }),
  waveform: z.array(z.number()),
});
export type VoiceDraft = z.infer<typeof voiceDraftSchema>;

const contentSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('text'), body: z.string() }),
  z.object({
    kind: z.literal('image'),
    photo: localPhotoSchema,
    body: z.string().optional(),
    viewOnce: z.boolean(),
  }),
  voiceDraftSchema.extend({ kind: z.literal('voice') }),
]);
export type OutgoingContent = z.infer<typeof contentSchema>;

const payloadSchema = z.object({ conversationId: z.string(), content: contentSchema });
type OutgoingMessage = z.infer<typeof payloadSchema>;

/** A message in the room: one that the server has, or one that waits in the outbox. */
export interface RoomMessage extends Message {
  outboxItem?: OutboxItem<OutgoingMessage>;
}

async function createRequestBody(id: string, content: OutgoingContent): Promise<NewInstantMessage> {
  switch (content.kind) {
    case 'text':
      return { id, ...content };
    case 'image':
      return {
        id,
        kind: 'image',
        mediaKey: await uploadFile(content.photo),
        body: content.body,
        viewOnce: content.viewOnce,
      };
    case 'voice':
      return { id, kind: 'voice', mediaKey: await uploadFile(content.recording), waveform: content.waveform };
  }
}

export function isMessageQueued(id: string): boolean {
  return getOutboxItems().some((item) => item.id === id);
}

/** The end of a session also empties the outbox, but its messages must stay pending. */
function wasDeletedDuringSend(id: string): boolean {
  return useSessionStore.getState().session !== null && !isMessageQueued(id);
}

export const MESSAGE_OUTBOX_KIND: OutboxKind<OutgoingMessage> = {
  name: 'chat.message',
  payloadSchema,
  async sendItem({ id, payload: { conversationId, content } }) {
    const data = await createRequestBody(id, content);
    if (wasDeletedDuringSend(id)) return;
    const message = await callApi(
      { method: 'post', url: `/conversations/${conversationId}/messages`, data },
      messageSchema,
    );
    if (wasDeletedDuringSend(id)) await callApi({ method: 'delete', url: `/messages/${id}` });
    else cacheMessage(message, { isUnread: false });
  },
  async releasePayload({ content }) {
    if (content.kind === 'image') await getPlatform().files.deleteFile(content.photo);
    if (content.kind === 'voice') await getPlatform().files.deleteFile(content.recording);
  },
};

function getQueueName(conversationId: string): string {
  return `chat/${conversationId}`;
}

export function enqueueMessage(conversationId: string, content: OutgoingContent): void {
  enqueueItem(MESSAGE_OUTBOX_KIND, {
    id: createId(),
    queueName: getQueueName(conversationId),
    payload: { conversationId, content },
  });
}

export function discardQueuedMessages(conversationId: string): void {
  for (const item of getOutboxItems()) {
    if (isItemOfKind(item, MESSAGE_OUTBOX_KIND) && item.payload.conversationId === conversationId)
      discardItem(MESSAGE_OUTBOX_KIND, item);
  }
}

export function createLocalVoiceNote(recording: Recording): VoiceNote {
  return {
    key: recording.fileName,
    url: getPlatform().files.getUri(recording),
    durationMs: recording.durationMs,
  };
}

function createLocalPhoto(photo: LocalPhoto): Message['photo'] {
  const url = getPlatform().files.getUri(photo);
  const { fileName: key, width, height } = photo;
  return { key, url, thumbnailUrl: url, width, height, thumbhash: '', altText: '', aiGenerated: false };
}

function createQueuedMessage(outboxItem: OutboxItem<OutgoingMessage>, sender: UserSummary): RoomMessage {
  const { conversationId, content } = outboxItem.payload;
  const isViewOnce = content.kind === 'image' && content.viewOnce;
  return {
    outboxItem,
    id: outboxItem.id,
    conversationId,
    sequenceNumber: 0,
    sender,
    kind: content.kind,
    body: content.kind === 'voice' ? null : (content.body ?? null),
    photo: content.kind === 'image' && !isViewOnce ? createLocalPhoto(content.photo) : null,
    voiceNote: content.kind === 'voice' ? createLocalVoiceNote(content.recording) : null,
    waveform: content.kind === 'voice' ? content.waveform : [],
    viewOnceState: isViewOnce ? 'unopened' : null,
    writtenAt: null,
    deletedBy: null,
    state: 'queued',
    createdAt: outboxItem.createdAt,
  };
}

/** The member's unsent messages in a conversation, oldest first. */
export function useQueuedMessages(conversationId: string): RoomMessage[] {
  const account = useAccount();
  const items = useOutboxItems(MESSAGE_OUTBOX_KIND, getQueueName(conversationId));
  return useMemo(() => items.map((item) => createQueuedMessage(item, account)), [items, account]);
}
