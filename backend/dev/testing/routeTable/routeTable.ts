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
