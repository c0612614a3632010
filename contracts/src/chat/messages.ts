import { z } from 'zod';
import { userSummarySchema } from '../account/users';
import { idSchema, MAX_PAGE_SIZE, timestampSchema } from '../common';
import { DAY_MS } from '../durations';
import { mediaKeySchema, photoSchema, voiceNoteSchema } from '../media/media';
import { createTextSchema } from '../text';
import { letterBodySchema } from './letters';

export const MAX_MESSAGE_LENGTH = 4000;
export const MESSAGE_PAGE_SIZE = 50;
export const WAVEFORM_SAMPLE_COUNT = 32;
export const MAX_WAVEFORM_LEVEL = 100;
export const VIEW_ONCE_LIFETIME_MS = 14 * DAY_MS;

const MAX_POSTGRES_INTEGER = 2 ** 31 - 1;

export const messageBodySchema = createTextSchema(MAX_MESSAGE_LENGTH).min(1);

/** Messages are numbered from 1 in each conversation; 0 is the position before the first. */
export const sequenceNumberSchema = z.int().min(0).max(MAX_POSTGRES_INTEGER);
const sequenceNumberParameterSchema = z.coerce.number().pipe(sequenceNumberSchema);

const waveformSchema = z.array(z.int().min(0).max(MAX_WAVEFORM_LEVEL)).max(WAVEFORM_SAMPLE_COUNT);

const messageKindSchema = z.enum(['text', 'voice', 'image', 'letter']);
export type MessageKind = z.infer<typeof messageKindSchema>;

const messageStateSchema = z.enum(['queued', 'sent', 'delivered', 'opened']);
export type MessageState = z.infer<typeof messageStateSchema>;

const viewOnceStateSchema = z.enum(['unopened', 'opened', 'expired']);
export type ViewOnceState = z.infer<typeof viewOnceStateSchema>;

const deletedBySchema = z.enum(['sender', 'moderator']);
export type DeletedBy = z.infer<typeof deletedBySchema>;

export const messageSchema = z.object({
  id: idSchema,
  conversationId: idSchema,
  sequenceNumber: sequenceNumberSchema,
  sender: userSummarySchema,
  kind: messageKindSchema,
  body: z.string().nullable(),
  /** Null for a view-once photo, whose bytes come only from `GET /messages/{id}/view-once`. */
  photo: photoSchema.nullable(),
  voiceNote: voiceNoteSchema.nullable(),
  waveform: waveformSchema,
  /** Null unless the message is view-once. */
  viewOnceState: viewOnceStateSchema.nullable(),
  /** When a letter was written; its `createdAt` is when it was delivered. */
  writtenAt: timestampSchema.nullable(),
  deletedBy: deletedBySchema.nullable(),
  /** True, with no content, for a group's moderator who has a block with the sender. They can delete or report it. */
  isWithheld: z.boolean().optional(),
  state: messageStateSchema,
  createdAt: timestampSchema,
});
export type Message = z.infer<typeof messageSchema>;

/** A letter that awaits delivery, as its sender receives it from `POST /conversations/{id}/messages`. */
export type QueuedLetterMessage = Pick<
  Message,
  'id' | 'conversationId' | 'kind' | 'body' | 'state' | 'createdAt'
> & {
  sequenceNumber: null;
  deliverAt: string;
};

// Unknown keys are stripped, so without this a message with deliverAt would be sent immediately.
const absentDeliverAtSchema = z.null('deliverAt requires kind text or letter').optional();

/** A `text` message with `deliverAt` is scheduled as a letter. */
export const newMessageSchema = z.discriminatedUnion('kind', [
  z.object({
    id: idSchema,
    kind: z.literal('text'),
    body: messageBodySchema,
    deliverAt: timestampSchema.nullish(),
  }),
  z.object({
    id: idSchema,
    kind: z.literal('voice'),
    mediaKey: mediaKeySchema,
    waveform: waveformSchema.default([]),
    deliverAt: absentDeliverAtSchema,
  }),
  z
    .object({
      id: idSchema,
      kind: z.literal('image'),
      mediaKey: mediaKeySchema,
      body: messageBodySchema.optional(),
      viewOnce: z.boolean().default(false),
      deliverAt: absentDeliverAtSchema,
    })
    .refine(
      ({ viewOnce, body }) => !viewOnce || body === undefined,
      'body must be absent when viewOnce is true',
    ),
  z.object({ id: idSchema, kind: z.literal('letter'), body: letterBodySchema, deliverAt: timestampSchema }),
]);
export type NewMessage = z.infer<typeof newMessageSchema>;
export type NewInstantMessage = Exclude<NewMessage, { kind: 'letter' }>;

/** With `after`, pages forward from that sequence number; without it, pages back from the newest message. */
export const messageQuerySchema = z.object({
  after: sequenceNumberParameterSchema.optional(),
  cursor: sequenceNumberParameterSchema.optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(MESSAGE_PAGE_SIZE),
});
export type MessageQuery = z.infer<typeof messageQuerySchema>;

export const messagePageSchema = z.object({
  /** In ascending order of `sequenceNumber`. */
  items: z.array(messageSchema),
  nextCursor: z.string().nullable(),
  /** The conversation's revision before `items` were read, which `GET /conversations/{id}/changes?after=` takes. */
  revision: z.int(),
});
export type MessagePage = z.infer<typeof messagePageSchema>;

export const messageChangesQuerySchema = z.object({ after: sequenceNumberParameterSchema });

/** Messages that were deleted, opened or expired after a revision. */
export const messageChangesSchema = z.object({
  items: z.array(messageSchema),
  revision: z.int(),
  isComplete: z.boolean(),
});
export type MessageChanges = z.infer<typeof messageChangesSchema>;

export const readPositionSchema = z.object({ sequenceNumber: sequenceNumberSchema });

/** The last messages that every other member has received and has opened. */
export const receiptPositionsSchema = z.object({
  deliveredSequenceNumber: sequenceNumberSchema,
  openedSequenceNumber: sequenceNumberSchema,
});
export type ReceiptPositions = z.infer<typeof receiptPositionsSchema>;

export const viewClaimSchema = z.object({ viewId: idSchema });

export function getMessageState(sequenceNumber: number, receipts: ReceiptPositions): MessageState {
  if (sequenceNumber <= receipts.openedSequenceNumber) return 'opened';
  return sequenceNumber <= receipts.deliveredSequenceNumber ? 'delivered' : 'sent';
}
