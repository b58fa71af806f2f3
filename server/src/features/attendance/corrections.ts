import type { Correction, correctionRoutes } from '@school-hr/core/contract/corrections';
import type { InputOf } from '@school-hr/core/contract/route';
import { formatDate } from '@school-hr/core/rules/format';
import { loadDeciders } from '../../access/admins';
import { ownEmployeeId, scoped, type Owner, type ScopedWork } from '../../access/scope';
import { sql } from '../../db/sql';
import { invalid } from '../../errors';
import { audit } from '../../work/audit';
import { createOnce } from '../../work/createOnce';
import { notify } from '../../work/notifications';
import { EMPLOYEES } from '../people';

async function readCorrection(work: ScopedWork, id: string): Promise<Correction> {
  const row = await work.db.first<Correction & Owner>(sql`
    select c.id, c.employee_id, c.date, c.reason, c.state, c.reviewer_id, c.comment, e.user_id, u.branch_id,
      (select id from attendance where employee_id = e.id and date = c.date) as attendance_id
    from ${EMPLOYEES} join corrections c on c.employee_id = e.id
    where c.id = ${id} and c.institution_id = ${work.institution.id}`);
  return scoped(work, 'correction', row);
}

export async function requestCorrection(
  work: ScopedWork,
  { id: clientId, date, reason }: InputOf<typeof correctionRoutes.request>,
): Promise<Correction> {
  const { actor } = work;
  const employeeId = ownEmployeeId(work);
  if (date > work.today) {
    throw invalid('date', 'A day that has not come cannot be corrected.');
  }
  const correctionId = await createOnce(work, 'corrections', clientId, async id => {
    await work.db.run(sql`
      insert into corrections (id, institution_id, employee_id, date, reason, created_at)
      values (${id}, ${work.institution.id}, ${employeeId}, ${date}, ${reason}, ${work.now})`);
    audit(work, {
      action: 'correction.requested',
      recordId: id,
      subjectId: actor.userId,
      after: { date, reason },
    });
    notify(work, {
      userIds: (await loadDeciders(work))(actor),
      kind: 'correction_requested',
      refId: id,
      text: `${actor.name} asked for a correction on ${formatDate(date)}.`,
    });
  });
  return readCorrection(work, correctionId);
}
