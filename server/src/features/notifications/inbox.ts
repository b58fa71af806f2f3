import type { Page } from '@school-hr/core/contract/fields';
import type { Notification, notificationRoutes } from '@school-hr/core/contract/notifications';
import type { InputOf } from '@school-hr/core/contract/route';
import { DAY_MS } from '@school-hr/core/rules/dates';
import { wallClock } from '@school-hr/core/rules/zone';
import { scoped, type ScopedWork } from '../../access/scope';
import { sql, when, type Sql } from '../../db/sql';
import type { Work } from '../../work/work';

const KEPT_DAYS = 90;

type Row = Omit<Notification, 'date' | 'time'> & { seq: number };

const COLUMNS = sql`seq, id, user_id, kind, ref_id, text, read, created_at`;
const END: Page<Notification> = { items: [], nextCursor: null };

function present({ institution }: Work, row: Row): Notification {
  return { ...row, ...wallClock(row.createdAt, institution.timezone) };
}

function ownRows({ db, actor }: ScopedWork, rest: Sql): Promise<Row[]> {
  return db.all(sql`select ${COLUMNS} from notifications where user_id = ${actor.userId} ${rest}`);
}

/** The earliest that are newer, so that a backlog longer than a page is caught up without a gap. */
async function newerThan(
  work: ScopedWork,
  seen: string,
  limit: number,
): Promise<Page<Notification>> {
  const rows = (await ownRows(work, sql`and seq > ${seen} order by seq limit ${limit}`)).reverse();
  return { items: rows.map(row => present(work, row)), nextCursor: String(rows[0]?.seq ?? seen) };
}

/**
 * A cursor reads `newest-oldest`, so that it serves both as `since` and as `cursor`. It has no
 * `oldest` when nothing is older. Only a walk back through the pages ends with a null.
 */
export async function listNotifications(
  work: ScopedWork,
  { since, cursor, limit }: InputOf<typeof notificationRoutes.list>,
): Promise<Page<Notification>> {
  const [newest, oldest] = (cursor || since)?.split('-') ?? [];
  if (since && newest) {
    const page = await newerThan(work, newest, limit);
    return cursor && page.items.length === 0 ? END : page;
  }
  if (cursor && !oldest) {
    return END;
  }
  const rows = await ownRows(
    work,
    sql`${when(oldest, sql`and seq < ${oldest}`)} order by seq desc limit ${limit + 1}`,
  );
  const items = rows.slice(0, limit).map(row => present(work, row));
  const seen = newest || String(rows[0]?.seq ?? 0);
  if (rows.length > limit) {
    return { items, nextCursor: `${seen}-${rows[limit - 1]?.seq}` };
  }
  return { items, nextCursor: cursor ? null : seen };
}

export function countUnread({ db, actor }: ScopedWork): Promise<{ unread: number }> {
  return db.one(
    sql`select count(*) as unread from notifications where user_id = ${actor.userId} and not read`,
  );
}

export async function markRead(work: ScopedWork, id: string): Promise<Notification> {
  const found = await work.db.first<Row>(sql`
    select ${COLUMNS} from notifications where id = ${id} and institution_id = ${work.institution.id}`);
  const row = scoped(work, 'notification', found && { ...found, branchId: null });
  await work.db.run(sql`update notifications set read = true where id = ${id}`);
  return present(work, { ...row, read: true });
}

export async function markAllRead({ db, actor }: ScopedWork): Promise<void> {
  await db.run(
    sql`update notifications set read = true where user_id = ${actor.userId} and not read`,
  );
}

export async function forgetOld({ db, institution, now }: Work): Promise<void> {
  const keptFrom = new Date(now.getTime() - KEPT_DAYS * DAY_MS);
  await db.run(sql`
    delete from notifications where institution_id = ${institution.id} and created_at < ${keptFrom}`);
}
