import {sql, type RawBuilder} from 'kysely';

export type Condition = RawBuilder<boolean>;

const columnNames = new Map<string, string>();

function getColumnName(field: string): string {
  let column = columnNames.get(field);
  if (!column) {
    column = field.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
    columnNames.set(field, column);
  }
  return column;
}

/** `in`, as one parameter however long the list. */
export const isAnyOf = (column: string, values: readonly unknown[]): Condition =>
  sql`${sql.ref(column)} = any(${values})`;

export const fromNow = (interval: string) => sql<string>`now() + ${interval}::interval`;

export const ago = (interval: string) => sql<string>`now() - ${interval}::interval`;

export const NOW = sql<string>`now()`;

/** For the names of our own fields, never a client's. */
export const columnList = (fields: string[], prefix = '') =>
  sql.raw(fields.map(field => `${prefix}"${getColumnName(field)}"`).join(', '));

/** JSON keyed by column name. All of `rows` must have the same fields. */
export function serializeRows(rows: readonly object[]): string {
  const fields = Object.keys(rows[0] ?? {});
  const byColumn = rows.map(row => {
    const values: Record<string, unknown> = {};
    for (const field of fields) {
      values[getColumnName(field)] = Reflect.get(row, field);
    }
    return values;
  });
  return JSON.stringify(byColumn);
}

/** `rows` as one parameter, typed by the columns of `table`. */
export function rowsOf(table: string, rows: object[]) {
  return sql`json_populate_recordset(null::${sql.table(table)}, ${serializeRows(rows)})`;
}

/** One statement that inserts the rows, or replaces those with the same `key`. None for no rows. */
export function insertAll(table: string, rows: object[], key?: string[]): RawBuilder<unknown>[] {
  if (!rows[0]) {
    return [];
  }
  const fields = Object.keys(rows[0]);
  const columns = columnList(fields);
  const insert = sql`
    insert into ${sql.table(table)} (${columns}) select ${columns} from ${rowsOf(table, rows)}`;
  if (!key) {
    return [insert];
  }
  const rest = fields.filter(field => !key.includes(field));
  return [
    sql`${insert} on conflict (${columnList(key)})
      do update set (${columnList(rest)}) = row(${columnList(rest, 'excluded.')})`,
  ];
}

/** Statements that touch no row twice, as one round trip. Constraints are checked at its end. */
export function together(statements: RawBuilder<unknown>[]) {
  const steps = statements.map((step, index) => sql`${sql.raw(`step${index}`)} as (${step})`);
  return sql`with ${sql.join(steps)} select`;
}
