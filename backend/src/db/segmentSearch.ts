import { idSchema, timestampSchema, type Page, type PageQuery } from '@saanjh/contracts/common';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { z } from 'zod';
import { createPage, decodeCursor } from './pagination';
import type { Database } from './schema';
import { matchesAllOperands } from './textSearch';

// A GIN index returns every match, in no order. So each term is indexed as "<segment> <term>", where a segment is
// a run of consecutive rows, and a search reads one segment at a time, from the newest, until its page is full.

/** About how many entries of the search index can be read in the time of one table row. */
const INDEX_ENTRIES_PER_ROW = 40;

const positionSchema = z.tuple([z.int32(), timestampSchema, idSchema]);

export interface SegmentSearch {
  tableName: 'posts' | 'communities';
  operands: string[];
  /** A further condition on the row of `tableName`. It is evaluated only until the page is full. */
  condition: RawBuilder<SqlBool>;
}

function selectNewestSegment(tableName: string): RawBuilder<number> {
  return sql`(select max(search_segment) from ${sql.table(tableName)})`;
}

/** Turns the operand `'rain':*` into `'%1$s rain':*`. Terms hold no percent sign. */
function createQueryFormat(operands: string[]): string {
  return operands.map((operand) => `'%1$s ${operand.slice(1)}`).join(' & ');
}

function matchesInSegment(segment: RawBuilder<number>, queryFormat: RawBuilder<string>): RawBuilder<SqlBool> {
  return sql`get_segment_terms(search_segment, search_vector) @@ format(${queryFormat}, ${segment})::tsquery`;
}

/** Leaves out each operand so common that its index entries cost more than the rows of the rarest operand. */
async function findSelectiveOperands(
  db: Database,
  { tableName, operands }: SegmentSearch,
): Promise<string[]> {
  if (operands.length === 1) return operands;
  const queryFormats = operands.map((operand) => createQueryFormat([operand]));
  const lastFullSegment = sql<number>`${selectNewestSegment(tableName)} - 1`;
  const { rows } = await sql<{ operand: string; matchCount: number }>`
    select operand, (
      select count(*) from ${sql.table(tableName)} where ${matchesInSegment(lastFullSegment, sql`query_format`)}
    ) as match_count
    from unnest(${operands}::text[], ${queryFormats}::text[]) as operands (operand, query_format)
  `.execute(db);
  const lowestMatchCount = Math.max(Math.min(...rows.map((row) => row.matchCount)), 1);
  return rows
    .filter((row) => row.matchCount <= lowestMatchCount * INDEX_ENTRIES_PER_ROW)
    .map((row) => row.operand);
}

/** The ids of the rows that match every operand, newest first. */
export async function searchSegments(
  db: Database,
  search: SegmentSearch,
  { cursor, limit }: PageQuery,
): Promise<Page<{ id: string }>> {
  const { tableName, operands, condition } = search;
  const table = sql.table(tableName);
  const position = cursor ? decodeCursor(cursor, positionSchema) : undefined;
  const isAfterCursor = position
    ? sql`(search_segment, created_at, id) < (${sql.join(position)})`
    : sql`true`;
  const queryFormat = createQueryFormat(await findSelectiveOperands(db, search));

  // A lateral join keeps the order of its two sides. An outer `order by` would read every segment first.
  const { rows } = await sql<{ segment: number; createdAt: Date; id: string }>`
    select segment, created_at, id
    from generate_series(least(${selectNewestSegment(tableName)}, ${position?.[0] ?? null}), 0, -1) as segment, lateral (
      select created_at, id from ${table}
      where ${matchesInSegment(sql`segment`, sql.val(queryFormat))} and ${matchesAllOperands(operands)} and ${isAfterCursor}
      order by search_segment desc, created_at desc, id desc offset 0
    ) matches
    where (select ${condition} from ${table} where id = matches.id)
    limit ${sql.lit(limit + 1)}
  `.execute(db);
  return createPage(rows, limit, (row) => [row.segment, row.createdAt, row.id]);
}
