import { useDraft } from '../../hooks/useDraft';
import { createId } from '../../services/ids';
import { discardLocalFile } from '../../services/media/localFiles';
import { EMPTY_STATUS_DRAFT, statusDraftSchema, type StatusDraft } from '../../services/statuses/statusDraft';

export interface StatusDraftProps {
  draft: StatusDraft;
  updateDraft(changes: Partial<StatusDraft>): void;
}

export function useStatusDraft(): StatusDraftProps & { clearDraft(): void } {
  const [draft, setDraft] = useDraft('status', statusDraftSchema, EMPTY_STATUS_DRAFT);
  return {
    draft,
    updateDraft(changes) {
      if (changes.photo !== undefined) discardLocalFile(draft.photo);
      // Only an unchanged draft is a retry, so each change gets a new id.
      setDraft({ ...draft, ...changes, id: createId() });
    },
    clearDraft() {
      discardLocalFile(draft.photo);
      setDraft(EMPTY_STATUS_DRAFT);
    },
  };
}
