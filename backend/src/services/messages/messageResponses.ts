import type { UserSummary } from '@saanjh/contracts/account/users';
import type { Message, MessageKind } from '@saanjh/contracts/chat/messages';
import type { Photo, VoiceNote } from '@saanjh/contracts/media/media';
import type { Context } from '../../context';
import { getPhotosByKey, getVoiceNotesByKey } from '../media/media.service';
import { getUserSummariesById } from '../users/userSummaries';
import type { ViewedMessageRow } from './message.repository';

type MessageContent = Omit<ViewedMessageRow, 'revision'>;

const WITHHELD_CONTENT = {
  kind: 'text',
  body: null,
  mediaKey: null,
  waveform: null,
  viewOnceState: null,
} as const;

export interface MessageMedia {
  photosByKey: Map<string, Photo>;
  voiceNotesByKey: Map<string, VoiceNote>;
}

/** Omits view-once photos, for which no URL is ever created. */
export async function getMessageMedia(context: Context, rows: MessageContent[]): Promise<MessageMedia> {
  const getKeys = (kind: MessageKind): string[] =>
    rows
      .filter((row) => row.kind === kind && row.viewOnceState === null)
      .flatMap((row) => row.mediaKey ?? []);
  const [photosByKey, voiceNotesByKey] = await Promise.all([
    getPhotosByKey(context, getKeys('image')),
    getVoiceNotesByKey(context, getKeys('voice')),
  ]);
  return { photosByKey, voiceNotesByKey };
}

export function createMessageResponse(
  row: MessageContent,
  sender: UserSummary,
  media: MessageMedia,
): Message {
  const { id, conversationId, sequenceNumber, kind, body, mediaKey, viewOnceState, deletedBy, state } = row;
  return {
    id,
    conversationId,
    sequenceNumber,
    sender,
    kind,
    body,
    photo: (mediaKey && media.photosByKey.get(mediaKey)) || null,
    voiceNote: (mediaKey && media.voiceNotesByKey.get(mediaKey)) || null,
    waveform: row.waveform ?? [],
    viewOnceState,
    writtenAt: row.writtenAt?.toISOString() ?? null,
    deletedBy,
    isWithheld: row.isWithheld,
    state,
    createdAt: row.createdAt.toISOString(),
  };
}

export async function createMessageResponses(
  context: Context,
  storedRows: MessageContent[],
): Promise<Message[]> {
  const rows = storedRows.map((row) => (row.isWithheld ? { ...row, ...WITHHELD_CONTENT } : row));
  const [sendersById, media] = await Promise.all([
    getUserSummariesById(context, [...new Set(rows.map((row) => row.senderId))]),
    getMessageMedia(context, rows),
  ]);
  return rows.flatMap((row) => {
    const sender = sendersById.get(row.senderId);
    return sender ? createMessageResponse(row, sender, media) : [];
  });
}
