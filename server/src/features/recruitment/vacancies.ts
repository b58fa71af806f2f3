import type { Page } from '@school-hr/core/contract/fields';
import type { Vacancy, vacancyRoutes } from '@school-hr/core/contract/recruitment';
import type { InputOf } from '@school-hr/core/contract/route';
import { differences } from '@school-hr/core/rules/changes';
import { branchInView, requireBranch, scoped, type ScopedWork } from '../../access/scope';
import { fetchPage } from '../../db/paging';
import { lock, sql, when, type Sql } from '../../db/sql';
import { audit, edited } from '../../work/audit';
import { createOnce } from '../../work/createOnce';
import type { Work } from '../../work/work';

const isOpen = ({ today }: Work): Sql => sql`(v.state = 'open' and v.closes >= ${today})`;

function vacancyColumns(work: Work): Sql {
  return sql`v.*, ${isOpen(work)} as is_open,
    (select name from branches where id = v.branch_id) as branch_name,
    (select coalesce(json_object_agg(stage, count), '{}')
      from (select stage, count(*) from applicants where vacancy_id = v.id group by stage) as stages
    ) as applicants`;
}

async function vacanciesInView(work: ScopedWork, askedBranchId?: string): Promise<Sql> {
  const branchId = await branchInView(work, askedBranchId);
  return sql`v.institution_id = ${work.institution.id} ${when(branchId, sql`and v.branch_id = ${branchId}`)}`;
}

export async function readVacancy(work: ScopedWork, id: string): Promise<Vacancy> {
  const vacancy = await work.db.first<Vacancy>(sql`
    select ${vacancyColumns(work)} from vacancies v
    where v.id = ${id} and v.institution_id = ${work.institution.id}`);
  return scoped(work, 'vacancy', vacancy);
}

export async function listVacancies(
  work: ScopedWork,
  input: InputOf<typeof vacancyRoutes.list>,
): Promise<Page<Vacancy>> {
  const where = sql`${await vacanciesInView(work, input.branchId)}
    ${when(input.state, sql`and ${isOpen(work)} = ${input.state === 'open'}`)}`;
  return fetchPage(
    work.db,
    {
      select: vacancyColumns(work),
      from: sql`vacancies v`,
      where,
      orderBy: ['v.closes', 'v.id'],
      descending: true,
    },
    input,
  );
}

export async function countOpenVacancies(work: ScopedWork, branchId?: string): Promise<number> {
  const { count } = await work.db.one<{ count: number }>(sql`
    select count(*) from vacancies v where ${await vacanciesInView(work, branchId)} and ${isOpen(work)}`);
  return count;
}

export async function addVacancy(
  work: ScopedWork,
  { id: clientId, ...fields }: InputOf<typeof vacancyRoutes.add>,
): Promise<Vacancy> {
  const { branchId, title, department, openings, closes, state = 'open' } = fields;
  await requireBranch(work, branchId);
  const vacancyId = await createOnce(work, 'vacancies', clientId, async id => {
    await work.db.run(sql`
      insert into vacancies (id, institution_id, branch_id, title, department, openings, closes, state)
      values (${id}, ${work.institution.id}, ${branchId}, ${title}, ${department}, ${openings}, ${closes}, ${state})`);
    audit(work, { action: 'vacancy.added', recordId: id, after: fields });
  });
  return readVacancy(work, vacancyId);
}

export async function editVacancy(
  work: ScopedWork,
  input: InputOf<typeof vacancyRoutes.edit>,
): Promise<Vacancy> {
  await lock(work.db, input.id);
  const before = await readVacancy(work, input.id);
  const change = differences(before, input);
  const { id, branchId, title, department, openings, closes, state } = { ...before, ...change };
  await requireBranch(work, branchId);
  await work.db.run(sql`
    update vacancies set branch_id = ${branchId}, title = ${title}, department = ${department},
      openings = ${openings}, closes = ${closes}, state = ${state}
    where id = ${id}`);
  audit(work, { action: 'vacancy.edited', recordId: id, ...edited(before, change) });
  return readVacancy(work, id);
}

export async function removeVacancy(work: ScopedWork, id: string): Promise<void> {
  const { title, branchId } = await readVacancy(work, id);
  await work.db.run(sql`delete from vacancies where id = ${id}`);
  audit(work, { action: 'vacancy.deleted', recordId: id, before: { title, branchId } });
}
