import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openApp, TEACHER } from '../../../test/phone';
import { noConnection } from '../../services/failure';

const HEAD = {
  ...TEACHER,
  role: 'branch_admin',
  can: { ...TEACHER.can, 'leave.manage': 'branch' },
};
const REQUEST = {
  id: 'request',
  kind: 'leave',
  ask: 'leave',
  state: 'pending',
  employeeName: 'Meera Nair',
  typeName: 'Casual',
  start: '2027-02-08',
  end: '2027-02-10',
  days: 3,
  unpaidDays: 0,
  reason: 'Wedding',
  askedOn: '2027-02-01',
  mayDecide: true,
};
const reject = jest.fn();

async function press(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

async function openRequest(details = {}) {
  await openApp(
    {
      'GET /approvals': { items: [REQUEST], nextCursor: null, counts: { leave: 1, correction: 0 } },
      'GET /leave/:id': { ...REQUEST, ...details },
      'POST /leave/:id/reject': reject,
    },
    HEAD,
  );
  fireEvent.press(await screen.findByRole('tab', { name: 'Approvals, 1 waiting' }));
  await press(/Meera Nair/);
}

test('Reject needs a comment, which outlives a failed save', async () => {
  reject.mockRejectedValueOnce(noConnection()).mockResolvedValueOnce({});
  await openRequest();

  await press('Reject');
  expect(await screen.findByText('Give a reason')).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Comment'), 'Inspection week');
  await press('Reject');
  expect(await screen.findByText('No connection')).toBeOnTheScreen();
  await press('Reject');

  await waitFor(() => expect(screen.queryByLabelText('Comment')).toBeNull());
  expect(reject.mock.calls.flat()).toEqual(
    Array(2).fill({ id: 'request', comment: 'Inspection week' }),
  );
});

test('a request that was decided meanwhile says by whom, and offers no buttons', async () => {
  await openRequest({ state: 'approved', reviewerName: 'Asha Menon', mayDecide: false });

  expect(
    await screen.findByText('Asha Menon has already approved this request.'),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Approve' })).toBeNull();
});
