import type { UserSummary } from '@saanjh/contracts/account/users';
import { searchPeople } from '../../search/search.service';
import type { Turn } from '../pipeline/turn';
import type { RecipientName } from '../prompts/classifyTurn.prompt';
import { mergeResultPages } from '../sources/interleave';
import { normalizeWords } from '../sources/passages';
import { createRecipient, removeDuplicateRecipients, type StoredRecipient } from './storedAction';

const MAX_CANDIDATE_COUNT = 8;
// No personal name has these characters, so such a name can only be a handle.
const HANDLE_CHARACTER = /[@_\d]/;

function containsWholeName({ displayName, handle }: UserSummary, spellings: string[]): boolean {
  return spellings.some((spelling) =>
    normalizeWords(`${displayName} ${handle}`).includes(normalizeWords(spelling)),
  );
}

/** A name is resolved only by an exact handle, or by being a whole word in the name of its one match. */
async function resolveName(
  { context, account }: Turn,
  { name, latinName, isSelf }: RecipientName,
): Promise<StoredRecipient> {
  if (isSelf) return createRecipient(name, account.id);

  const spellings = [...new Set([name.trim(), latinName.trim()])].filter(Boolean);
  const pages = await Promise.all(
    spellings.map((query) => searchPeople(context, account.id, { query, limit: MAX_CANDIDATE_COUNT })),
  );
  const matches = mergeResultPages(pages).filter(({ id }) => id !== account.id);

  const handleOwner = matches.find(({ handle }) => handle === name.replace(/^@/, '').toLowerCase());
  if (handleOwner && HANDLE_CHARACTER.test(name)) return createRecipient(name, handleOwner.id);

  const [firstMatch] = matches;
  if (firstMatch && matches.length === 1 && containsWholeName(firstMatch, spellings))
    return createRecipient(name, firstMatch.id);
  return createRecipient(
    name,
    null,
    matches.slice(0, MAX_CANDIDATE_COUNT).map(({ id }) => id),
  );
}

/** A name that matches no one has neither `userId` nor `candidateIds`. Blocked accounts never match. */
export async function resolveRecipients(turn: Turn, names: RecipientName[]): Promise<StoredRecipient[]> {
  return removeDuplicateRecipients(await Promise.all(names.map((name) => resolveName(turn, name))));
}
