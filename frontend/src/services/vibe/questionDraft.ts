import { t } from 'i18next';
import { z } from 'zod';
import { readDraft, saveDraft } from '../storage/drafts';

export const QUESTION_DRAFT_NAME = 'vibe/question';

export const STARTER_NAMES = ['lookUp', 'post', 'letter'] as const;
export type StarterName = (typeof STARTER_NAMES)[number];

function getDraftText(): string {
  return readDraft(QUESTION_DRAFT_NAME, z.string()) ?? '';
}

/** Puts opening words such as "Post that" before what the member typed, in place of any other starter's. */
export function insertStarter(starterName: StarterName): void {
  const draftText = getDraftText();
  const previousStarter = STARTER_NAMES.map((name) => t(`vibe.starters.${name}.text`)).find((text) =>
    draftText.startsWith(text),
  );
  saveDraft(
    QUESTION_DRAFT_NAME,
    t(`vibe.starters.${starterName}.text`) + draftText.slice(previousStarter?.length),
  );
}

export function prependToQuestionDraft(text: string): void {
  saveDraft(QUESTION_DRAFT_NAME, [text, getDraftText()].filter(Boolean).join('\n'));
}
