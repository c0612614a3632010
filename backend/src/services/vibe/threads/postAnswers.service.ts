import type { Context } from '../../../context';
import { getReadablePostIds } from '../../posts/postReading.service';
import type { StoredMessage } from './message.repository';

function listPostIds({ message }: StoredMessage): string[] {
  if (message.role === 'user') return [];
  const { sources, repeatedPostIds = [] } = message;
  return [...sources.flatMap((source) => (source.kind === 'post' ? source.postId : [])), ...repeatedPostIds];
}

/**
 * Empties each answer that was written from, or repeats, a post which `userId` can no longer read. It drops all text, because
 * the model can repeat a post in a sentence that has no marker. Nothing is stored, so unblocking restores the answer.
 */
export async function withholdAnswersOfUnreadablePosts(
  context: Context,
  userId: string,
  storedMessages: StoredMessage[],
): Promise<StoredMessage[]> {
  const readableIds = await getReadablePostIds(context, userId, storedMessages.flatMap(listPostIds));
  return storedMessages.map((stored) => {
    const { message } = stored;
    if (message.role === 'user' || listPostIds(stored).every((id) => readableIds.has(id))) return stored;
    return {
      ...stored,
      message: {
        ...message,
        content: '',
        sources: [],
        images: [],
        citations: [],
        state: 'failed',
        errorCode: 'post_unavailable',
      },
    };
  });
}
