import { sql, type RawBuilder, type SqlBool } from 'kysely';

/** An SQL condition: one of `columns` contains `text`, ignoring case. Empty `text` matches every row. It uses no index. */
export function containsText(columns: string[], text: string): RawBuilder<SqlBool> {
  if (text === '') return sql<SqlBool>`true`;
  const conditions = columns.map((column) => sql`strpos(lower(${sql.ref(column)}), lower(${text})) > 0`);
  return sql<SqlBool>`(${sql.join(conditions, sql` or `)})`;
}
