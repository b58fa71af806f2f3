import { randomUUID } from 'node:crypto';
import { studentFields, type Student, type StudentFields } from '@school-hr/core/contract/students';
import { isEmpty } from '@school-hr/core/rules/changes';
import { plural } from '@school-hr/core/rules/format';
import { fullName, tidy, withoutZeros, wordsOf } from '@school-hr/core/rules/sheets/text';
import { classKey } from '@school-hr/core/rules/students';
import { everyStudent, lockStudents, saveStudents, type Enrolment } from '../../students';
import type { Importer } from '../importer';
import { branchField, emailField, nameFields, type NameValues } from './commonFields';
import { emailCheck } from './emails';

type Values = NameValues & Omit<StudentFields, 'email'> & { section: string; email: string | null };

function seatOf({ branchId, className, rollNo }: Omit<StudentFields, 'name'>): string {
  return [branchId, classKey(tidy(className)), tidy(rollNo).toLowerCase()].join('\n');
}

/** The name counts, since next year's list gives the seat to a child with no part in its attendance. */
function identityOf({ name, branchId, className, rollNo }: StudentFields): string {
  return [seatOf({ branchId, className, rollNo: withoutZeros(rollNo) }), ...wordsOf(name)].join();
}

const { shape } = studentFields;

/** A student is known by their e-mail, which lets a file move them, or else by name, class and roll number. */
export const studentImporter: Importer<Values> = {
  tables: 'users, students, classes',

  fields: async work => ({
    ...nameFields('Student'),
    rollNo: {
      label: 'Roll number',
      headings: [
        'Roll',
        'Student number',
        'Register number',
        'Reg no',
        'Admission number',
        'Adm no',
        'SIS ID',
      ],
      type: 'code',
      schema: shape.rollNo,
    },
    className: {
      label: 'Class',
      headings: [
        'Class name',
        'Class and section',
        'Class section',
        'Grade',
        'Standard',
        'Std',
        'Form',
        'Year group',
        'Homeroom',
        'Batch',
      ],
      type: 'text',
      schema: shape.className,
    },
    section: {
      label: 'Section',
      headings: ['Sec', 'Division', 'Div'],
      type: 'code',
      readOnly: true,
    },
    branchId: await branchField(work),
    email: emailField('Student'),
  }),

  async plan(work, rows, review) {
    await lockStudents(work);
    const students = await everyStudent(work);
    const byEmail = new Map(students.map(student => [student.email, student]));
    const withEmail = (email?: string): Student | undefined =>
      email ? byEmail.get(email) : undefined;
    const foundByEmail = new Set(rows.map(({ values }) => withEmail(values.email)));
    const others = students.filter(student => !foundByEmail.has(student));
    const bySeat = new Map(others.map(student => [seatOf(student), student]));
    const byIdentity = new Map(others.map(student => [identityOf(student), student]));
    const checkEmail = await emailCheck(work, rows, review);

    const enrolments: Enrolment[] = [];
    for (const row of rows) {
      const { rollNo, branchId, email, section } = row.values;
      const className =
        row.values.className && [row.values.className, section ?? []].flat().join(' ');
      const fields = { name: fullName(row.values), rollNo, className, branchId, email };
      if (
        !review.has(row, fields, 'name', 'rollNo', 'className', 'branchId') ||
        !review.isFirst(row, 'rollNo', seatOf(fields))
      ) {
        continue;
      }
      review.validate(row, 'name', shape.name, fields.name);
      review.validate(row, 'className', shape.className, className);
      const staying = bySeat.get(seatOf(fields));
      const before = withEmail(email) ?? byIdentity.get(identityOf(fields));
      if (staying && staying !== before) {
        review.problem(
          row,
          'rollNo',
          `${staying.name} has that roll number in ${staying.className}.`,
        );
      }
      checkEmail(row, before?.userId);
      if (!before) {
        review.list(row, 'added', fields.name, fields);
        enrolments.push({ id: randomUUID(), fields });
        continue;
      }
      const staysInClass = classKey(tidy(before.className)) === classKey(fields.className);
      const change = review.compare(row, before.name, before, {
        ...fields,
        ...(staysInClass && { className: before.className }),
      });
      if (!isEmpty(change)) {
        enrolments.push({ id: before.id, before, fields: { ...before, ...change } });
      }
    }

    const withoutEmail = enrolments.filter(({ before, fields }) => !before && !fields.email).length;
    if (withoutEmail > 0) {
      review.notes.add(`${plural(withoutEmail, 'student')} without an e-mail cannot sign in.`);
    }
    return () => saveStudents(work, enrolments);
  },
};
