import { expect, test } from 'vitest';
import { describeChanges, inWords } from './auditWords';

const [KNOWN, GONE] = [1, 2].map(digit => `00000000-0000-0000-0000-00000000000${digit}`);
const glossary = {
  currency: { code: 'INR', digits: 2 },
  nameOf: id => (id === KNOWN ? 'North' : undefined),
};

test('an action reads as words', () => {
  expect(inWords('pay_rule.added')).toBe('Pay rule added');
});

test.each([
  [{ grossMonthly: '120000' }, 'Monthly salary', '₹1,20,000.00'],
  [{ code: '120000' }, 'Code', '120000'],
  [{ joinDate: '2027-02-09' }, 'Join date', '9 Feb 2027'],
  [{ firstMonth: '2027-02' }, 'First month', 'February 2027'],
  [{ activeUntil: '9999-12-31' }, 'Can sign in until', 'None'],
  [{ branchId: KNOWN }, 'Branch', 'North'],
  [{ teacherIds: [KNOWN, GONE] }, 'Teachers', 'North, Since deleted'],
  [{ role: 'branch_admin' }, 'Role', 'Branch Admin'],
  [{ status: 'on_leave' }, 'Status', 'On leave'],
  [{ reason: 'see_doctor' }, 'Reason', 'see_doctor'],
  [{ paid: false }, 'Paid', 'No'],
  [{ absent: [] }, 'Absent', 'None'],
  [{ week: [1, 1, 0, 0, 0, 0.5, 0] }, 'Week', 'Mon, Tue, Sat (half)'],
  [
    { lines: [{ label: 'Bus', amount: '5.00', quantity: null }] },
    'Lines',
    'Label: Bus · Amount: ₹5.00',
  ],
])('%o reads %s: %s', (fields, label, after) => {
  expect(describeChanges(null, fields, glossary)).toEqual([{ label, before: null, after }]);
});
