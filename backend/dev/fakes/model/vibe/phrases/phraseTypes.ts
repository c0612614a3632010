import type { AnswerNotice } from '@saanjh/contracts/vibe/messages';

/** The connecting phrases that the fake model knows in every language. They hold no facts. */
export interface BasicPhrases {
  greeting: string;
  welcome: string;
  listening: string;
  found: string;
  nextSteps: string;
  nextStep: string;
  draftReady: string;
  crisis: string;
  nothing_found: string;
  search_unavailable: string;
}

export type Phrases = BasicPhrases & Record<AnswerNotice, string>;
