import type { Page } from '@school-hr/core/contract/fields';
import type { Notice } from '@school-hr/core/contract/notices';
import { wallClock } from '@school-hr/core/rules/zone';
import { reachOf } from '../../access/policy';
import type { SignedInWork } from '../../access/scope';
import { fetchPage, mapPage, type Paging } from '../../db/paging';
import { sql, type Sql } from '../../db/sql';
import { forbidden, notFound } from '../../errors';
import { IS_ADDRESSED } from './audience';

type NoticeRow = Omit<Notice, 'postedOn'> & { isAddressed: boolean };

/** Every notice of the institution, with what this user may do with it. */
function noticesFor({ actor, institution }: SignedInWork): Sql {
  const reach = reachOf(actor.role, 'notices.manage');
  return sql`(
    select n.*, (select name from branches where id = n.branch_id) as branch_name,
      ${IS_ADDRESSED} as is_addressed,
      (${reach === 'institution'} or ${reach === 'branch'} and n.branch_id = u.branch_id) is true as can_edit
    from notices n join users u on u.id = ${actor.userId}
    where n.institution_id = ${institution.id}) as notices`;
}

function present({ institution }: SignedInWork, row: NoticeRow): Notice {
  return { ...row, postedOn: wallClock(row.createdAt, institution.timezone).date };
}

export async function listNotices(work: SignedInWork, paging: Paging): Promise<Page<Notice>> {
  const page = await fetchPage<NoticeRow>(
    work.db,
    {
      select: sql`*`,
      from: noticesFor(work),
      where: sql`is_addressed or can_edit`,
      orderBy: ['created_at', 'id'],
      descending: true,
    },
    paging,
  );
  return mapPage(page, row => present(work, row));
}

export async function readNotice(work: SignedInWork, id: string): Promise<Notice> {
  const row = await work.db.first<NoticeRow>(
    sql`select * from ${noticesFor(work)} where id = ${id}`,
  );
  if (!row) {
    throw notFound('notice');
  }
  if (!row.isAddressed && !row.canEdit) {
    throw forbidden('That notice is not addressed to you.');
  }
  return present(work, row);
}
