import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openApp } from '../../../test/phone';
import { noConnection } from '../../services/failure';

const ABSENCE = { date: '2027-02-01', state: 'absent', record: { status: 'absent' }, due: 1 };
const request = jest.fn();

async function openTheAbsence() {
  await openApp({
    'GET /attendance/month': {
      days: [ABSENCE, { date: '2027-02-02', state: 'on_leave', record: null }],
      totals: { present: 0, late: 0, outside: 0, absent: 1, held: 0, onLeave: 1, minutes: 0 },
    },
    'GET /attendance/day': { ...ABSENCE, employeeId: 'employee', history: [], mayRequest: true },
    'POST /corrections': request,
  });
  fireEvent.press(await screen.findByRole('tab', { name: 'Attendance' }));
  expect(await screen.findByRole('button', { name: 'Tue 2 Feb 2027, On leave' })).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Mon 1 Feb 2027, Absent' }));
}

test('a correction that fails to send keeps its reason, and goes again under the same id', async () => {
  request.mockRejectedValueOnce(noConnection()).mockResolvedValue({});
  await openTheAbsence();
  fireEvent.press(await screen.findByRole('button', { name: 'Request a correction' }));
  fireEvent.changeText(screen.getByLabelText('Reason'), 'Flat battery');
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  expect(await screen.findByText('No connection')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  await waitFor(() => expect(screen.queryByLabelText('Reason')).toBeNull());
  const [[first], [second]] = request.mock.calls;
  expect(first).toMatchObject({ date: '2027-02-01', reason: 'Flat battery' });
  expect(second).toEqual(first);
});
