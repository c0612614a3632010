import { userSummarySchema } from '@saanjh/contracts/account/users';
import { getOriginalPost, type Post } from '@saanjh/contracts/posts/posts';
import { getFeedPage } from '../../feed/feed.service';
import { searchPeople, searchPosts } from '../../search/search.service';
import { getTokenBudget } from '../pipeline/contextBudget';
import type { AnswerMaterial } from '../pipeline/streamAnswer';
import type { Turn } from '../pipeline/turn';
import { writeQueries } from '../pipeline/writeQueries';
import { mergeResultPages } from './interleave';
import { splitIntoPassages } from './passages';
import { selectSources, type SourceDocument } from './selectSources';

const MAX_POST_COUNT = 6;
const MAX_PERSON_COUNT = 6;

function createPostDocument({ id, author, text }: Post): SourceDocument {
  return {
    source: { kind: 'post', title: author.displayName, url: `saanjh://posts/${id}`, postId: id },
    passages: splitIntoPassages(author.displayName, [{ heading: '', text }]),
    images: [],
    isRequested: true,
  };
}

/** Posts that match the topic, or the top of the member's feed when the question has no topic. */
export async function retrieveFeedSources(turn: Turn): Promise<AnswerMaterial> {
  const { context, account } = turn;
  turn.sendEvent({ event: 'status', data: { stage: 'searching' } });
  const { queries } = await writeQueries(turn, 'feed');
  const pages = await Promise.all(
    queries.length > 0
      ? queries.map((query) => searchPosts(context, account.id, { query, limit: MAX_POST_COUNT }))
      : [getFeedPage(context, account.id, 'home', { limit: MAX_POST_COUNT })],
  );
  const originalPages = pages.map(({ items }) => ({
    items: items.map(getOriginalPost).filter(({ text }) => text),
  }));
  const documents = mergeResultPages(originalPages).slice(0, MAX_POST_COUNT).map(createPostDocument);
  const sources = await selectSources(documents, queries, getTokenBudget(context, 'sources'));
  return sources.length > 0 ? { sources } : { notice: 'nothing_found' };
}

export async function findPeople(turn: Turn): Promise<AnswerMaterial> {
  const { context, account } = turn;
  turn.sendEvent({ event: 'status', data: { stage: 'searching' } });
  const { queries } = await writeQueries(turn, 'people');
  const pages = await Promise.all(
    queries.map((query) => searchPeople(context, account.id, { query, limit: MAX_PERSON_COUNT })),
  );
  const people = mergeResultPages(pages)
    .slice(0, MAX_PERSON_COUNT)
    .map((person) => userSummarySchema.parse(person));
  return people.length > 0 ? { people } : { notice: 'nothing_found' };
}
