import { sql, type Queryable } from './sql';

/** Names are quoted where SQL needs it, so they can stand in a statement as they are. */
export interface Table {
  name: string;
  /** The type of each stored column, in the table's order. Generated columns are left out. */
  columns: Record<string, string>;
}

/** Every table but the list of migrations. */
export function listTables(db: Queryable): Promise<Table[]> {
  return db.all(sql`
    select quote_ident(c.relname) as name,
      json_object_agg(quote_ident(a.attname), format_type(a.atttypid, a.atttypmod) order by a.attnum)
        as columns
    from pg_class c join pg_attribute a on a.attrelid = c.oid
    where c.relnamespace = current_schema()::regnamespace and c.relkind = 'r'
      and c.relname <> 'migrations' and a.attnum > 0 and not a.attisdropped and a.attgenerated = ''
    group by c.relname order by c.relname`);
}

export interface ForeignKey {
  table: string;
  name: string;
  definition: string;
}

/** In the order of their creation, which is the order in which deletes cascade. */
export function listForeignKeys(db: Queryable): Promise<ForeignKey[]> {
  return db.all(sql`
    select conrelid::regclass::text as table, quote_ident(conname) as name,
      pg_get_constraintdef(oid) as definition
    from pg_constraint where contype = 'f' and connamespace = current_schema()::regnamespace
    order by oid`);
}
