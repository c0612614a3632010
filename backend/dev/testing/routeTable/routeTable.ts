import { ACCOUNT_ROWS } from './accountRows';
import { CHAT_ROWS } from './chatRows';
import { COMMUNITY_ROWS } from './communityRows';
import { FILE_ROWS } from './fileRows';
import { JOURNAL_ROWS } from './journalRows';
import { POST_ROWS } from './postRows';
import type { RouteRow } from './routeRow';
import { SOCIAL_ROWS } from './socialRows';
import { VIBE_ROWS } from './vibeRows';

/** One row for each route of the API. `everyRoute.test.ts` and `routes.bench.ts` both run it. */
export const ROUTE_TABLE: RouteRow[] = [
  ...ACCOUNT_ROWS,
  ...JOURNAL_ROWS,
  ...POST_ROWS,
  ...SOCIAL_ROWS,
  ...CHAT_ROWS,
  ...COMMUNITY_ROWS,
  ...VIBE_ROWS,
  ...FILE_ROWS,
];

/** Settings under which one member can send the whole table many times. */
export const UNLIMITED_RATES = {
  REQUESTS_PER_MINUTE: '1000000',
  ANONYMOUS_REQUESTS_PER_MINUTE: '1000000',
  AI_TEXT_REQUESTS_PER_HOUR: '1000000',
  AI_IMAGE_REQUESTS_PER_HOUR: '1000000',
};
