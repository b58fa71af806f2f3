import * as z from 'zod';
import { date, email } from '@school-hr/core/contract/fields';
import { personFields, type Person } from '@school-hr/core/contract/people';
import { differences } from '@school-hr/core/rules/changes';
import type { IsoDate } from '@school-hr/core/rules/dates';
import { addPerson, editPerson } from '../../services/people';

const common = personFields.extend({ from: date, salaryFrom: date, correctsSalary: z.boolean() });

export const personForm = z.discriminatedUnion('withoutApp', [
  common.extend({ withoutApp: z.literal(false), email }),
  common.extend({ withoutApp: z.literal(true), email: z.string().transform(() => null) }),
]);
export type PersonValues = z.input<typeof personForm>;

export function personDefaults(known: Partial<Person>, today: IsoDate): PersonValues {
  return {
    name: '',
    code: '',
    role: 'teacher',
    department: '',
    designation: '',
    branchId: '',
    joinDate: today,
    grossMonthly: '',
    status: 'active',
    exitDate: null,
    ...known,
    email: known.email ?? '',
    withoutApp: known.email === null,
    checkInRequired: known.email ? (known.checkInRequired ?? true) : true,
    from: today,
    salaryFrom: today,
    correctsSalary: false,
  };
}

/** An edit sends only what changed, so that it undoes nothing that a colleague changed meanwhile. */
export function savePerson(
  id: string,
  before: Person | undefined,
  form: z.output<typeof personForm>,
): Promise<Person> {
  // The form shows the exit date only while the status is inactive.
  const values = { ...form, exitDate: form.status === 'inactive' ? form.exitDate : undefined };
  if (!before) {
    return addPerson({ ...values, id });
  }
  const { from, salaryFrom, correctsSalary } = values;
  return editPerson({
    ...differences(before, values),
    id,
    from,
    salaryFrom: correctsSalary ? undefined : salaryFrom,
  });
}
