import type { PhotoAttachment } from '@saanjh/contracts/media/media';
import { getPostKind, postSchema, type NewPost } from '@saanjh/contracts/posts/posts';
import { t } from 'i18next';
import { showToast } from '../../store/toasts';
import { callApi } from '../api/apiClient';
import { prependCachedItem } from '../api/cacheUpdates';
import { createId } from '../ids';
import { uploadFile } from '../media/uploads';
import { enqueueItem } from '../outbox/outbox';
import type { OutboxKind } from '../outbox/outboxItem';
import { POST_KEYS, updatePost } from './postCache';
import { deleteDraftFiles, postDraftSchema, trimDraft, type DraftPhoto, type PostDraft } from './postDraft';

async function uploadPhotos(photos: DraftPhoto[]): Promise<PhotoAttachment[]> {
  const attachments: PhotoAttachment[] = [];
  for (const { source, altText } of photos) {
    attachments.push({ key: 'key' in source ? source.key : await uploadFile(source), altText });
  }
  return attachments;
}

export const POST_OUTBOX_KIND: OutboxKind<PostDraft> = {
  name: 'post',
  payloadSchema: postDraftSchema,
  async sendItem({ id, payload }) {
    const content = { ...payload, photos: await uploadPhotos(payload.photos) };
    const newPost: NewPost = { ...content, id, kind: getPostKind(content) };
    const post = await callApi({ method: 'post', url: '/posts', data: newPost }, postSchema);

    prependCachedItem(POST_KEYS.home, post);
    prependCachedItem(POST_KEYS.author(post.author.id, 'posts'), post);
    for (const hashtag of post.hashtags) prependCachedItem(POST_KEYS.hashtag(hashtag), post);
    const { quotedPost } = post;
    if (quotedPost)
      updatePost(quotedPost.id, (original) => ({ ...original, repostCount: quotedPost.repostCount }));
    showToast(t('posts.composer.published'));
  },
  releasePayload: async (payload) => deleteDraftFiles(payload.photos),
};

export function enqueuePost(draft: PostDraft): void {
  enqueueItem(POST_OUTBOX_KIND, {
    id: createId(),
    queueName: 'posts',
    payload: trimDraft(draft),
  });
}
