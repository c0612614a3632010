import { dismissalSchema, REACTION_TYPES } from '@saanjh/contracts/posts/signals';
import { z } from 'zod';
import { getSession } from '../../store/session';
import { showErrorToast } from '../../store/toasts';
import { callApi } from '../api/apiClient';
import { queryClient } from '../api/queryClient';
import { getErrorCode, isTransientError } from '../api/requestError';
import { createId } from '../ids';
import { enqueueItem } from '../outbox/outbox';
import type { OutboxItem, OutboxKind } from '../outbox/outboxItem';
import { getOutboxItems } from '../outbox/outboxStorage';
import { POST_KEYS, setPostRemoved, updatePost } from './postCache';
import { applyReaction } from './postUpdates';

const postToggleSchema = z.object({
  postId: z.string(),
  type: z.enum([...REACTION_TYPES, ...dismissalSchema.shape.type.options]),
  isActive: z.boolean(),
});

/** A like, repost, bookmark, Hide or Not interested; `isActive` is false when it is undone. */
type PostToggle = z.infer<typeof postToggleSchema>;

function isDismissal(type: PostToggle['type']) {
  return type === 'hide' || type === 'not_interested';
}

function applyToggle({ postId, type, isActive }: PostToggle): void {
  if (isDismissal(type)) setPostRemoved(postId, isActive);
  else updatePost(postId, (post) => applyReaction(post, type, isActive));
}

async function sendToggle({ postId, type, isActive }: PostToggle): Promise<void> {
  const { userId } = getSession();
  const method = isActive ? 'put' : 'delete';
  if (isDismissal(type)) await callApi({ method, url: `/posts/${postId}/dismissal`, data: { type } });
  else await callApi({ method, url: `/posts/${postId}/${type}` });

  if (type === 'bookmark') void queryClient.invalidateQueries({ queryKey: POST_KEYS.bookmarks });
  if (type === 'repost')
    void queryClient.invalidateQueries({ queryKey: POST_KEYS.author(userId, 'reposts') });
}

function isLastInQueue({ queueName, sequenceNumber }: OutboxItem): boolean {
  return !getOutboxItems().some(
    (item) => item.queueName === queueName && item.sequenceNumber > sequenceNumber,
  );
}

export const POST_TOGGLE_OUTBOX_KIND: OutboxKind<PostToggle> = {
  name: 'postToggle',
  payloadSchema: postToggleSchema,
  async sendItem(item) {
    let { isActive } = item.payload;
    try {
      await sendToggle(item.payload);
    } catch (error) {
      if (isTransientError(error) || getErrorCode(error) === 'unauthorized') throw error;
      showErrorToast(error);
      if (getErrorCode(error) === 'post_unavailable') return setPostRemoved(item.payload.postId, true);
      // A toggle has no text to keep, so a refusal reverts it instead of waiting for Retry.
      isActive = !isActive;
    }
    // A list that was fetched while the toggle was queued holds the earlier value.
    if (isLastInQueue(item)) applyToggle({ ...item.payload, isActive });
  },
};

/** Shows `toggle` at once. Toggles of one post and type are sent in order, so the last tap wins. */
export function togglePost(toggle: PostToggle): void {
  applyToggle(toggle);
  const queueName = `postToggle/${toggle.postId}/${isDismissal(toggle.type) ? 'dismissal' : toggle.type}`;
  enqueueItem(POST_TOGGLE_OUTBOX_KIND, { id: createId(), queueName, payload: toggle });
}
