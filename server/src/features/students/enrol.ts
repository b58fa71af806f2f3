import { randomUUID } from 'node:crypto';
import { MOST_IN_A_CLASS } from '@school-hr/core/contract/classes';
import type { Student, StudentFields } from '@school-hr/core/contract/students';
import { differences, isEmpty } from '@school-hr/core/rules/changes';
import { formatCount } from '@school-hr/core/rules/format';
import { classKey } from '@school-hr/core/rules/students';
import { requireBranch, type ScopedWork } from '../../access/scope';
import { searchText } from '../../db/search';
import { lock, rowsOf, sql } from '../../db/sql';
import { invalid } from '../../errors';
import { audit, edited } from '../../work/audit';
import type { Work } from '../../work/work';
import { deleteUsers } from '../people';
import { requireStudent } from './directory';

export interface Enrolment {
  id: string;
  fields: StudentFields;
  /** Absent for a new student. */
  before?: Student;
}

interface Row extends StudentFields {
  id: string;
  userId: string | null;
  classKey: string;
  searchText: string;
}

/** Take it before reading the students whom `saveStudents` will overwrite. */
export function lockStudents({ db, institution }: Work): Promise<void> {
  return lock(db, `students:${institution.id}`);
}

async function storeAccounts({ db, institution }: Work, rows: readonly Row[]): Promise<void> {
  const accounts = rows.filter(row => row.userId);
  await db.run(sql`
    insert into users (institution_id, role, id, branch_id, name, email)
    select ${institution.id}, 'student', given.*
    from ${rowsOf(accounts, { userId: 'uuid', branchId: 'uuid', name: 'text', email: 'text' })}
    on conflict (id) do update set
      branch_id = excluded.branch_id, name = excluded.name, email = excluded.email,
      auth_subject = case when users.email = excluded.email then users.auth_subject else gen_random_uuid() end`);
}

async function storeStudents({ db, institution }: Work, rows: readonly Row[]): Promise<void> {
  const classes = [...new Map(rows.map(row => [row.branchId + row.classKey, row])).values()];
  const givenClasses = rowsOf(classes, { branchId: 'uuid', className: 'text', classKey: 'text' });
  await db.run(sql`
    insert into classes (institution_id, branch_id, name, name_key)
    select ${institution.id}, given.* from ${givenClasses} on conflict do nothing`);
  await db.run(sql`
    insert into students (institution_id, id, branch_id, class_id, user_id, name, roll_no, search_text)
    select ${institution.id}, given.id, c.branch_id, c.id, "userId", given.name, "rollNo", "searchText"
    from ${rowsOf(rows, { id: 'uuid', branchId: 'uuid', classKey: 'text', userId: 'uuid', name: 'text', rollNo: 'text', searchText: 'text' })}
      join classes c on c.branch_id = "branchId" and c.name_key = "classKey"
    on conflict (id) do update set
      branch_id = excluded.branch_id, class_id = excluded.class_id, user_id = excluded.user_id,
      name = excluded.name, roll_no = excluded.roll_no, search_text = excluded.search_text`);
  const overfull = await db.first<{ name: string }>(sql`
    select c.name from ${givenClasses} join classes c on c.branch_id = "branchId" and c.name_key = "classKey"
    where (select count(*) from students where class_id = c.id and not archived) > ${MOST_IN_A_CLASS}`);
  if (overfull) {
    const most = formatCount(MOST_IN_A_CLASS);
    throw invalid('className', `A class holds at most ${most} students. Divide ${overfull.name}.`);
  }
}

/** Adds and edits any number of students in a fixed number of statements. */
export async function saveStudents(
  work: ScopedWork,
  enrolments: readonly Enrolment[],
): Promise<void> {
  for (const branchId of new Set(enrolments.map(({ fields }) => fields.branchId))) {
    await requireBranch(work, branchId);
  }
  const rows = enrolments.map(({ id, fields, before }): Row => ({
    ...fields,
    id,
    userId: fields.email ? (before?.userId ?? randomUUID()) : null,
    classKey: classKey(fields.className),
    searchText: searchText(fields.name, fields.rollNo, fields.email ?? null),
  }));
  await deleteUsers(
    work,
    enrolments.flatMap(({ fields, before }) => (fields.email ? [] : (before?.userId ?? []))),
  );
  await storeAccounts(work, rows);
  await storeStudents(work, rows);

  for (const { id, fields, before } of enrolments) {
    const change = before ? differences(before, fields) : {};
    if (!before) {
      audit(work, { action: 'student.added', recordId: id, after: fields });
    } else if (!isEmpty(change)) {
      audit(work, { action: 'student.edited', recordId: id, ...edited(before, change) });
    }
  }
}

export async function removeStudent(work: ScopedWork, id: string): Promise<{ archived: boolean }> {
  await lockStudents(work);
  const { userId, name, rollNo, className } = await requireStudent(work, id);
  const deleted = await work.db.run(sql`
    delete from students
    where id = ${id} and not exists (select from student_attendance where student_id = ${id})`);
  await work.db.run(sql`update students set archived = true where id = ${id}`);
  await deleteUsers(work, userId ? [userId] : []);
  audit(work, {
    action: deleted ? 'student.deleted' : 'student.archived',
    recordId: id,
    before: { name, rollNo, className },
  });
  return { archived: !deleted };
}
