import type { InputOf } from '@school-hr/core/contract/route';
import type { StudentMonth, studentRoutes, Tally } from '@school-hr/core/contract/students';
import { firstDayOf, lastDayOf } from '@school-hr/core/rules/dates';
import { attendancePercent } from '@school-hr/core/rules/students';
import type { ScopedWork } from '../../access/scope';
import { sql } from '../../db/sql';
import { requireStudent } from './directory';

function tally(present: number, marked: number): Tally {
  return { present, marked, percent: attendancePercent(present, marked) };
}

export async function readStudentMonth(
  work: ScopedWork,
  { month, studentId }: InputOf<typeof studentRoutes.attendance>,
): Promise<StudentMonth> {
  const student = await requireStudent(work, studentId);
  const days = await work.db.all<StudentMonth['days'][number]>(sql`
    select id, student_id, date, present, marked_by from student_attendance
    where student_id = ${student.id} and date between ${firstDayOf(month)} and ${lastDayOf(month)}
    order by date`);
  const overall = await work.db.one<{ present: number; marked: number }>(sql`
    select count(*) filter (where present) as present, count(*) as marked
    from student_attendance where student_id = ${student.id}`);
  return {
    student,
    days,
    month: tally(days.filter(day => day.present).length, days.length),
    overall: tally(overall.present, overall.marked),
  };
}
