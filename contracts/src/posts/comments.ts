import { z } from 'zod';
import { userSummarySchema } from '../account/users';
import { idSchema, timestampSchema } from '../common';
import { createTextSchema } from '../text';

export const MAX_COMMENT_LENGTH = 1000;

const commentTextSchema = createTextSchema(MAX_COMMENT_LENGTH).min(1);

export const newCommentSchema = z.object({ id: idSchema, text: commentTextSchema });
export type NewComment = z.infer<typeof newCommentSchema>;

export const commentSchema = z.object({
  id: idSchema,
  postId: idSchema,
  author: userSummarySchema,
  text: z.string(),
  /** Only its author receives a comment that is `hidden_by_mod`. */
  state: z.enum(['published', 'hidden_by_mod']),
  createdAt: timestampSchema,
});
export type Comment = z.infer<typeof commentSchema>;
