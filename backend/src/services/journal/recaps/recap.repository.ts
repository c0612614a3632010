import type { RecapWeek, WeeklyRecap } from '@saanjh/contracts/journal/recaps';
import type { SelectQueryBuilder } from 'kysely';
import { matchAnyId } from '../../../db/idList';
import type { Tables } from '../../../db/schema';
import type { UserScope } from '../../../db/userScope';
import type { ChangeRange } from '../entries/entryList.repository';
import type { CoverScene } from './coverScene';

export interface RecapContent extends Pick<WeeklyRecap, 'title' | 'points' | 'closingQuestion'> {
  scene: CoverScene;
}

export interface StoredRecap {
  id: string;
  revision: number;
  content: RecapContent;
  coverKey: string | null;
  createdAt: Date;
}

function getRecordLabel(recapId: string): string {
  return `journal_recap:${recapId}`;
}

async function listStoredRecaps({ db, cipher }: UserScope, recapIds: string[]): Promise<StoredRecap[]> {
  if (recapIds.length === 0) return [];
  const rows = await db
    .selectFrom('journalRecaps')
    .selectAll()
    .where('id', '=', matchAnyId(recapIds))
    .execute();
  return rows.map(({ ciphertext, ...row }) => ({
    ...row,
    content: cipher.decryptJson<RecapContent>(getRecordLabel(row.id), ciphertext),
  }));
}

function createWeeklyRecap(
  { id, content, coverKey, createdAt }: StoredRecap,
  weekStart: string,
): WeeklyRecap {
  const { title, points, closingQuestion } = content;
  const text = points.map((point) => point.text).join(' ');
  return {
    id,
    weekStart,
    title,
    points,
    text,
    closingQuestion,
    coverKey,
    createdAt: createdAt.toISOString(),
  };
}

async function selectRecapWeeks(
  scope: UserScope,
  query: SelectQueryBuilder<Tables, 'journalRecapWeeks', object>,
): Promise<RecapWeek[]> {
  const weeks = await query
    .select(['id', 'weekStart', 'status'])
    .where('userId', '=', scope.userId)
    .execute();
  const storedRecaps = await listStoredRecaps(
    scope,
    weeks.map((week) => week.id),
  );
  const recapsById = new Map(storedRecaps.map((recap) => [recap.id, recap]));
  return weeks.map((week) => {
    const storedRecap = recapsById.get(week.id);
    return { ...week, recap: storedRecap ? createWeeklyRecap(storedRecap, week.weekStart) : null };
  });
}

export async function findStoredRecap(scope: UserScope, recapId: string): Promise<StoredRecap | undefined> {
  return (await listStoredRecaps(scope, [recapId]))[0];
}

export async function findRecap(scope: UserScope, recapId: string): Promise<WeeklyRecap | null> {
  const [week] = await selectRecapWeeks(
    scope,
    scope.db.selectFrom('journalRecapWeeks').where('id', '=', recapId),
  );
  return week?.recap ?? null;
}

/** Newest first, from the week before `beforeDate` when it is given. */
export async function listRecaps(
  scope: UserScope,
  beforeDate: string | undefined,
  limit: number,
): Promise<WeeklyRecap[]> {
  const query = scope.db
    .selectFrom('journalRecapWeeks')
    .where('status', '=', 'ready')
    .orderBy('weekStart', 'desc')
    .limit(limit);
  const weeks = await selectRecapWeeks(scope, beforeDate ? query.where('weekStart', '<', beforeDate) : query);
  return weeks.flatMap((week) => week.recap ?? []);
}

export function listChangedWeeks(scope: UserScope, { after, until }: ChangeRange): Promise<RecapWeek[]> {
  const query = scope.db
    .selectFrom('journalRecapWeeks')
    .where('changeNumber', '>', after)
    .where('changeNumber', '<=', until);
  return selectRecapWeeks(scope, query);
}

/** A rewritten recap keeps its cover. */
export async function upsertRecap(
  { db, userId, cipher }: UserScope,
  { id, revision, content, createdAt }: Omit<StoredRecap, 'coverKey'>,
): Promise<void> {
  const changes = { revision, createdAt, ciphertext: cipher.encryptJson(getRecordLabel(id), content) };
  await db
    .insertInto('journalRecaps')
    .values({ id, userId, ...changes })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(changes))
    .execute();
}

export async function setCoverKey({ db }: UserScope, recapId: string, coverKey: string): Promise<void> {
  await db.updateTable('journalRecaps').set({ coverKey }).where('id', '=', recapId).execute();
}

/** Deletes one recap or, without `recapId`, all of the member's. Returns their cover keys. */
export async function deleteRecaps({ db, userId }: UserScope, recapId?: string): Promise<string[]> {
  const query = db.deleteFrom('journalRecaps').where('userId', '=', userId).returning('coverKey');
  const rows = await (recapId ? query.where('id', '=', recapId) : query).execute();
  return rows.flatMap((row) => row.coverKey ?? []);
}
