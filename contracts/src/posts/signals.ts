import { z } from 'zod';
import { idSchema } from '../common';

export const MAX_VIEW_BATCH_SIZE = 100;

/** Each is set with `PUT /posts/{id}/{type}` and cleared with `DELETE`. */
export const REACTION_TYPES = ['like', 'repost', 'bookmark'] as const;
export type ReactionType = (typeof REACTION_TYPES)[number];

/** The two ways to remove a post from one's own lists that can be undone. */
export const dismissalSchema = z.object({ type: z.enum(['hide', 'not_interested']) });
export type DismissalType = z.infer<typeof dismissalSchema>['type'];

export const viewBatchSchema = z.object({ postIds: z.array(idSchema).min(1).max(MAX_VIEW_BATCH_SIZE) });
