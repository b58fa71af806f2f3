import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Alert } from 'react-native';
import { openApp, TEACHER } from '../../../test/phone';
import { go } from '../../navigation/go';
import { store } from '../../store';

const ADMIN = { ...TEACHER, role: 'admin', can: { 'payroll.manage': 'institution' } };
const TOTALS = {
  gross: '30000.00',
  allowances: '0.00',
  lopDeduction: '3000.00',
  otherDeductions: '0.00',
  employerContributions: '0.00',
  net: '27000.00',
};
const RUN = {
  id: 'run',
  month: '2027-01',
  state: 'draft',
  branchName: null,
  calculatedOn: '2027-02-01',
  calculatedTime: '09:00',
  finalizedOn: null,
  publishedOn: null,
  headcount: 1,
  totals: TOTALS,
  canManage: true,
};
const PAYSLIP = {
  ...TOTALS,
  id: 'payslip',
  name: 'Meera Nair',
  state: 'draft',
  workingDays: 20,
  paidDays: 18,
  lines: [],
  manualLines: [],
  change: null,
  canEdit: true,
};

async function openRun(replies = {}, review = {}) {
  await openApp(
    {
      'GET /payroll/runs/:id': RUN,
      'GET /payroll/runs/:id/payslips': { items: [PAYSLIP], nextCursor: null },
      'GET /payroll/runs/:id/review': { undecided: 0, openItems: [], concerns: {}, ...review },
      ...replies,
    },
    ADMIN,
  );
  await screen.findByRole('tab', { name: /Payroll/ });
  await act(async () => go('PayrollRun', { id: RUN.id }));
  await screen.findByText('Meera Nair');
}

async function tap(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

test('Finalize asks first, naming the total, and no pay is kept on the device', async () => {
  const alert = jest.spyOn(Alert, 'alert');
  const finalize = jest.fn(() => RUN);
  await openRun({ 'POST /payroll/runs/:id/finalize': finalize });
  await tap('Finalize');
  const [title, message, [, accept]] = alert.mock.lastCall;
  expect([title, message]).toEqual([
    'Finalize January 2027?',
    expect.stringContaining('₹27,000.00'),
  ]);
  expect(finalize).not.toHaveBeenCalled();
  await act(async () => accept.onPress());
  expect(finalize).toHaveBeenCalledWith({ id: RUN.id });
  expect(JSON.stringify(store.getState().offlineCopies)).not.toContain('27000');
});

test('Finalize lists the open items instead, while any is undecided', async () => {
  const item = {
    id: 'leave',
    kind: 'leave',
    name: 'Arjun Rao',
    people: 1,
    start: '2027-01-11',
    end: '2027-01-12',
  };
  await openRun({}, { undecided: 1, openItems: [item] });
  await screen.findByText('1 open item');
  await tap('Finalize');
  expect(await screen.findByText('Leave request · 11 Jan – 12 Jan 2027')).toBeOnTheScreen();
});

test('a quantity times a rate is totalled as it is typed, and saved', async () => {
  const edit = jest.fn(() => PAYSLIP);
  await openRun({ 'PATCH /payslips/:id': edit });
  await tap(/Meera Nair/);
  await tap('Edit lines');
  fireEvent.changeText(await screen.findByLabelText('What for'), 'Lectures');
  fireEvent.changeText(screen.getByLabelText('Quantity'), '14');
  fireEvent.changeText(screen.getByLabelText('Rate (INR)'), '600');
  expect(screen.getByText('₹8,400.00')).toBeOnTheScreen();
  await tap('Save');
  const manualLines = [{ kind: 'allowance', label: 'Lectures', amount: '600', quantity: 14 }];
  await waitFor(() => expect(edit).toHaveBeenCalledWith({ id: PAYSLIP.id, manualLines }));
});
