import {
  DEFAULT_STATUS_DURATION_HOURS,
  newStatusSchema,
  STATUS_BACKGROUNDS,
  STATUS_DURATIONS_HOURS,
  STATUS_KINDS,
  type NewStatusInput,
} from '@saanjh/contracts/social/statuses';
import { z } from 'zod';
import { localPhotoSchema } from '../media/localFiles';

/** Unlike `newStatusSchema`, it accepts unfinished input, and keeps the fields of the kinds that are not selected. */
export const statusDraftSchema = z.object({
  id: z.string(),
  kind: z.enum(STATUS_KINDS),
  text: z.string(),
  attribution: z.string(),
  background: z.enum(STATUS_BACKGROUNDS),
  photo: localPhotoSchema.nullable(),
  durationHours: z.literal(STATUS_DURATIONS_HOURS),
  highlighted: z.boolean(),
  highlightTitle: z.string(),
});
export type StatusDraft = z.infer<typeof statusDraftSchema>;

export const EMPTY_STATUS_DRAFT: StatusDraft = {
  id: '',
  kind: 'text',
  text: '',
  attribution: '',
  background: 'dusk',
  photo: null,
  durationHours: DEFAULT_STATUS_DURATION_HOURS,
  highlighted: false,
  highlightTitle: '',
};

/** Omits the fields that the creator does not show for the draft's current choices. A caption is also the alt text. */
export function createNewStatus(draft: StatusDraft, mediaKey: string | undefined): NewStatusInput {
  return {
    ...draft,
    attribution: draft.kind === 'quote' ? draft.attribution : '',
    photo: draft.kind === 'photo' && mediaKey ? { key: mediaKey, altText: draft.text } : undefined,
    highlightTitle: draft.highlighted ? draft.highlightTitle : '',
  };
}

export function isStatusDraftValid(draft: StatusDraft): boolean {
  // The photo has no key before its upload, so any UUID is used for validation.
  return newStatusSchema.safeParse(createNewStatus(draft, draft.photo ? draft.id : undefined)).success;
}
