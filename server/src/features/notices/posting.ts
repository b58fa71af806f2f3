import type { Address, Notice, noticeRoutes } from '@school-hr/core/contract/notices';
import type { InputOf } from '@school-hr/core/contract/route';
import { differences, isEmpty } from '@school-hr/core/rules/changes';
import { branchInView, scoped, type ScopedWork } from '../../access/scope';
import { lock, sql } from '../../db/sql';
import { audit, edited } from '../../work/audit';
import { createOnce } from '../../work/createOnce';
import { notify } from '../../work/notifications';
import type { Work } from '../../work/work';
import { recipients } from './audience';
import { readNotice } from './board';

const headline = ({ title }: Pick<Notice, 'title'>): string => `Notice: ${title}`;

/** In the order of the notifications' key, in which they are quickest to write. */
async function recipientIds(work: Work, address: Address): Promise<string[]> {
  const rows = await work.db.all<{ id: string }>(
    sql`select u.id from ${recipients(work, address)} order by u.id`,
  );
  return rows.map(row => row.id);
}

function announce(work: ScopedWork, notice: Pick<Notice, 'id' | 'title'>, userIds: string[]): void {
  notify(work, {
    userIds: userIds.filter(id => id !== work.actor.userId),
    kind: 'notice_posted',
    refId: notice.id,
    text: headline(notice),
  });
}

async function lockNotice(work: ScopedWork, id: string): Promise<Notice> {
  await lock(work.db, id);
  return scoped(work, 'notice', await readNotice(work, id));
}

export async function postNotice(
  work: ScopedWork,
  input: InputOf<typeof noticeRoutes.post>,
): Promise<Notice> {
  const { title, body, audience } = input;
  const branchId = await branchInView(work, input.branchId);
  const noticeId = await createOnce(work, 'notices', input.id, async id => {
    await work.db.run(sql`
      insert into notices (id, institution_id, branch_id, audience, title, body, author_name, created_at)
      values (${id}, ${work.institution.id}, ${branchId}, ${audience}, ${title}, ${body}, ${work.actor.name}, ${work.now})`);
    audit(work, { action: 'notice.posted', recordId: id, after: { title, audience, branchId } });
    announce(work, { id, title }, await recipientIds(work, { audience, branchId }));
  });
  return readNotice(work, noticeId);
}

export async function editNotice(
  work: ScopedWork,
  input: InputOf<typeof noticeRoutes.edit>,
): Promise<Notice> {
  const before = await lockNotice(work, input.id);
  const branchId =
    input.branchId === undefined ? before.branchId : await branchInView(work, input.branchId);
  const change = differences(before, { ...input, branchId });
  if (isEmpty(change)) {
    return before;
  }
  const after = { ...before, ...change };
  await work.db.run(sql`
    update notices set title = ${after.title}, body = ${after.body}, audience = ${after.audience},
      branch_id = ${branchId}, edited = true
    where id = ${after.id}`);
  audit(work, { action: 'notice.edited', recordId: after.id, ...edited(before, change) });

  // A notification quotes the title, so it follows the notice and leaves those no longer addressed.
  await work.db.run(sql`
    delete from notifications where ref_id = ${after.id}
      and not exists (select from ${recipients(work, after)} and u.id = user_id)`);
  await work.db.run(sql`
    update notifications set text = ${headline(after)}
    where ref_id = ${after.id} and text <> ${headline(after)}`);
  const told = new Set(await recipientIds(work, before));
  announce(
    work,
    after,
    (await recipientIds(work, after)).filter(id => !told.has(id)),
  );
  return readNotice(work, after.id);
}

export async function removeNotice(work: ScopedWork, id: string): Promise<void> {
  const { title, audience, branchId } = await lockNotice(work, id);
  await work.db.run(sql`delete from notices where id = ${id}`);
  await work.db.run(sql`delete from notifications where ref_id = ${id}`);
  audit(work, { action: 'notice.deleted', recordId: id, before: { title, audience, branchId } });
}
