import { commentSchema, type Comment } from '@saanjh/contracts/posts/comments';
import { z } from 'zod';
import { callApi } from '../api/apiClient';
import { prependCachedItem, updateCachedItems } from '../api/cacheUpdates';
import { usePagedQuery, type PagedQuery } from '../api/pagedQuery';
import { queryClient } from '../api/queryClient';
import { createId } from '../ids';
import { enqueueItem, useOutboxItems } from '../outbox/outbox';
import type { OutboxItem, OutboxKind } from '../outbox/outboxItem';
import { refreshPostTotals } from './postApi';
import { POST_KEYS } from './postCache';

const commentPayloadSchema = z.object({ postId: z.string(), text: z.string() });
type CommentPayload = z.infer<typeof commentPayloadSchema>;
export type PendingComment = OutboxItem<CommentPayload>;

function getQueueName(postId: string): string {
  return `comments/${postId}`;
}

export const COMMENT_OUTBOX_KIND: OutboxKind<CommentPayload> = {
  name: 'comment',
  payloadSchema: commentPayloadSchema,
  async sendItem({ id, payload: { postId, text } }) {
    const comment = await callApi(
      { method: 'post', url: `/posts/${postId}/comments`, data: { id, text } },
      commentSchema,
    );
    prependCachedItem(POST_KEYS.comments(postId), comment);
    refreshPostTotals(postId);
  },
};

export function enqueueComment(postId: string, text: string): void {
  enqueueItem(COMMENT_OUTBOX_KIND, {
    id: createId(),
    queueName: getQueueName(postId),
    payload: { postId, text },
  });
}

export function removeCachedComment({ id, postId }: Comment): void {
  updateCachedItems<Comment>(POST_KEYS.comments(postId), (comments) =>
    comments.filter((comment) => comment.id !== id),
  );
}

export function refreshComments(postId: string): void {
  void queryClient.invalidateQueries({ queryKey: POST_KEYS.comments(postId) });
}

export async function deleteComment(comment: Comment): Promise<void> {
  await callApi({ method: 'delete', url: `/comments/${comment.id}` });
  removeCachedComment(comment);
  refreshPostTotals(comment.postId);
}

export function useCommentsQuery(postId: string): PagedQuery<Comment> {
  return usePagedQuery({
    queryKey: POST_KEYS.comments(postId),
    url: `/posts/${postId}/comments`,
    itemSchema: commentSchema,
    staleTime: 0,
  });
}

/** The refused comments on every post. */
export function useFailedComments(): PendingComment[] {
  return useOutboxItems(COMMENT_OUTBOX_KIND).filter((item) => item.errorCode !== null);
}

export function usePendingComments(postId: string): PendingComment[] {
  return useOutboxItems(COMMENT_OUTBOX_KIND, getQueueName(postId));
}
