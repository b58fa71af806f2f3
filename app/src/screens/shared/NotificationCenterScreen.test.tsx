import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openApp } from '../../../test/phone';
import { navigator } from '../../navigation/go';

const notification = (kind, text) => ({
  id: text,
  userId: 'user',
  kind,
  refId: 'record',
  text,
  read: false,
  date: '2027-01-31',
  time: '16:05',
});

/** The items are already there for the list, and are news to the first held poll. */
function feedOf(items) {
  return ({ since }) =>
    since === 'after' ? new Promise(() => {}) : { items, nextCursor: since ? 'after' : 'before' };
}

test.each([
  ['leave_decided', 'LeaveRequest', { id: 'record' }],
  ['marked_absent', 'MyAttendance', { refId: 'record' }],
  ['payslip_published', 'Payslip', { id: 'record' }],
  ['notice_posted', 'Notices', { id: 'record' }],
  ['evaluation_due', 'ScoringList', { cycleId: 'record' }],
  ['evaluation_released', 'Evaluation', { id: 'record' }],
])('the banner for %s opens %s and marks it read', async (kind, name, params) => {
  const markRead = jest.fn(() => ({}));
  await openApp({
    'GET /notifications': feedOf([notification(kind, 'News')]),
    'POST /notifications/:id/read': markRead,
  });

  fireEvent.press(await screen.findByText('News'));

  await waitFor(() => expect(markRead).toHaveBeenCalledWith({ id: 'News' }));
  expect(navigator.getCurrentRoute()).toMatchObject({ name, params });
});

test('several at once share a banner that opens the center, where an unknown kind does no harm', async () => {
  await openApp({
    'GET /notifications': feedOf([
      notification('notice_posted', 'Sports day'),
      notification('from_a_later_version', 'Hello'),
    ]),
  });

  fireEvent.press(await screen.findByText('2 new notifications'));

  expect(await screen.findAllByText('Yesterday, 16:05')).toHaveLength(2);
  expect(screen.getByText('Hello')).toBeOnTheScreen();
});
