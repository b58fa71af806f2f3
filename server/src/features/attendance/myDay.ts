import type { MyDay } from '@school-hr/core/contract/attendance';
import { ownEmployeeId, type ScopedWork } from '../../access/scope';
import { sql } from '../../db/sql';
import { planDay } from './dayPlan';
import { findRecord, presentRecord } from './records';

export async function readMyDay(work: ScopedWork): Promise<MyDay> {
  const employeeId = ownEmployeeId(work);
  const plan = await planDay(work, employeeId, work.today);
  const record = await findRecord(work, employeeId, work.today);
  const pending = await work.db.first(sql`
    select 1 from corrections where employee_id = ${employeeId} and date = ${work.today} and state = 'pending'`);
  return {
    date: work.today,
    record: record ? presentRecord(work, record) : null,
    correctionPending: Boolean(pending),
    due: plan.day.due,
    dayName: plan.day.name,
    onLeave: plan.onLeave,
    workStart: plan.ownStart ?? plan.terms.workStart,
    checkInRequired: plan.checkInRequired,
    campus: plan.terms,
  };
}
