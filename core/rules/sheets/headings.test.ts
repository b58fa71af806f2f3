import { expect, test } from 'vitest';
import { columnFinder } from './headings';

const find = columnFinder(
  {
    code: ['Employee code', 'ID'],
    joinDate: ['Join date', 'DOJ'],
    salary: ['Gross salary', 'Salary'],
  },
  'INR',
);

test.each([
  ['Emp No.', 'code'],
  ['STAFF_ID', 'code'],
  ['Employee #', 'code'],
  ['No.', undefined],
  ['Date of Joining', 'joinDate'],
  ['joinDate', 'joinDate'],
  ['D.O.J. (dd/mm/yyyy)', 'joinDate'],
  ['Gross Pay INR', 'salary'],
  ['Salary (₹)', 'salary'],
  ['Salary (annual)', undefined],
  ['Net salary', undefined],
])('%s is the heading of %s', (heading, field) => {
  expect([...find([heading]).keys()][0]).toBe(field);
});

test('the surer heading wins, and a tie is left to the user', () => {
  expect(find(['ID', 'Staff no', 'Salary (2026)', 'Salary (2027)'])).toEqual(
    new Map([
      ['code', [1]],
      ['salary', [2, 3]],
    ]),
  );
});
