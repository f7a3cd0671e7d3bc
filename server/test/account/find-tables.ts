import { database } from '../support/test-server.js';

/** Returns the tables, including the queue's, in which any row contains `text`. */
export async function findTablesContaining(text) {
  const { rows: tables } = await database.pool.query(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
     where schemaname in ('public', 'graphile_worker')`,
  );
  const selects = tables.map(
    ({ name }) => `select '${name}' as name from ${name} t where strpos(lower(t::text), $1) > 0`,
  );
  const { rows } = await database.pool.query(selects.join(' union '), [text.toLowerCase()]);
  return rows.map(({ name }) => name);
}
