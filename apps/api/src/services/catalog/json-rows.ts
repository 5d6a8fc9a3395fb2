import { sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { onlyRow } from '../../db/rows';

/** The SQL that gives each field of a row. */
export type Selection<Row> = Record<keyof Row & string, string | SQL>;

export const columnOf = (field: string): string => field.replace(/[A-Z]/g, '_$&').toLowerCase();

/** For fields that are plain columns. */
export const selectionOf = <Field extends string>(fields: Field[]): Record<Field, string> =>
  Object.fromEntries(fields.map((field) => [field, columnOf(field)])) as Record<Field, string>;

const selectList = (selection: Record<string, string | SQL>): SQL =>
  sql.join(
    Object.entries(selection).map(([field, value]) =>
      typeof value === 'string'
        ? sql.raw(`${value} AS "${field}"`)
        : sql`${value} AS ${sql.identifier(field)}`,
    ),
    sql.raw(', '),
  );

/**
 * The rows of `SELECT selection FROM source`, read as one JSON array for each field. From a few
 * dozen rows up, that is several times faster than rows, or than an object for each.
 */
export async function rowsAsJson<Row>(
  db: Database,
  selection: Selection<Row>,
  source: SQL,
): Promise<Row[]> {
  const fields = Object.keys(selection);
  const arrays = sql.raw(fields.map((field) => `array_agg("${field}")`).join(', '));
  const { columns } = onlyRow(
    await db.rows<{ columns: (unknown[] | null)[] }>(sql`
      SELECT json_build_array(${arrays}) AS columns
      FROM (SELECT ${selectList(selection)} FROM ${source}) found`),
  );
  return (columns[0] ?? []).map((_, at) => {
    const row: Record<string, unknown> = {};
    fields.forEach((field, column) => (row[field] = columns[column]?.[at]));
    return row as Row;
  });
}
