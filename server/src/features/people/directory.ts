import type { Page } from '@school-hr/core/contract/fields';
import type { peopleRoutes, Person } from '@school-hr/core/contract/people';
import type { InputOf, ReplyOf } from '@school-hr/core/contract/route';
import type { Money } from '@school-hr/core/rules/money';
import { scoped, usersInView, type ScopedWork } from '../../access/scope';
import { fetchPage, mapPage } from '../../db/paging';
import { andMatches } from '../../db/search';
import { sql, when, type Sql } from '../../db/sql';
import { showAmount } from '../../work/localise';
import type { Work } from '../../work/work';
import { EMPLOYEE_COLUMNS, EMPLOYEES, type Employee } from './employees';

interface PersonRow extends Employee {
  branchName: string;
  gross: Money;
  posting: Pick<Person, 'week' | 'workStart' | 'checkInRequired'>;
}

// Subqueries rather than joins, so that they run only for the rows of the page.
function personColumns({ today }: Work): Sql {
  return sql`${EMPLOYEE_COLUMNS},
    (select name from branches where id = u.branch_id) as branch_name,
    (select gross from salaries where employee_id = e.id and starts_on <= greatest(${today}, e.join_date)
      order by starts_on desc limit 1) as gross,
    (select json_build_object('week', week, 'workStart', work_start, 'checkInRequired', check_in_required)
      from postings where employee_id = e.id and ${today} between starts_on and ends_on) as posting`;
}

function present(work: Work, row: PersonRow): Employee & Person {
  // In place, because copying each row of a whole staff list costs more than reading it.
  return Object.assign(row, row.posting, {
    grossMonthly: showAmount(work, row.gross),
    status: row.activeUntil >= work.today ? 'active' : 'inactive',
    hasSignedIn: row.firstSignInOn !== null,
  } as const);
}

export async function readPerson(work: ScopedWork, id: string): Promise<Person> {
  const row = await work.db.first<PersonRow>(sql`
    select ${personColumns(work)} from ${EMPLOYEES}
    where e.id = ${id} and e.institution_id = ${work.institution.id}`);
  return present(work, scoped(work, 'employee', row));
}

/** The whole institution's employees by code, whatever the user's reach. */
export async function everyPerson(work: Work): Promise<(Employee & Person)[]> {
  const rows = await work.db.all<PersonRow>(sql`
    select ${personColumns(work)} from ${EMPLOYEES}
    where e.institution_id = ${work.institution.id} order by length(e.code), e.code`);
  return rows.map(row => present(work, row));
}

export async function listPeople(
  work: ScopedWork,
  input: InputOf<typeof peopleRoutes.list>,
): Promise<Page<Person>> {
  const page = await fetchPage<PersonRow>(
    work.db,
    {
      select: personColumns(work),
      from: EMPLOYEES,
      where: sql`${await usersInView(work, input.branchId)}
        ${when(input.status === 'active', sql`and u.active_until >= ${work.today}`)}
        ${when(input.status === 'inactive', sql`and u.active_until < ${work.today}`)}
        ${andMatches('e.search_text', input.q)}`,
      orderBy: ['lower(u.name)', 'u.id'],
    },
    input,
  );
  return mapPage(page, row => present(work, row));
}

export async function countHeads(
  work: ScopedWork,
  branchId?: string,
): Promise<ReplyOf<typeof peopleRoutes.headcount>> {
  const active = sql`u.active_until >= ${work.today}`;
  return work.db.one(sql`
    select coalesce(sum(active), 0) as active, coalesce(sum(everyone - active), 0) as inactive,
      coalesce(sum(never_signed_in), 0) as never_signed_in,
      coalesce(array_agg(department order by department) filter (where department <> ''), '{}') as departments
    from (
      select e.department, count(*) as everyone, count(*) filter (where ${active}) as active,
        count(u.email) filter (where ${active} and u.first_sign_in_on is null) as never_signed_in
      from ${EMPLOYEES} where ${await usersInView(work, branchId)}
      group by e.department
    ) as by_department`);
}
