import { randomUUID } from 'node:crypto';
import type { classRoutes, RollCall, SchoolClass } from '@school-hr/core/contract/classes';
import type { InputOf } from '@school-hr/core/contract/route';
import type { IsoDate } from '@school-hr/core/rules/dates';
import { wallClock } from '@school-hr/core/rules/zone';
import type { ScopedWork } from '../../access/scope';
import { lock, raw, rowsOf, sql } from '../../db/sql';
import { conflict, forbidden, invalid, notFound, type Refusal } from '../../errors';
import { audit } from '../../work/audit';
import type { Work } from '../../work/work';
import { requireClass } from './classes';
import { ROLL_ORDER } from './directory';

async function loadRollCall(
  { db, institution }: Work,
  { id, name }: SchoolClass,
  date: IsoDate,
): Promise<RollCall> {
  const last = await db.first<{
    revision: string;
    byUserId: string;
    byName: string;
    at: string;
  }>(sql`
    select revision, marked_by as by_user_id, marked_at as at,
      coalesce((select name from users where id = marked_by), 'A former colleague') as by_name
    from roll_calls where class_id = ${id} and date = ${date}`);
  return {
    classId: id,
    className: name,
    date,
    saved: last ? { ...last, ...wallClock(last.at, institution.timezone) } : null,
    students: await db.all(sql`
      select s.id, s.name, s.roll_no,
        (select present from student_attendance where student_id = s.id and date = ${date}) as present
      from students s where s.class_id = ${id} and not s.archived order by ${raw(ROLL_ORDER.join())}`),
  };
}

export async function readRollCall(
  work: ScopedWork,
  { classId, date = work.today }: InputOf<typeof classRoutes.rollCall>,
): Promise<RollCall> {
  return loadRollCall(work, await requireClass(work, classId), date);
}

async function refuseOutsider(work: Work, studentId: string, branchId: string): Promise<Refusal> {
  const student = await work.db.first<{ branchId: string }>(sql`
    select branch_id from students where id = ${studentId} and institution_id = ${work.institution.id}`);
  if (!student) {
    return notFound('student');
  }
  return student.branchId === branchId
    ? conflict('The class list has changed. Check it and save again.')
    : forbidden('You do not have access to that student.');
}

export async function markClass(
  work: ScopedWork,
  { id: revision = randomUUID(), classId, date, marks, basedOn }: InputOf<typeof classRoutes.mark>,
): Promise<RollCall> {
  const { db, institution, actor } = work;
  const schoolClass = await requireClass(work, classId);
  if (date > work.today) {
    throw invalid('date', 'Attendance cannot be marked for a future date.');
  }
  await lock(db, `rollCall:${classId}`);
  const before = await loadRollCall(work, schoolClass, date);
  const { saved } = before;
  if (saved?.revision === revision) {
    return before;
  }
  const marked = new Map(before.students.map(student => [student.id, student.present]));
  const outsider = marks.find(mark => !marked.has(mark.studentId));
  if (outsider) {
    throw await refuseOutsider(work, outsider.studentId, schoolClass.branchId);
  }
  const changed = marks.filter(mark => marked.get(mark.studentId) !== mark.present);
  if (changed.length === 0) {
    return before;
  }
  if (saved && saved.revision !== basedOn && saved.byUserId !== actor.userId) {
    throw conflict(
      `${saved.byName} has saved different attendance for ${schoolClass.name} since you opened it.`,
    );
  }

  await db.run(sql`
    with latest as (
      insert into roll_calls (institution_id, class_id, date, revision, marked_by, marked_at)
      values (${institution.id}, ${classId}, ${date}, ${revision}, ${actor.userId}, ${work.now})
      on conflict (class_id, date) do update set
        revision = excluded.revision, marked_by = excluded.marked_by, marked_at = excluded.marked_at)
    insert into student_attendance (institution_id, date, marked_by, student_id, present)
    select ${institution.id}, ${date}, ${actor.userId}, given.*
    from ${rowsOf(changed, { studentId: 'uuid', present: 'boolean' })}
    on conflict (student_id, date) do update set present = excluded.present, marked_by = excluded.marked_by`);
  const after = await loadRollCall(work, schoolClass, date);
  const absentees = ({ students }: RollCall): string =>
    students.flatMap(student => (student.present === false ? student.name : [])).join(', ');
  audit(work, {
    action: 'class.marked',
    recordId: classId,
    before: saved ? { absent: absentees(before) } : undefined,
    after: { className: schoolClass.name, date, absent: absentees(after) },
  });
  return after;
}
