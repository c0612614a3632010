import { z } from 'zod';
import { useDraft } from '../../hooks/useDraft';
import { saveDraft } from '../../services/storage/drafts';

const DRAFT_NAME = 'story';

/** What the member typed in Story studio. `newCharacter` is the name that is still in the input. */
export const storyDraftSchema = z.object({
  theme: z.string(),
  characters: z.array(z.string()),
  newCharacter: z.string(),
});
export type StoryDraft = z.infer<typeof storyDraftSchema>;

const EMPTY_DRAFT: StoryDraft = { theme: '', characters: [], newCharacter: '' };

function isEmptyDraft({ theme, characters, newCharacter }: StoryDraft): boolean {
  return theme === '' && characters.length === 0 && newCharacter === '';
}

/** Includes the name that is still in the input. */
export function listCharacters({ characters, newCharacter }: StoryDraft): string[] {
  return [...new Set([...characters, newCharacter.trim()])].filter(Boolean);
}

export function useStoryDraft(): [StoryDraft, (changes: Partial<StoryDraft>) => void] {
  const [draft, setDraft] = useDraft(DRAFT_NAME, storyDraftSchema, EMPTY_DRAFT);
  function updateDraft(changes: Partial<StoryDraft>): void {
    const newDraft = { ...draft, ...changes };
    setDraft(isEmptyDraft(newDraft) ? EMPTY_DRAFT : newDraft);
  }
  return [draft, updateDraft];
}

export function deleteStoryDraft(): void {
  saveDraft(DRAFT_NAME, undefined);
}
