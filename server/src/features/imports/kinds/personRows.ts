import { randomUUID } from 'node:crypto';
import type { BankDetails } from '@school-hr/core/contract/paySetup';
import { personFields, type Person } from '@school-hr/core/contract/people';
import { FOREVER } from '@school-hr/core/rules/dates';
import { fullName, withoutZeros } from '@school-hr/core/rules/sheets/text';
import { inForce } from '@school-hr/core/rules/timeline';
import {
  assertMayDecide,
  assertMayManageAccount,
  isAdminRole,
  standsAlone,
  type Subject,
} from '../../../access/admins';
import type { ScopedWork } from '../../../access/scope';
import { showAmount } from '../../../work/localise';
import {
  assertExitFollowsJoining,
  assertMayChange,
  type Employee,
  type NewPerson,
  type PersonEdit,
  type Salary,
} from '../../people';
import type { Row } from '../importer';
import type { Review } from '../review';
import type { PersonValues } from './peopleFields';

type Values = Row<PersonValues>['values'];

export interface RowInReview {
  work: ScopedWork;
  review: Review<PersonValues>;
  row: Row<PersonValues>;
}

/** A row's values, without those that others overrule. `account` is the user whom it is about. */
function wantedBy(
  { review, row }: RowInReview,
  account?: Subject & Partial<Pick<Person, 'email' | 'status'>>,
): Values {
  const { firstName, middleName, lastName, ...values } = row.values;
  values.name = fullName({ name: values.name, firstName, middleName, lastName });
  review.validate(row, 'name', personFields.shape.name, values.name);
  if (values.exitDate) {
    values.status = undefined;
  } else if (values.status === 'inactive' && account?.status !== 'inactive') {
    review.problem(row, 'status', 'Give the exit date of someone who has left: pay runs up to it.');
  }
  if (!values.email && !account?.email) {
    values.checkInRequired = undefined;
  }
  if (account && standsAlone(account.role)) {
    if (values.role && !standsAlone(values.role)) {
      review.notes.add('Admins keep their role, whatever the file says. Change it in People.');
    }
    values.role = personFields.shape.role.parse(account.role);
  }
  return values;
}

/** A number that has only lost its leading zeros is still the stored one. */
function codeOr(stored: string | undefined, given: string | undefined): string | undefined {
  return given === undefined || given === withoutZeros(stored ?? '') ? stored : given;
}

/** A new account number brings its own bank, so nothing of the old account's carries over. */
function bankDetails(values: Values, name: string, before?: BankDetails): BankDetails | undefined {
  const accountNumber = codeOr(before?.accountNumber, values.accountNumber);
  const kept = accountNumber === before?.accountNumber ? before : undefined;
  return accountNumber === undefined
    ? undefined
    : {
        accountNumber,
        accountHolder: values.accountHolder ?? kept?.accountHolder ?? name,
        bankCode: codeOr(kept?.bankCode, values.bankCode) ?? '',
        bankName: values.bankName ?? kept?.bankName ?? '',
      };
}

export async function planNewcomer(
  inReview: RowInReview,
  unlistedAdmin: Subject | undefined,
): Promise<{ person: NewPerson; bank?: BankDetails } | undefined> {
  const { work, review, row } = inReview;
  const values = wantedBy(inReview, unlistedAdmin);
  if (!review.has(row, values, 'code', 'name', 'grossMonthly', 'joinDate', 'branchId')) {
    return undefined;
  }
  const { code, name, email, branchId, joinDate, exitDate, grossMonthly, checkInRequired } = values;
  const { role = 'teacher', department = '', designation = '' } = values;
  if (isAdminRole(role)) {
    await review.check(row, 'role', () => assertMayManageAccount(work, role));
  }
  if (unlistedAdmin) {
    await review.check(row, 'grossMonthly', () => assertMayDecide(work, [unlistedAdmin], 'salary'));
  }
  await review.check(row, 'exitDate', () => assertExitFollowsJoining(values));
  review.list(row, 'added', name, values);
  return {
    person: {
      id: randomUUID(),
      code,
      name,
      email,
      role,
      department,
      designation,
      branchId,
      joinDate,
      exitDate,
      grossMonthly,
      checkInRequired,
    },
    bank: bankDetails(values, name),
  };
}

interface Known {
  person: Employee & Person;
  salaries: readonly Salary[];
  bank?: BankDetails;
}

const NO_BANK = { accountHolder: undefined, bankCode: undefined, bankName: undefined };

export async function planChange(
  inReview: RowInReview,
  { person, salaries, bank }: Known,
): Promise<{ edit?: PersonEdit; bank?: BankDetails }> {
  const { work, review, row } = inReview;
  const values = wantedBy(inReview, person);
  // A rise that an earlier import dated ahead or back is not in force today, yet is already made.
  const isOnRecord = [FOREVER, review.options.salaryFrom ?? FOREVER].some(
    date => showAmount(work, inForce(salaries, date).gross) === values.grossMonthly,
  );
  const details = bankDetails(values, values.name ?? person.name, bank);
  const { accountNumber, accountHolder, bankCode, bankName, ...change } = review.compare(
    row,
    person.name,
    { ...person, ...bank },
    {
      ...values,
      ...(details ?? NO_BANK),
      code: undefined,
      grossMonthly: isOnRecord ? undefined : values.grossMonthly,
    },
  );

  const changed = Object.keys(change) as (keyof typeof change)[];
  for (const field of changed) {
    await review.check(row, field, () => assertMayChange(work, person, { [field]: change[field] }));
  }
  if (change.joinDate || change.exitDate) {
    await review.check(row, change.exitDate ? 'exitDate' : 'joinDate', () =>
      assertExitFollowsJoining({ ...person, ...change }),
    );
  }
  if (change.grossMonthly) {
    review.ask('salaryFrom', row, 'grossMonthly', 'From which date are the changed salaries paid?');
  }
  const changesBank = (accountNumber ?? accountHolder ?? bankCode ?? bankName) !== undefined;
  if (changesBank) {
    await review.check(row, 'accountNumber', () => assertMayDecide(work, [person], 'bank details'));
  }
  // A first e-mail switches check-in on, unless the row says otherwise.
  const { checkInRequired } = change.email ? values : change;
  return {
    edit: changed.length > 0 ? { id: person.id, ...change, checkInRequired } : undefined,
    bank: changesBank ? details : undefined,
  };
}
