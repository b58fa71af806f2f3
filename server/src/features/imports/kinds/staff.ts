import { personFields } from '@school-hr/core/contract/people';
import { groupBy } from '@school-hr/core/rules/grouping';
import { fullName, tidy, withoutZeros } from '@school-hr/core/rules/sheets/text';
import { isInScope, usersInView, type ScopedWork } from '../../../access/scope';
import { sql } from '../../../db/sql';
import { findEmployees, type Employee } from '../../people';
import type { Fields, Row } from '../importer';
import type { Review } from '../review';
import { nameFields, type NameValues } from './commonFields';

/** What says whom a row is about. */
export type Who = NameValues & { code: string };

export const WHO_FIELDS: Fields<Who> = {
  code: {
    label: 'Employee code',
    headings: [
      'Empno',
      'Empid',
      'Empcode',
      'Staffid',
      'Employeeid',
      'Code',
      'Payroll number',
      'SIS ID',
      'ID',
    ],
    type: 'code',
    schema: personFields.shape.code,
  },
  ...nameFields('Employee'),
};

const keyOf = (text: string): string => tidy(text).toLowerCase();

/** Finds employees by code. A spreadsheet turns 007 into 7, which still finds someone of the same name. */
export function codeFinder<Found extends Employee>(
  staff: readonly Found[],
): (code: string, name?: string) => Found | undefined {
  const byCode = new Map(staff.map(employee => [keyOf(employee.code), employee]));
  const byNumber = groupBy(staff, employee => withoutZeros(employee.code));
  return (code, name = '') =>
    byCode.get(keyOf(code)) ??
    byNumber.get(code)?.find(employee => keyOf(employee.name) === keyOf(name));
}

/** Pairs rows with the employees within reach whom they name: by code or, failing one, by name. */
export async function withEmployees<Given extends Row<Who>>(
  work: ScopedWork,
  rows: readonly Given[],
  review: Pick<Review<Who>, 'problem' | 'has'>,
): Promise<{ row: Given; employee: Employee }[]> {
  const staff = await findEmployees(work, await usersInView(work));
  const findByCode = codeFinder(staff);
  const byName = groupBy(staff, employee => keyOf(employee.name));
  const nobody = isInScope(work, { branchId: null }) ? 'Nobody' : 'Nobody in your branch';

  return rows.flatMap(row => {
    const { code } = row.values;
    const name = fullName(row.values);
    const [employee, namesake] = code
      ? [findByCode(code, name)]
      : (byName.get(keyOf(name ?? '')) ?? []);
    if (employee && !namesake) {
      return { row, employee };
    }
    if (code) {
      review.problem(row, 'code', `${nobody} has the code ${code}. Import the staff first.`);
    } else if (name) {
      review.problem(
        row,
        'name',
        `${namesake ? 'More than one person' : nobody} has that name. Give the employee code.`,
      );
    } else {
      review.has(row, {}, 'code');
    }
    return [];
  });
}

/** The rows of a template about the present staff. */
export async function activeStaff(work: ScopedWork): Promise<Employee[]> {
  return findEmployees(
    work,
    sql`${await usersInView(work)} and u.active_until >= ${work.today} order by length(e.code), e.code`,
  );
}
