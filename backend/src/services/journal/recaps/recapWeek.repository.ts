import type { RecapStatus } from '@saanjh/contracts/journal/recaps';
import { sql, type Selectable } from 'kysely';
import type { Database, Tables } from '../../../db/schema';
import type { UserScope } from '../../../db/userScope';
import type { JournalWriteScope } from '../journalScope';

export type RecapWeekRow = Selectable<Tables['journalRecapWeeks']>;

/** Invalidates a running attempt, and restores the full number of retries. */
const NEXT_REVISION = {
  revision: sql<number>`journal_recap_weeks.revision + 1`,
  attemptCount: 0,
  retryAt: null,
};

/** Makes the week due on `dueDate` at the latest. A week without a row gets one only when `canCreate` is true. */
export async function scheduleWeek(
  { db, userId }: UserScope,
  { weekStart, dueDate, canCreate }: { weekStart: string; dueDate: string; canCreate: boolean },
): Promise<void> {
  const changes = { ...NEXT_REVISION, dueDate: sql<string>`least(journal_recap_weeks.due_date, ${dueDate})` };
  if (canCreate) {
    await db
      .insertInto('journalRecapWeeks')
      .values({ userId, weekStart, dueDate })
      .onConflict((conflict) => conflict.columns(['userId', 'weekStart']).doUpdateSet(changes))
      .execute();
  } else {
    await db
      .updateTable('journalRecapWeeks')
      .set(changes)
      .where('userId', '=', userId)
      .where('weekStart', '=', weekStart)
      .execute();
  }
}

export function findWeek(
  { db, userId }: UserScope,
  filter: { id: string } | { weekStart: string },
): Promise<RecapWeekRow | undefined> {
  return db
    .selectFrom('journalRecapWeeks')
    .selectAll()
    .where((builder) => builder.and({ ...filter, userId }))
    .executeTakeFirst();
}

export async function updateWeek(
  { db, journal }: JournalWriteScope,
  weekId: string,
  changes: { status: RecapStatus; dueDate?: null; isAnnounced?: true },
): Promise<void> {
  await db
    .updateTable('journalRecapWeeks')
    .set({ ...changes, changeNumber: journal.changeNumber })
    .where('id', '=', weekId)
    .execute();
}

export async function restartWeek(
  { db, journal }: JournalWriteScope,
  weekId: string,
  changes: Pick<RecapWeekRow, 'status' | 'dueDate'>,
): Promise<void> {
  await db
    .updateTable('journalRecapWeeks')
    .set({ ...changes, ...NEXT_REVISION, changeNumber: journal.changeNumber })
    .where('id', '=', weekId)
    .execute();
}

/** The time zones of the members who have a week due on or before `dueDate`. */
export async function listDueTimeZones(db: Database, dueDate: string): Promise<string[]> {
  const rows = await db
    .selectFrom('journalRecapWeeks')
    .innerJoin('users', 'users.id', 'journalRecapWeeks.userId')
    .select('users.timeZone')
    .distinct()
    .where('dueDate', '<=', dueDate)
    .execute();
  return rows.map((row) => row.timeZone);
}

export interface WeekClaim {
  timeZone: string;
  latestDueDate: string;
  now: Date;
  retryAt: Date;
  /** Limits the claim to one week. */
  weekId?: string;
}

/** Claims one due week. Other workers skip it until `retryAt`, which is also its retry time after a crash. */
export function claimDueWeek(db: Database, claim: WeekClaim): Promise<RecapWeekRow | undefined> {
  const dueWeeks = db
    .selectFrom('journalRecapWeeks as weeks')
    .innerJoin('users', 'users.id', 'weeks.userId')
    .select('weeks.id')
    .where('users.timeZone', '=', claim.timeZone)
    .where('dueDate', '<=', claim.latestDueDate)
    .where((builder) => builder('retryAt', 'is', null).or('retryAt', '<=', claim.now))
    .orderBy('dueDate')
    .limit(1)
    .forUpdate('weeks')
    .skipLocked();
  return db
    .updateTable('journalRecapWeeks')
    .set({ retryAt: claim.retryAt, attemptCount: sql`attempt_count + 1` })
    .where('id', '=', claim.weekId ? dueWeeks.where('weeks.id', '=', claim.weekId) : dueWeeks)
    .returningAll()
    .executeTakeFirst();
}
