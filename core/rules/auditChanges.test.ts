import { expect, test } from 'vitest';
import { describeChanges } from './auditChanges';
import { inWords } from './auditWords';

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
  [{ code: '2021-03' }, 'Code', '2021-03'],
  [{ branchId: null }, 'Branch', 'All branches'],
  [{ branchId: KNOWN, branchName: 'North' }, 'Branch', 'North'],
  [{ kind: 'makeup', note: '' }, 'Kind', 'Make-up day'],
  [{ lopDeduction: '5' }, 'Leave without pay', '₹5.00'],
  [{ split: [{ id: GONE, name: 'Basic', percent: 50 }] }, 'Salary split', 'Basic · 50%'],
  [{ weekdayOffs: [{ nth: 2, weekday: 6 }] }, 'Each month', '2nd Saturday off'],
  [{ branchId: KNOWN }, 'Branch', 'North'],
  [{ teacherIds: [KNOWN, GONE] }, 'Teachers', 'North, Since deleted'],
  [{ role: 'branch_admin' }, 'Role', 'Branch Admin'],
  [{ status: 'on_leave' }, 'Status', 'On leave'],
  [{ reason: 'see_doctor' }, 'Reason', 'see_doctor'],
  [{ paid: false }, 'Paid', 'No'],
  [{ absent: '' }, 'Absent', 'Nobody'],
  [{ week: [1, 1, 0, 0, 0, 0.5, 0] }, 'Week', 'Monday and Tuesday, half day Saturday'],
  [{ lines: [{ label: 'Bus', amount: '5.00', quantity: null }] }, 'Lines', 'Bus · ₹5.00'],
])('%o reads %s: %s', (fields, label, after) => {
  expect(describeChanges(null, fields, glossary)).toEqual([{ label, before: null, after }]);
});

test('a start comes before its end, and an emptied field says so', () => {
  const after = { end: '2027-02-10', start: '2027-02-09', activeUntil: '9999-12-31' };
  expect(describeChanges({ activeUntil: '2027-03-01' }, after, glossary)).toMatchObject([
    { label: 'Start' },
    { label: 'End' },
    { before: '1 Mar 2027', after: 'None' },
  ]);
});
