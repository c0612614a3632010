import type { Account } from '@saanjh/contracts/account/users';
import type { LanguageCode } from '@saanjh/contracts/languages';
import type { VibeStreamEvent } from '@saanjh/contracts/vibe/stream';
import type { VibeMode } from '@saanjh/contracts/vibe/threads';
import dayjs from 'dayjs';
import type { Context } from '../../../context';
import { getLocalTime } from '../../../localTime';
import type { StoredAction } from '../actions/storedAction';
import type { StoredExchange } from './history';

export type SendEvent = (event: VibeStreamEvent) => void;

/** One question while it is being answered. Every step of the pipeline takes it first. */
export interface Turn {
  context: Context;
  account: Account;
  threadId: string;
  questionId: string;
  answerId: string;
  /** The member's message, shortened when it exceeds its share of the model's context. */
  text: string;
  hasCrisisWording: boolean;
  pastedUrls: string[];
  mode: VibeMode;
  isSpoken: boolean;
  /** Null replies in the language and script of `text`. */
  chosenLanguage: LanguageCode | null;
  /** Oldest first. */
  history: StoredExchange[];
  openDraft: StoredAction | undefined;
  /** Aborts when the member stops the answer or it is deleted. */
  signal: AbortSignal;
  sendEvent: SendEvent;
}

/** The member's local time as the prompts show it: `2027-01-08 20:46 Friday`. */
export function formatLocalTime({ context, account }: Turn): string {
  const { localDate, time } = getLocalTime(context.clock.getCurrentTime(), account.timeZone);
  return `${localDate} ${time} ${dayjs(localDate).format('dddd')}`;
}
