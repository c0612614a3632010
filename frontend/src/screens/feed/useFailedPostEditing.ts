import { confirmDraftReplacement } from '../../components/posts/confirmDraftReplacement';
import { useDraft } from '../../hooks/useDraft';
import { pushScreen } from '../../navigation/pushScreen';
import { moveItemToDraft } from '../../services/outbox/outbox';
import type { OutboxItem } from '../../services/outbox/outboxItem';
import {
  deleteDraftFiles,
  EMPTY_POST_DRAFT,
  getPostDraftName,
  hasDraftContent,
  postDraftSchema,
  type PostDraft,
} from '../../services/posts/postDraft';

/** Returns a function that reopens a failed post in the composer, without its quote if the original is unavailable. */
export function useFailedPostEditing(item: OutboxItem<PostDraft>): () => Promise<void> {
  const quotedPostId = item.errorCode === 'post_unavailable' ? null : item.payload.quotedPostId;
  const draftName = getPostDraftName(quotedPostId);
  const [savedDraft] = useDraft(draftName, postDraftSchema, EMPTY_POST_DRAFT);

  return async function editFailedPost() {
    if (hasDraftContent(savedDraft) && !(await confirmDraftReplacement())) return;
    deleteDraftFiles(savedDraft.photos);
    moveItemToDraft(item, draftName, { ...item.payload, quotedPostId });
    pushScreen('Composer', quotedPostId ? { quotedPostId } : undefined);
  };
}
