import { useDraft } from '../../hooks/useDraft';
import { createId } from '../../services/ids';
import { discardLocalFile } from '../../services/media/localFiles';
import { EMPTY_STATUS_DRAFT, statusDraftSchema, type StatusDraft } from '../../services/statuses/statusDraft';
import { readDraft, saveDraft } from '../../services/storage/drafts';

const DRAFT_NAME = 'status';

function readStatusDraft(): StatusDraft {
  return readDraft(DRAFT_NAME, statusDraftSchema) ?? EMPTY_STATUS_DRAFT;
}

export function useStatusDraft(): StatusDraft {
  const [draft] = useDraft(DRAFT_NAME, statusDraftSchema, EMPTY_STATUS_DRAFT);
  return draft;
}

export function updateStatusDraft(changes: Partial<StatusDraft>): void {
  const draft = readStatusDraft();
  if (changes.photo !== undefined) discardLocalFile(draft.photo);
  // Only an unchanged draft is a retry, so each change gets a new id.
  saveDraft(DRAFT_NAME, { ...draft, ...changes, id: createId() });
}

export function clearStatusDraft(): void {
  discardLocalFile(readStatusDraft().photo);
  saveDraft(DRAFT_NAME, undefined);
}
