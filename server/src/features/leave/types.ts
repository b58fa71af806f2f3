import { randomUUID } from 'node:crypto';
import type { Page } from '@school-hr/core/contract/fields';
import {
  MOST_LEAVE_TYPES,
  type LeaveType,
  type leaveTypeRoutes,
} from '@school-hr/core/contract/leaveTypes';
import type { InputOf } from '@school-hr/core/contract/route';
import { differences, isEmpty } from '@school-hr/core/rules/changes';
import { BEGINNING, later } from '@school-hr/core/rules/dates';
import { termsFor, type LeaveTerms } from '@school-hr/core/rules/leave/ledger';
import { changeFrom } from '@school-hr/core/rules/timeline';
import { fetchPage, mapPage, type Paging } from '../../db/paging';
import { rowsOf, sql, when } from '../../db/sql';
import { conflict, notFound } from '../../errors';
import { audit, edited } from '../../work/audit';
import { createOnce } from '../../work/createOnce';
import { holdInstitution } from '../../work/locks';
import type { Work } from '../../work/work';
import { loadLeaveTypes, requireType, TYPE_COLUMNS, TYPE_ORDER, type StoredType } from './policy';
import { readLeaveYear } from './year';

type NewType = InputOf<typeof leaveTypeRoutes.add>;

const STARTERS: NewType[] = [
  { name: 'Casual', annualQuota: 10, paid: true },
  { name: 'Sick', annualQuota: 10, paid: true },
  { name: 'Unpaid', annualQuota: 0, paid: false },
];

const IN_USE = sql`(exists (select from leave_requests where type_id = t.id)
  or exists (select from leave_entries where type_id = t.id))`;

export async function listTypes(work: Work, paging: Paging, id?: string): Promise<Page<LeaveType>> {
  const { current, next } = await readLeaveYear(work);
  const page = await fetchPage<StoredType & { inUse: boolean }>(
    work.db,
    {
      select: sql`${TYPE_COLUMNS}, ${IN_USE} as in_use`,
      from: sql`leave_types t`,
      where: sql`t.institution_id = ${work.institution.id} ${when(id, sql`and t.id = ${id}`)}`,
      orderBy: TYPE_ORDER,
    },
    paging,
  );
  return mapPage(page, type => ({
    ...type,
    ...termsFor(type.terms, current),
    nextYearQuota: termsFor(type.terms, next).annualQuota,
  }));
}

async function readType(work: Work, id: string): Promise<LeaveType> {
  const [type] = (await listTypes(work, { limit: 1 }, id)).items;
  if (!type) {
    throw notFound('leave type');
  }
  return type;
}

async function storeTerms(work: Work, id: string, terms: readonly LeaveTerms[]): Promise<void> {
  await work.db.run(sql`delete from leave_terms where type_id = ${id}`);
  await work.db.run(sql`
    insert into leave_terms (institution_id, type_id, starts_on, annual_quota, accrual, prorated, carry_over_cap)
    select ${work.institution.id}, ${id}, given.*
    from ${rowsOf(terms, { startsOn: 'date', annualQuota: 'numeric', accrual: 'text', prorated: 'boolean', carryOverCap: 'numeric' })}`);
}

async function insertType(work: Work, id: string, type: NewType): Promise<void> {
  const { name, paid, annualQuota, accrual = 'yearly', prorated = false, carryOverCap = 0 } = type;
  await work.db.run(sql`
    insert into leave_types (id, institution_id, name, paid, starter, added_on)
    values (${id}, ${work.institution.id}, ${name}, ${paid}, ${STARTERS.includes(type)}, ${work.today})`);
  await storeTerms(work, id, [
    { startsOn: BEGINNING, annualQuota, accrual, prorated, carryOverCap },
  ]);
}

export async function addStarterTypes(work: Work): Promise<void> {
  for (const type of STARTERS) {
    await insertType(work, randomUUID(), type);
  }
}

export async function addType(work: Work, { id: clientId, ...type }: NewType): Promise<LeaveType> {
  const typeId = await createOnce(work, 'leave_types', clientId, async id => {
    await holdInstitution(work);
    await work.db.run(sql`
      delete from leave_types t
      where t.institution_id = ${work.institution.id} and lower(t.name) = lower(${type.name})
        and t.starter and not ${IN_USE}`);
    if ((await loadLeaveTypes(work)).length >= MOST_LEAVE_TYPES) {
      throw conflict(`An institution can have at most ${MOST_LEAVE_TYPES} leave types.`);
    }
    await insertType(work, id, type);
    audit(work, { action: 'leave_type.added', recordId: id, after: type });
  });
  return readType(work, typeId);
}

export async function editType(
  work: Work,
  { id, from = 'this_year', ...wanted }: InputOf<typeof leaveTypeRoutes.edit>,
): Promise<LeaveType> {
  await holdInstitution(work);
  const type = await requireType(work, id);
  const { current, next } = await readLeaveYear(work);
  const year = from === 'this_year' ? current : next;
  const terms = termsFor(type.terms, year);
  const newTerms = differences(terms, wanted);
  const change = { ...differences(type, wanted), ...newTerms };

  if ('paid' in change && (await readType(work, id)).inUse) {
    throw conflict('This type has been used, so it cannot change between paid and unpaid.', 'paid');
  }
  if (!isEmpty(newTerms)) {
    await storeTerms(work, id, changeFrom(type.terms, later(year.start, terms.startsOn), newTerms));
  }
  if (!isEmpty(change)) {
    const { name, paid, archived } = { ...type, ...change };
    await work.db.run(sql`
      update leave_types set name = ${name}, paid = ${paid}, archived = ${archived}, starter = false
      where id = ${id}`);
    const { before } = edited({ ...type, ...terms }, change);
    const after = { ...change, from: year.start };
    audit(work, { action: 'leave_type.edited', recordId: id, before, after });
  }
  return readType(work, id);
}

export async function removeType(work: Work, id: string): Promise<void> {
  await holdInstitution(work);
  const { name, inUse } = await readType(work, id);
  if (inUse) {
    throw conflict('This type has been used. Archive it instead.');
  }
  await work.db.run(sql`delete from leave_types where id = ${id}`);
  audit(work, { action: 'leave_type.deleted', recordId: id, before: { name } });
}
