import { listTables } from '../../db/catalogue';
import { raw, sql, type Queryable, type Sql } from '../../db/sql';
import type { Work } from '../../work/work';

let namedRecords: Sql | undefined;

/** Found from the tables themselves, so that a new feature's records are named without a change here. */
async function findNamedRecords(db: Queryable): Promise<Sql> {
  const selects = (await listTables(db)).flatMap(({ name: table, columns }) => {
    const column = ['name', 'title', 'label'].find(candidate => columns[candidate]);
    const name = column ?? (columns.user_id && '(select name from users where id = r.user_id)');
    return name && columns.id === 'uuid' && columns.institution_id && table !== 'notifications'
      ? `select id, institution_id, ${name} as name from ${table} r`
      : [];
  });
  return raw(selects.join(' union all '));
}

/** The names of whichever of the institution's records have these ids. */
export async function namesOf(
  { db, institution }: Work,
  ids: string[],
): Promise<Map<string, string>> {
  namedRecords ??= await findNamedRecords(db);
  const rows = await db.all<{ id: string; name: string }>(sql`
    select id, name from (${namedRecords}) records
    where id = any(${ids}::uuid[]) and institution_id = ${institution.id}`);
  return new Map(rows.map(({ id, name }) => [id, name]));
}
