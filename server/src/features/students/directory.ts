import type { Page } from '@school-hr/core/contract/fields';
import type { InputOf } from '@school-hr/core/contract/route';
import type { Student, studentRoutes } from '@school-hr/core/contract/students';
import { branchInView, scoped, type ScopedWork } from '../../access/scope';
import { fetchPage } from '../../db/paging';
import { andMatches } from '../../db/search';
import { sql, when, type Sql } from '../../db/sql';
import type { Work } from '../../work/work';
import { requireClass } from './classes';

// Subqueries rather than joins, so that they run only for the rows of the page.
const STUDENT_COLUMNS = sql`s.id, s.user_id, s.name, s.roll_no, s.class_id, s.branch_id,
  (select email from users where id = s.user_id) as email,
  (select name from classes where id = s.class_id) as class_name,
  (select name from branches where id = s.branch_id) as branch_name`;

/** Shorter first, so that 9 comes before 10. */
export const ROLL_ORDER = ['length(s.roll_no)', 'lower(s.roll_no)'];

function enrolled({ institution }: Work, branchId: string | null = null): Sql {
  return sql`s.institution_id = ${institution.id} and not s.archived
    ${when(branchId, sql`and s.branch_id = ${branchId}`)}`;
}

/** A student within reach; without an id, the user's own record. */
export async function requireStudent(work: ScopedWork, id?: string): Promise<Student> {
  const student = await work.db.first<Student>(sql`
    select ${STUDENT_COLUMNS} from students s
    where ${enrolled(work)} and ${id ? sql`s.id = ${id}` : sql`s.user_id = ${work.actor.userId}`}`);
  return scoped(work, 'student', student);
}

/** Every student within reach, by class and roll number. */
export async function everyStudent(work: ScopedWork, branchId?: string): Promise<Student[]> {
  return work.db.all(sql`
    select ${STUDENT_COLUMNS} from students s join classes c on c.id = s.class_id
    where ${enrolled(work, await branchInView(work, branchId))}
    order by c.name_key, c.id, length(s.roll_no), s.roll_no`);
}

export async function listStudents(
  work: ScopedWork,
  input: InputOf<typeof studentRoutes.list>,
): Promise<Page<Student>> {
  const classId = input.classId && (await requireClass(work, input.classId)).id;
  return fetchPage(
    work.db,
    {
      select: STUDENT_COLUMNS,
      from: sql`students s`,
      where: sql`${enrolled(work, await branchInView(work, input.branchId))}
        ${when(classId, sql`and s.class_id = ${classId}`)}
        ${andMatches('s.search_text', input.q)}`,
      orderBy: classId ? ROLL_ORDER : ['lower(s.name)', 's.id'],
    },
    input,
  );
}
