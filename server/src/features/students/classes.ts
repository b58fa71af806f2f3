import type { classRoutes, SchoolClass } from '@school-hr/core/contract/classes';
import type { Page } from '@school-hr/core/contract/fields';
import type { InputOf } from '@school-hr/core/contract/route';
import { differences, isEmpty } from '@school-hr/core/rules/changes';
import { classKey } from '@school-hr/core/rules/students';
import { branchInView, scoped, type ScopedWork } from '../../access/scope';
import { fetchPage } from '../../db/paging';
import { sql, when, type Sql } from '../../db/sql';
import { audit, edited } from '../../work/audit';
import { EMPLOYEES, requireEmployee } from '../people';

function taughtBy({ actor }: ScopedWork): Sql {
  return sql`exists (select from class_teachers where class_id = c.id and employee_id = ${actor.employeeId})`;
}

function classColumns({ today }: ScopedWork): Sql {
  return sql`c.id, c.name, c.branch_id,
    (select name from branches where id = c.branch_id) as branch_name,
    (select count(*) from students where class_id = c.id and not archived) as students,
    (select coalesce(json_agg(json_build_object('id', e.id, 'name', u.name) order by u.name), '[]')
      from ${EMPLOYEES} join class_teachers t on t.employee_id = e.id
      where t.class_id = c.id and u.active_until >= ${today}) as teachers,
    (select count(*) > 0 from roll_calls where class_id = c.id and date = ${today}) as marked_today`;
}

/** A class within reach. To a teacher who is assigned to it, it is their own record. */
export async function requireClass(work: ScopedWork, id: string): Promise<SchoolClass> {
  const row = await work.db.first<SchoolClass & { isOwn: boolean }>(sql`
    select ${classColumns(work)}, ${taughtBy(work)} as is_own from classes c
    where c.id = ${id} and c.institution_id = ${work.institution.id}`);
  return scoped(work, 'class', row && { ...row, userId: row.isOwn ? work.actor.userId : null });
}

export async function listClasses(
  work: ScopedWork,
  input: InputOf<typeof classRoutes.list>,
): Promise<Page<SchoolClass>> {
  const branchId = await branchInView(work, input.branchId);
  const inReach =
    work.reach === 'class'
      ? sql`and ${taughtBy(work)}`
      : when(branchId, sql`and c.branch_id = ${branchId}`);
  return fetchPage(
    work.db,
    {
      select: classColumns(work),
      from: sql`classes c`,
      where: sql`c.institution_id = ${work.institution.id} ${inReach}
        and (select true from students where class_id = c.id and not archived limit 1)
        ${when(input.q, sql`and strpos(lower(c.name), lower(${input.q})) > 0`)}`,
      orderBy: ['c.name_key', 'c.id'],
    },
    input,
  );
}

async function assignTeachers(
  work: ScopedWork,
  classId: string,
  teacherIds: readonly string[],
): Promise<void> {
  await work.db.run(sql`delete from class_teachers where class_id = ${classId}`);
  await work.db.run(sql`
    insert into class_teachers (institution_id, class_id, employee_id)
    select ${work.institution.id}, ${classId}, unnest(${teacherIds}::uuid[])
    on conflict do nothing`);
}

function audited({ name, teachers }: SchoolClass): { name: string; teachers: string } {
  return { name, teachers: teachers.map(teacher => teacher.name).join(', ') };
}

export async function editClass(
  work: ScopedWork,
  { id, name, teacherIds }: InputOf<typeof classRoutes.edit>,
): Promise<SchoolClass> {
  const before = await requireClass(work, id);
  if (name) {
    await work.db.run(
      sql`update classes set name = ${name}, name_key = ${classKey(name)} where id = ${id}`,
    );
  }
  if (teacherIds) {
    // A teacher whom an Admin brought in from another branch may stay.
    const assigned = new Set(before.teachers.map(teacher => teacher.id));
    for (const teacherId of teacherIds.filter(given => !assigned.has(given))) {
      await requireEmployee(work, teacherId);
    }
    await assignTeachers(work, id, teacherIds);
  }
  const after = await requireClass(work, id);
  const change = differences(audited(before), audited(after));
  if (!isEmpty(change)) {
    audit(work, { action: 'class.edited', recordId: id, ...edited(audited(before), change) });
  }
  return after;
}
