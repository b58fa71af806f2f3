import type { IsoDate } from '@school-hr/core/rules/dates';
import type { LeaveTerms } from '@school-hr/core/rules/leave/ledger';
import { CALENDAR_YEARS, type YearStart } from '@school-hr/core/rules/leave/years';
import { raw, sql } from '../../db/sql';
import { notFound } from '../../errors';
import type { Work } from '../../work/work';

export interface StoredType {
  id: string;
  name: string;
  paid: boolean;
  archived: boolean;
  addedOn: IsoDate;
  terms: LeaveTerms[];
}

/** The columns of a `StoredType`, from `leave_types t`. */
export const TYPE_COLUMNS = sql`t.id, t.name, t.paid, t.archived, t.added_on,
  (select json_agg(json_build_object('startsOn', starts_on, 'annualQuota', annual_quota,
      'accrual', accrual, 'prorated', prorated, 'carryOverCap', carry_over_cap) order by starts_on)
    from leave_terms where type_id = t.id) as terms`;

export const TYPE_ORDER = ['t.archived', 'not t.paid', 'lower(t.name)'];

export function loadLeaveTypes({ db, institution }: Work): Promise<StoredType[]> {
  return db.all(sql`
    select ${TYPE_COLUMNS} from leave_types t
    where t.institution_id = ${institution.id} order by ${raw(TYPE_ORDER.join())}`);
}

export async function requireType({ db, institution }: Work, id: string): Promise<StoredType> {
  const type = await db.first<StoredType>(sql`
    select ${TYPE_COLUMNS} from leave_types t
    where t.id = ${id} and t.institution_id = ${institution.id}`);
  if (!type) {
    throw notFound('leave type');
  }
  return type;
}

export async function loadYearStarts({ db, institution }: Work): Promise<readonly YearStart[]> {
  const starts = await db.all<YearStart>(sql`
    select starts_on, month from leave_year_starts
    where institution_id = ${institution.id} order by starts_on`);
  return starts.length > 0 ? starts : CALENDAR_YEARS;
}
