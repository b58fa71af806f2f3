import { email, line } from '@school-hr/core/contract/fields';
import { formatCount } from '@school-hr/core/rules/format';
import { branchInView, type ScopedWork } from '../../../access/scope';
import { sql, when } from '../../../db/sql';
import type { Choice, Field, Fields } from '../importer';

export interface NameValues {
  name: string;
  firstName: string;
  middleName: string;
  lastName: string;
}

export function nameFields(whose: 'Employee' | 'Student'): Fields<NameValues> {
  const part = { type: 'text', readOnly: true } as const;
  return {
    name: {
      label: 'Name',
      headings: ['Full name', `${whose} name`, `${whose} full name`, whose],
      type: 'text',
      schema: line(),
      parts: ['firstName', 'lastName'],
    },
    firstName: { ...part, label: 'First name', headings: ['Given name', 'Forename', 'First'] },
    middleName: { ...part, label: 'Middle name', headings: ['Middle'] },
    lastName: { ...part, label: 'Last name', headings: ['Surname', 'Family name', 'Last'] },
  };
}

export function emailField(whose: 'Employee' | 'Student'): Field<string> {
  return {
    label: 'E-mail',
    headings: [
      'Email address',
      'Email ID',
      ...[whose, 'Work', 'Official', 'School'].map(kind => `${kind} email`),
      'Mail ID',
      'Mail',
    ],
    type: 'code',
    schema: email,
    otherwise: 'No sign-in',
  };
}

/** The branches within reach, by name. Where there is only one, a file need not name it. */
export async function branchField(work: ScopedWork): Promise<Field<string>> {
  const own = await branchInView(work);
  const choices = await work.db.all<Choice<string>>(sql`
    select id as value, name as label, array[id::text] as also from branches
    where institution_id = ${work.institution.id} ${when(own, sql`and id = ${own}`)} order by lower(name)`);
  const only = choices.length === 1 ? choices[0] : undefined;
  return {
    label: 'Branch',
    headings: [
      'Branch name',
      'Campus',
      'Campus name',
      'Branch ID',
      'School',
      'School name',
      'Site',
      'Location',
    ],
    type: 'choice',
    choices,
    fallback: only?.value,
    otherwise: only?.label,
  };
}

const MOST_NAMED = 20;

/** "Asha, Ben, Chitra and 12 more" */
export function firstFew(names: readonly string[]): string {
  const listed = names.slice(0, MOST_NAMED).join(', ');
  return names.length > MOST_NAMED
    ? `${listed} and ${formatCount(names.length - MOST_NAMED)} more`
    : listed;
}
