import { letterSchema, type Letter, type NewLetter } from '@saanjh/contracts/chat/letters';
import { callApi } from '../api/apiClient';
import { usePagedQuery, type PagedQuery } from '../api/pagedQuery';
import { saveDraft } from '../storage/drafts';
import { CHAT_KEYS } from './chatKeys';
import { refreshQueries } from './refreshQueries';

/** `subjectId` is the letter that is being edited, or the member to whom a new letter is addressed. */
export function getLetterDraftName(subjectId = 'new'): string {
  return `letter/${subjectId}`;
}

export function useScheduledLettersQuery(): PagedQuery<Letter> {
  return usePagedQuery({
    queryKey: CHAT_KEYS.letters,
    url: '/letters',
    itemSchema: letterSchema,
    staleTime: 0,
    meta: { isPersisted: true },
  });
}

export async function editLetter({ id, body, deliverAt }: NewLetter): Promise<void> {
  await callApi({ method: 'put', url: `/letters/${id}`, data: { body, deliverAt } });
  refreshQueries(CHAT_KEYS.letters);
}

export async function scheduleLetter(data: NewLetter): Promise<void> {
  const letter = await callApi({ method: 'post', url: '/letters', data }, letterSchema);
  refreshQueries(CHAT_KEYS.letters);
  // After a lost response the server returns the first attempt, which lacks the edits that were made since.
  if (letter.body !== data.body.trim() || letter.deliverAt !== data.deliverAt) await editLetter(data);
}

export async function cancelLetter(id: string): Promise<void> {
  await callApi({ method: 'delete', url: `/letters/${id}` });
  saveDraft(getLetterDraftName(id), undefined);
  refreshQueries(CHAT_KEYS.letters);
}
