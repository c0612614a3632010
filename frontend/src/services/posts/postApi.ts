import { postSchema } from '@saanjh/contracts/posts/posts';
import { callApi } from '../api/apiClient';
import { reportUnexpectedError } from '../errorReports';
import { setPostRemoved, updatePost } from './postCache';

export async function deletePost(postId: string): Promise<void> {
  await callApi({ method: 'delete', url: `/posts/${postId}` });
  setPostRemoved(postId, true);
}

export async function castVote(postId: string, optionIndex: number): Promise<void> {
  const { poll } = await callApi(
    { method: 'put', url: `/posts/${postId}/vote`, data: { optionIndex } },
    postSchema,
  );
  updatePost(postId, (post) => ({ ...post, poll }));
}

/** Fetches the comment count and the poll of a post in the background, and shows them in every list. */
export function refreshPostTotals(postId: string): void {
  callApi({ url: `/posts/${postId}` }, postSchema)
    .then(({ commentCount, poll }) => updatePost(postId, (post) => ({ ...post, commentCount, poll })))
    .catch(reportUnexpectedError);
}
