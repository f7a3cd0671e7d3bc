import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

/** Returns the row of a statement that always yields one, such as an aggregate or `INSERT … RETURNING`. */
export function getSingleRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    throw new Error(`Expected exactly one row, received ${rows.length}`);
  }
  return row;
}

export function countWhere(condition: SQLWrapper | undefined): SQL<number> {
  return sql`count(*) filter (where ${condition})`.mapWith(Number);
}

/** Binds `value` as one typed parameter. Drizzle would expand a bare array into a list of parameters. */
export function bindValue(value: unknown, postgresType: string): SQL {
  return sql`${sql.param(value ?? null)}::${sql.raw(postgresType)}`;
}
