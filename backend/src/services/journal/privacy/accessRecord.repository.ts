import type { Page, PageQuery } from '@saanjh/contracts/common';
import type { AccessPurpose, AccessRecord } from '@saanjh/contracts/journal/privacy';
import { selectNewestFirst } from '../../../db/pagination';
import type { UserScope } from '../../../db/userScope';

export async function insertAccessRecord(
  { db, userId }: UserScope,
  record: { purpose: AccessPurpose; localDates: string[]; createdAt: Date },
): Promise<void> {
  await db
    .insertInto('journalAccessRecords')
    .values({ ...record, userId })
    .execute();
}

export async function listAccessRecords(
  { db, userId }: UserScope,
  pageQuery: PageQuery,
): Promise<Page<AccessRecord>> {
  const query = db.selectFrom('journalAccessRecords').selectAll().where('userId', '=', userId);
  const page = await selectNewestFirst(query, { timeColumn: 'createdAt', idColumn: 'id' }, pageQuery);
  const items = page.items.map(({ id, purpose, localDates, createdAt }) => ({
    id,
    purpose,
    localDates,
    createdAt: createdAt.toISOString(),
  }));
  return { ...page, items };
}
