import { FOREVER } from '@school-hr/core/rules/dates';
import { plural } from '@school-hr/core/rules/format';
import { sql, type Sql } from '../../db/sql';
import { audit } from '../../work/audit';
import type { Listener } from '../../work/events';
import { notify } from '../../work/notifications';
import type { Work } from '../../work/work';
import { institutionFounded } from '../accounts';
import { calendarChanged } from '../calendar';
import { employmentChanged, findEmployees } from '../people';
import { holdLeaveOf } from './locks';
import { holdingsOf, recount } from './recount';
import { BOOKING_COLUMNS, inWords, standsBetween, type Booking } from './requests';
import { addStarterTypes } from './types';

async function recountAfter(work: Work, cause: string, affected: Sql): Promise<void> {
  const requests = await work.db.all<Booking>(sql`
    select ${BOOKING_COLUMNS} from leave_requests r
    where r.institution_id = ${work.institution.id} and ${affected} order by r.starts_on`);
  if (requests.length === 0) {
    return;
  }
  const employees = await findEmployees(
    work,
    sql`e.id = any(${requests.map(({ employeeId }) => employeeId)})`,
  );
  const held = await holdingsOf(work, requests);

  for (const request of await recount(work, employees, requests, { held, note: cause })) {
    const { id, userId, days, unpaidDays, state } = request;
    audit(work, {
      action: 'leave.recounted',
      recordId: id,
      subjectId: userId,
      after: { days, unpaidDays },
    });
    if (state === 'approved') {
      const cost = unpaidDays > 0 ? `, and costs ${plural(unpaidDays, 'day')} of pay` : '';
      notify(work, {
        userIds: [userId],
        kind: 'leave_changed',
        refId: id,
        text: `${cause}, so your ${inWords(request)} now counts as ${plural(days, 'day')}${cost}.`,
      });
    }
  }
}

export const listeners: Listener[] = [
  institutionFounded.listener(addStarterTypes),

  calendarChanged.listener((work, { start, end }) =>
    recountAfter(work, 'The calendar changed', standsBetween(start, end)),
  ),

  employmentChanged.listener(async (work, { employeeIds, from }) => {
    await holdLeaveOf(work, employeeIds);
    await recountAfter(
      work,
      'The working days changed',
      sql`r.employee_id = any(${employeeIds}) and ${standsBetween(from, FOREVER)}`,
    );
  }),
];
