import type { Page } from '@school-hr/core/contract/fields';
import type { Applicant, applicantRoutes } from '@school-hr/core/contract/recruitment';
import type { InputOf } from '@school-hr/core/contract/route';
import { differences } from '@school-hr/core/rules/changes';
import { scoped, type Owner, type ScopedWork } from '../../access/scope';
import { fetchPage } from '../../db/paging';
import { lock, sql, when } from '../../db/sql';
import { audit, edited } from '../../work/audit';
import { createOnce } from '../../work/createOnce';
import { readVacancy } from './vacancies';

export async function readApplicant(work: ScopedWork, id: string): Promise<Applicant> {
  const applicant = await work.db.first<Applicant & Owner>(sql`
    select a.*, v.branch_id from applicants a join vacancies v on v.id = a.vacancy_id
    where a.id = ${id} and a.institution_id = ${work.institution.id}`);
  return scoped(work, 'applicant', applicant);
}

export async function listApplicants(
  work: ScopedWork,
  input: InputOf<typeof applicantRoutes.list>,
): Promise<Page<Applicant>> {
  const vacancy = await readVacancy(work, input.vacancyId);
  const where = sql`vacancy_id = ${vacancy.id} ${when(input.stage, sql`and stage = ${input.stage}`)}`;
  return fetchPage(
    work.db,
    { select: sql`*`, from: sql`applicants`, where, orderBy: ['lower(name)', 'id'] },
    input,
  );
}

export async function addApplicant(
  work: ScopedWork,
  input: InputOf<typeof applicantRoutes.add>,
): Promise<Applicant> {
  const { name, contact, resumeUrl, stage = 'applied', notes = '' } = input;
  const vacancy = await readVacancy(work, input.vacancyId);
  const applicantId = await createOnce(work, 'applicants', input.id, async id => {
    await work.db.run(sql`
      insert into applicants (id, institution_id, vacancy_id, name, contact, resume_url, stage, notes)
      values (${id}, ${work.institution.id}, ${vacancy.id}, ${name}, ${contact}, ${resumeUrl}, ${stage}, ${notes})`);
    audit(work, {
      action: 'applicant.added',
      recordId: id,
      after: { name, vacancy: vacancy.title, stage },
    });
  });
  return readApplicant(work, applicantId);
}

export async function editApplicant(
  work: ScopedWork,
  input: InputOf<typeof applicantRoutes.edit>,
): Promise<Applicant> {
  await lock(work.db, input.id);
  const before = await readApplicant(work, input.id);
  const change = differences(before, input);
  const after = { ...before, ...change };
  await work.db.run(sql`
    update applicants set name = ${after.name}, contact = ${after.contact},
      resume_url = ${after.resumeUrl}, stage = ${after.stage}, notes = ${after.notes}
    where id = ${after.id}`);
  audit(work, { action: 'applicant.edited', recordId: after.id, ...edited(before, change) });
  return after;
}

export async function removeApplicant(work: ScopedWork, id: string): Promise<void> {
  const { name, stage } = await readApplicant(work, id);
  await work.db.run(sql`delete from applicants where id = ${id}`);
  audit(work, { action: 'applicant.deleted', recordId: id, before: { name, stage } });
}
