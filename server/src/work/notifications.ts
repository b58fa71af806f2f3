import { EventEmitter } from 'node:events';
import type { NotificationKind } from '@school-hr/core/contract/notificationKinds';
import type { Database } from '../db/database';
import { lock, rowsOf, sql } from '../db/sql';
import type { Work } from './work';

export interface Announcement {
  userIds: readonly string[];
  kind: NotificationKind;
  refId: string;
  /** Shown in a banner that others may see: no pay figures and no leave reasons. */
  text: string;
}

/** Notifies users when the transaction commits. */
export function notify(work: Work, announcement: Announcement): void {
  if (announcement.userIds.length > 0) {
    work.pending.announcements.push(announcement);
  }
}

const CHANNEL = 'notifications';
// A NOTIFY payload holds 8,000 bytes.
const MOST_IDS_IN_A_RING = 200;

export async function writeNotifications({ db, institution, now, pending }: Work): Promise<void> {
  const userIds = [...new Set(pending.announcements.flatMap(announcement => announcement.userIds))];
  if (userIds.length === 0) {
    return;
  }
  // Taken last and held to the commit, so that `seq` is in commit order and no cursor skips a row.
  await lock(db, `notifications:${institution.id}`);
  await db.run(sql`
    insert into notifications (institution_id, created_at, user_id, kind, ref_id, text)
    select ${institution.id}, ${now}, unnest("userIds"), kind, "refId", text
    from ${rowsOf(pending.announcements, { userIds: 'uuid[]', kind: 'text', refId: 'uuid', text: 'text' })}`);
  await db.run(sql`
    select pg_notify(${CHANNEL}, string_agg(id, ','))
    from unnest(${userIds}::text[]) with ordinality as rung(id, place)
    group by place / ${MOST_IDS_IN_A_RING}`);
}

export const EVERYONE = 'everyone';

/**
 * Emits a user's id in every server process once their notifications have committed, and
 * `EVERYONE` after a break in the connection, when rings may have been missed.
 */
export type Doorbell = EventEmitter;

export async function connectDoorbell(database: Database): Promise<Doorbell> {
  const doorbell = new EventEmitter().setMaxListeners(0);
  await database.listen(CHANNEL, payload => {
    (payload ?? EVERYONE).split(',').forEach(name => doorbell.emit(name));
  });
  return doorbell;
}
