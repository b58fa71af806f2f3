import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import Share from 'react-native-share';
import { openApp, TEACHER } from '../../../test/phone';
import { store } from '../../store';

const WORKING = '30,000 ÷ 20 days × 2: 9 and 10 February, unpaid leave';
const TOTALS = { gross: '30000.00', lopDeduction: '3000.00', net: '27000.00' };
const PAYSLIP = {
  ...TOTALS,
  id: 'payslip',
  employeeId: TEACHER.employeeId,
  month: '2027-02',
  state: 'published',
  workingDays: 20,
  paidDays: 18,
  lopDays: 2,
  lines: [{ kind: 'lop', label: 'Leave without pay', amount: '3000.00', working: WORKING }],
  yearToDate: { ...TOTALS, firstMonth: '2027-01' },
};
const PDF_URL = 'data:application/pdf;base64,JVBERi0=';

const tap = async name => fireEventAsync.press(await screen.findByRole('button', { name }));

async function openPayslip(payslip = PAYSLIP) {
  await openApp({
    'GET /payslips': { items: [payslip], nextCursor: null },
    'GET /payslips/:id': payslip,
    'GET /payslips/:id/print': { html: '<h1>Payslip</h1>' },
    'GET /payslips/:id/pdf': { type: 'application/pdf' },
  });
  await fireEventAsync.press(await screen.findByRole('tab', { name: 'Payslips' }));
  await tap(/Net pay for February 2027/);
  await screen.findByText('Year to date');
}

test('a tap on a line shows its working', async () => {
  await openPayslip();
  expect(screen.queryByText(WORKING)).toBeNull();
  await tap(/Leave without pay/);
  expect(screen.getByText(WORKING)).toBeOnTheScreen();
});

test('the print view is a web view with no address and no scripts, and shares the PDF', async () => {
  global.FileReader = class {
    result = PDF_URL;
    readAsDataURL() {
      this.onload();
    }
  };
  await openPayslip();
  await tap('Print view');
  const { props } = await screen.findByLabelText('Printable payslip');
  expect([props.source, props.javaScriptEnabled]).toEqual([{ html: '<h1>Payslip</h1>' }, false]);

  await tap('Share PDF');
  await waitFor(() => expect(JSON.stringify(Share.open.mock.lastCall)).toContain(PDF_URL));
});

test.each([
  ['one’s own payslips are', TEACHER.employeeId, true],
  ['another person’s payslips are not', 'colleague', false],
])('%s kept on the phone', async (_, employeeId, isKept) => {
  await openPayslip({ ...PAYSLIP, employeeId });
  expect(JSON.stringify(store.getState().offlineCopies).includes('27000.00')).toBe(isKept);
});
