import type { BankDetails } from '@school-hr/core/contract/paySetup';
import { plural } from '@school-hr/core/rules/format';
import { fullName } from '@school-hr/core/rules/sheets/text';
import { isAdminRole } from '../../../access/admins';
import { branchInView, isInScope, type ScopedWork } from '../../../access/scope';
import { sql } from '../../../db/sql';
import { bankDetailsOf, saveBankDetails } from '../../paySetup';
import {
  addPeople,
  editPeople,
  everyPerson,
  findEmployees,
  findUnlistedAdmins,
  salariesOf,
  type NewPerson,
  type PersonEdit,
} from '../../people';
import type { Importer, Row } from '../importer';
import type { Review } from '../review';
import { firstFew } from './commonFields';
import { emailCheck } from './emails';
import { peopleFields, type PersonValues } from './peopleFields';
import { planChange, planNewcomer } from './personRows';
import { codeFinder } from './staff';

interface Plan {
  newcomers: NewPerson[];
  edits: PersonEdit[];
  /** By employee. */
  accounts: Map<string, BankDetails>;
  newAdmins: string[];
}

async function planRows(
  work: ScopedWork,
  rows: readonly Row<PersonValues>[],
  review: Review<PersonValues>,
): Promise<Plan> {
  const staff = await everyPerson(work);
  const ids = staff.map(({ id }) => id);
  const salaries = await salariesOf(work, ids);
  const banks = await bankDetailsOf(work, ids);
  const unlistedAdmins = await findUnlistedAdmins(
    work,
    rows.map(({ values }) => values),
  );
  const checkEmail = await emailCheck(work, rows, review);
  const findByCode = codeFinder(staff);

  const plan: Plan = { newcomers: [], edits: [], accounts: new Map(), newAdmins: [] };
  function include({ id, role }: PersonEdit, name: string, bank?: BankDetails): void {
    if (bank) {
      plan.accounts.set(id, bank);
    }
    if (role && isAdminRole(role)) {
      plan.newAdmins.push(name);
    }
  }

  for (const row of rows) {
    const { code, email = '' } = row.values;
    const person = code ? findByCode(code, fullName(row.values)) : undefined;
    if (code && !review.isFirst(row, 'code', person?.code ?? code)) {
      continue;
    }
    if (!person) {
      checkEmail(row, unlistedAdmins.get(email)?.userId);
      const newcomer = await planNewcomer({ work, review, row }, unlistedAdmins.get(email));
      if (newcomer) {
        plan.newcomers.push(newcomer.person);
        include(newcomer.person, newcomer.person.name, newcomer.bank);
      }
    } else if (isInScope(work, person)) {
      checkEmail(row, person.userId);
      const known = { person, salaries: salaries.get(person.id) ?? [], bank: banks.get(person.id) };
      const { edit, bank } = await planChange({ work, review, row }, known);
      plan.edits.push(...(edit ? [edit] : []));
      include(edit ?? { id: person.id }, person.name, bank);
    } else {
      review.problem(row, 'code', 'An employee of another branch has that code.');
    }
  }
  return plan;
}

export const peopleImporter: Importer<PersonValues> = {
  tables: 'users, employees, postings, salaries, bank_accounts',
  fields: peopleFields,

  async plan(work, rows, review) {
    const { newcomers, edits, accounts, newAdmins } = await planRows(work, rows, review);
    const withoutEmail = newcomers.flatMap(({ email, name }) => (email ? [] : name));
    if (withoutEmail.length > 0) {
      const count = plural(withoutEmail.length, 'person', 'people');
      review.notes.add(`${count} without an e-mail cannot sign in: ${firstFew(withoutEmail)}.`);
    }
    if (newAdmins.length > 0) {
      review.notes.add(
        `With an admin role, these people will see salaries: ${firstFew(newAdmins)}.`,
      );
    }

    return async () => {
      await addPeople(work, newcomers);
      const holders = await findEmployees(work, sql`e.id = any(${[...accounts.keys()]})`);
      await saveBankDetails(
        work,
        holders.flatMap(employee => {
          const details = accounts.get(employee.id);
          return details ? { employee, details } : [];
        }),
      );
      await editPeople(work, edits, { salaryFrom: review.options.salaryFrom });
    };
  },
};

export async function peopleToExport(work: ScopedWork, askedBranchId?: string): Promise<object[]> {
  const branchId = await branchInView(work, askedBranchId);
  const staff = (await everyPerson(work)).filter(
    person => person.branchId === (branchId ?? person.branchId),
  );
  const banks = await bankDetailsOf(
    work,
    staff.map(({ id }) => id),
  );
  return staff.map(person => ({ ...person, ...banks.get(person.id) }));
}
