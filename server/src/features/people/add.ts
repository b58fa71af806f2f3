import { randomUUID } from 'node:crypto';
import type { peopleRoutes } from '@school-hr/core/contract/people';
import type { InputOf } from '@school-hr/core/contract/route';
import { BEGINNING, earlier } from '@school-hr/core/rules/dates';
import { changeTenure, STAYING } from '@school-hr/core/rules/employment';
import {
  assertAnAdminRemains,
  assertMayDecide,
  assertMayManageAccount,
  standsAlone,
  type Subject,
} from '../../access/admins';
import { requireBranch, type ScopedWork } from '../../access/scope';
import { rowsOf, sql } from '../../db/sql';
import { invalid } from '../../errors';
import { audit } from '../../work/audit';
import { readAmount } from '../../work/localise';
import type { Work } from '../../work/work';
import { searchTextOf, type Employee } from './employees';
import { employeesAdded } from './events';
import { insertPostings } from './postings';
import { storeSalaries } from './salaries';

export type NewPerson = InputOf<typeof peopleRoutes.add> & { id: string };

export function assertExitFollowsJoining({
  joinDate,
  exitDate,
}: Pick<NewPerson, 'joinDate' | 'exitDate'>): void {
  if (exitDate && exitDate < joinDate) {
    throw invalid('exitDate', 'The exit date cannot be before the join date.');
  }
}

/** Admins with one of these addresses who are not yet employees, by e-mail. */
export async function findUnlistedAdmins(
  work: Work,
  people: readonly Pick<NewPerson, 'email'>[],
): Promise<Map<string, Subject>> {
  const users = await work.db.all<Subject & { email: string }>(sql`
    select id as user_id, role, branch_id, email from users u
    where institution_id = ${work.institution.id} and email = any(${people.map(({ email }) => email)})
      and not exists (select from employees where user_id = u.id)`);
  return new Map(users.filter(user => standsAlone(user.role)).map(user => [user.email, user]));
}

async function insertEmployees(
  { db, institution }: Work,
  employees: readonly Employee[],
): Promise<void> {
  // An Admin who joins the staff list keeps their account and their role.
  await db.run(sql`
    insert into users (institution_id, id, branch_id, role, name, email, active_until)
    select ${institution.id}, given.*
    from ${rowsOf(employees, { userId: 'uuid', branchId: 'uuid', role: 'text', name: 'text', email: 'text', activeUntil: 'date' })}
    on conflict (id) do update set
      branch_id = excluded.branch_id, name = excluded.name, active_until = excluded.active_until`);
  const rows = employees.map(employee => ({ searchText: searchTextOf(employee), ...employee }));
  await db.run(sql`
    insert into employees (institution_id, id, user_id, code, department, designation,
      join_date, exit_date, entered_on, search_text)
    select ${institution.id}, given.*
    from ${rowsOf(rows, { id: 'uuid', userId: 'uuid', code: 'text', department: 'text', designation: 'text', joinDate: 'date', exitDate: 'date', enteredOn: 'date', searchText: 'text' })}`);
}

/** Adds any number of employees in a fixed number of statements. */
export async function addPeople(work: ScopedWork, people: readonly NewPerson[]): Promise<void> {
  if (people.length === 0) {
    return;
  }
  for (const branchId of new Set(people.map(person => person.branchId))) {
    await requireBranch(work, branchId);
  }
  const adminsByEmail = await findUnlistedAdmins(work, people);
  const admins = [...adminsByEmail.values()];
  assertMayManageAccount(work, ...new Set([...people, ...admins].map(({ role }) => role)));
  await assertMayDecide(work, admins, 'salary');

  const employees = people.map(({ id, ...fields }): Employee => {
    const userId = adminsByEmail.get(fields.email ?? '')?.userId ?? randomUUID();
    audit(work, { action: 'employee.added', recordId: id, subjectId: userId, after: fields });
    const { name, role, branchId, code, department, designation, joinDate } = fields;
    const { exitDate, activeUntil } = changeTenure(STAYING, fields, work.today);
    return {
      id,
      userId,
      name,
      role,
      branchId,
      code,
      department,
      designation,
      joinDate,
      exitDate,
      activeUntil,
      email: fields.email ?? null,
      enteredOn: work.today,
      firstSignInOn: null,
    };
  });
  employees.forEach(assertExitFollowsJoining);
  await insertEmployees(work, employees);

  await insertPostings(
    work,
    people.map(
      ({ id, branchId, week = null, workStart = null, email, checkInRequired = true }) => ({
        employeeId: id,
        timeline: [
          {
            startsOn: BEGINNING,
            branchId,
            week,
            workStart,
            checkInRequired: Boolean(email) && checkInRequired,
            onBreak: false,
          },
        ],
      }),
    ),
  );
  await storeSalaries(
    work,
    BEGINNING,
    people.map(({ id, grossMonthly }) => ({
      employeeId: id,
      gross: readAmount(work, 'grossMonthly', grossMonthly),
    })),
  );
  for (const { role } of admins) {
    await assertAnAdminRemains(work, role);
  }
  await employeesAdded.emit(work, {
    employeeIds: people.map(({ id }) => id),
    from: people.map(({ joinDate }) => joinDate).reduce(earlier),
  });
}
