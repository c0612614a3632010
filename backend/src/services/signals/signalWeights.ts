import type { SignalType } from '../../db/tables/posts';

export const SIGNAL_WEIGHTS: Record<SignalType, number> = {
  view: 0.1,
  like: 1,
  comment: 2,
  repost: 3,
  hide: 0,
  not_interested: 0,
  report: 0,
};

/** Following an author, or being the author, counts as one more signal. */
export const FOLLOW_WEIGHT = 1;
