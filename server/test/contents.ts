import { listForeignKeys, listTables } from '../src/db/catalogue';
import { raw, sql, type Queryable } from '../src/db/sql';

/** Everything in a database, in a form that two databases can be compared by. */
export async function contentsOf(db: Queryable) {
  const tables: Record<string, string[]> = {};
  for (const { name } of await listTables(db)) {
    const rows = await db.all(sql`select * from ${raw(name)}`);
    tables[name] = rows.map(row => JSON.stringify(row)).sort();
  }
  const keys = await listForeignKeys(db);
  return {
    tables,
    foreignKeys: keys.map(key => `${key.table} ${key.definition}`).sort(),
    triggers: await db.all(
      sql`select tgname, tgenabled from pg_trigger where not tgisinternal order by 1`,
    ),
    sequences: await db.all(sql`select sequencename, last_value from pg_sequences order by 1`),
  };
}
