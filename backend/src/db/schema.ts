import type { Kysely } from 'kysely';
import type { AccountTables } from './tables/account';
import type { ChatTables } from './tables/chat';
import type { JournalTables } from './tables/journal';
import type { PostTables } from './tables/posts';
import type { SocialTables } from './tables/social';
import type { StudioTables } from './tables/studio';
import type { VibeTables } from './tables/vibe';

/** Names are camelCase here and snake_case in SQL; Kysely's CamelCasePlugin converts them. */
export type Tables = AccountTables &
  ChatTables &
  JournalTables &
  PostTables &
  SocialTables &
  StudioTables &
  VibeTables;

/** The connection pool or a transaction. */
export type Database = Kysely<Tables>;
