import type { IsoDate } from '@school-hr/core/rules/dates';
import { sql, when, type Sql } from '../../db/sql';
import type { Work } from '../../work/work';

/** Some dates, for the whole institution or for some of its employees. */
export interface Span {
  start: IsoDate;
  end: IsoDate;
  employeeIds?: readonly string[];
}

/** A condition on any table with a row for an employee and a date. */
export function within({ institution }: Work, { start, end, employeeIds }: Span): Sql {
  return sql`institution_id = ${institution.id} and date between ${start} and ${end}
    ${when(employeeIds, sql`and employee_id = any(${employeeIds})`)}`;
}

/** For `loadDays`: the days of a span that have a record, or may need one. */
export function daysThatMatter(work: Work, span: Span): Sql {
  const wanted = within(work, span);
  return sql`
    select employee_id, date from attendance where ${wanted}
    union select employee_id, date from leave_days where ${wanted}
    union select employee_id, date
      from (select institution_id, id as employee_id from employees) as staff
        join (select distinct institution_id, date from closed_days) as closed using (institution_id)
      where ${wanted}`;
}
