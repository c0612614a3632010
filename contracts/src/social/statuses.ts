import { z } from 'zod';
import { userSummarySchema } from '../account/users';
import { idSchema, timestampSchema } from '../common';
import { photoAttachmentSchema, photoSchema } from '../media/media';
import { createTextSchema } from '../text';

export const MAX_STATUS_TEXT_LENGTH = 280;
export const MAX_ATTRIBUTION_LENGTH = 60;
export const MAX_HIGHLIGHT_TITLE_LENGTH = 20;
export const MAX_ACTIVE_STATUS_COUNT = 30;

export const STATUS_KINDS = ['text', 'quote', 'photo'] as const;
export type StatusKind = (typeof STATUS_KINDS)[number];

export const STATUS_DURATIONS_HOURS = [1, 6, 12, 24, 48, 168] as const;
export type StatusDurationHours = (typeof STATUS_DURATIONS_HOURS)[number];
export const DEFAULT_STATUS_DURATION_HOURS = 24;

export const STATUS_BACKGROUNDS = ['dusk', 'ember', 'forest', 'ocean', 'berry', 'night'] as const;
export type StatusBackground = (typeof STATUS_BACKGROUNDS)[number];

const highlightTitleSchema = createTextSchema(MAX_HIGHLIGHT_TITLE_LENGTH).default('');

export const newStatusSchema = z
  .object({
    id: idSchema,
    kind: z.enum(STATUS_KINDS),
    /** The thought, the quote, or the caption of a photo. */
    text: createTextSchema(MAX_STATUS_TEXT_LENGTH).default(''),
    attribution: createTextSchema(MAX_ATTRIBUTION_LENGTH).default(''),
    background: z.enum(STATUS_BACKGROUNDS).default('dusk'),
    photo: photoAttachmentSchema.optional(),
    durationHours: z.literal(STATUS_DURATIONS_HOURS).default(DEFAULT_STATUS_DURATION_HOURS),
    highlighted: z.boolean().default(false),
    highlightTitle: highlightTitleSchema,
  })
  .refine(({ kind, photo }) => (kind === 'photo') === (photo !== undefined), {
    path: ['photo'],
    message: 'must be present if and only if kind is photo',
  })
  .refine(({ kind, text }) => kind === 'photo' || text !== '', {
    path: ['text'],
    message: 'must not be empty unless kind is photo',
  });
export type NewStatus = z.infer<typeof newStatusSchema>;
export type NewStatusInput = z.input<typeof newStatusSchema>;

export const highlightRequestSchema = z.object({ title: highlightTitleSchema });

export const statusSchema = z.object({
  id: idSchema,
  author: userSummarySchema,
  kind: z.enum(STATUS_KINDS),
  text: z.string(),
  attribution: z.string(),
  background: z.enum(STATUS_BACKGROUNDS).catch('dusk'),
  photo: photoSchema.nullable(),
  highlighted: z.boolean(),
  highlightTitle: z.string(),
  isViewed: z.boolean(),
  /** How many other members viewed the status. Null for everyone but its author. */
  viewCount: z.number().nullable(),
  createdAt: timestampSchema,
  expiresAt: timestampSchema,
});
export type Status = z.infer<typeof statusSchema>;
