import type { Page } from '@saanjh/contracts/common';
import type { StaffReportQuery } from '@saanjh/contracts/social/reports';
import { sql, type Insertable, type Selectable } from 'kysely';
import { selectNewestFirst } from '../../db/pagination';
import type { Database, Tables } from '../../db/schema';

export type ReportRow = Selectable<Tables['reports']>;

export function findReport(db: Database, id: string): Promise<ReportRow | undefined> {
  return db.selectFrom('reports').selectAll().where('id', '=', id).executeTakeFirst();
}

/** Updates the reason and note when the reporter already has an open report on the same content. */
export function upsertReport(db: Database, report: Insertable<Tables['reports']>): Promise<ReportRow> {
  return db
    .insertInto('reports')
    .values(report)
    .onConflict((conflict) =>
      conflict
        .columns(['targetId', 'targetType', 'reporterId'])
        .where('status', '=', sql.lit('open'))
        .doUpdateSet({ reason: report.reason, note: report.note }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function listReports(
  db: Database,
  { status, ...pageQuery }: StaffReportQuery,
): Promise<Page<ReportRow>> {
  const query = db.selectFrom('reports').selectAll().where('status', '=', status);
  return selectNewestFirst(query, { timeColumn: 'createdAt', idColumn: 'id' }, pageQuery);
}

/** Resolves every open report on the content of `report`, and returns them. */
export function resolveOpenReports(
  db: Database,
  { targetType, targetId }: ReportRow,
  resolution: Pick<ReportRow, 'status' | 'moderatorId' | 'resolvedAt'>,
): Promise<ReportRow[]> {
  return db
    .updateTable('reports')
    .set(resolution)
    .where((builder) => builder.and({ targetType, targetId, status: 'open' }))
    .returningAll()
    .execute();
}
