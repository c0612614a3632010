import { idSchema, timestampSchema, type Page, type PageQuery } from '@saanjh/contracts/common';
import { sql, type SelectQueryBuilder, type SqlBool, type StringReference } from 'kysely';
import { z } from 'zod';
import { ValidationError } from '../errors';

export function encodeCursor(position: unknown): string {
  return Buffer.from(JSON.stringify(position)).toString('base64url');
}

export function decodeCursor<Position>(cursor: string, schema: z.ZodType<Position>): Position {
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new ValidationError('invalid_request', 'cursor must be a nextCursor value from the same list');
  }
}

/** Builds a page from `rows`, which were selected with a limit of `limit + 1`. */
export function createPage<Row>(rows: Row[], limit: number, getPosition: (row: Row) => unknown): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  const hasNextPage = rows.length > limit && lastItem !== undefined;
  return { items, nextCursor: hasNextPage ? encodeCursor(getPosition(lastItem)) : null };
}

export const timePositionSchema = z.tuple([timestampSchema, idSchema]);

/** Pages `query` newest first. `timeColumn` must hold whole milliseconds, as every value from `Clock` does. */
export async function selectNewestFirst<Schema, TableName extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, TableName, Row>,
  columns: { timeColumn: StringReference<Schema, TableName>; idColumn: StringReference<Schema, TableName> },
  { cursor, limit }: PageQuery,
): Promise<Page<Row>> {
  const time = sql.ref<Date>(columns.timeColumn);
  const id = sql.ref<string>(columns.idColumn);
  const position = cursor === undefined ? undefined : decodeCursor(cursor, timePositionSchema);
  const remainingRows = position
    ? query.where(sql<SqlBool>`(${time}, ${id}) < (${position[0]}, ${position[1]})`)
    : query;
  const rows = await remainingRows
    .select([time.as('cursorTime'), id.as('cursorId')])
    .orderBy(time, 'desc')
    .orderBy(id, 'desc')
    .limit(limit + 1)
    .execute();
  const positionedRows = rows as (Row & { cursorTime: Date; cursorId: string })[];
  return createPage(positionedRows, limit, (row) => [row.cursorTime, row.cursorId]);
}
