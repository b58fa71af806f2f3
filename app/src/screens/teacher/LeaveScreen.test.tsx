import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Alert } from 'react-native';
import { openApp, TEACHER } from '../../../test/phone';
import { confirmSignOut } from '../../components/shared/confirmSignOut';
import { completeSignIn } from '../../services/account';
import { Failure, noConnection } from '../../services/failure';
import { store } from '../../store';
import { signInExpired } from '../../store/slices/account';

const CASUAL = {
  typeId: '0b8f6f0e-6a51-4f55-9f0c-3f1f0c0a0001',
  typeName: 'Casual',
  paid: true,
  year: { start: '2027-01-01', end: '2027-12-31' },
  remaining: 7,
  taken: 3,
  unpaid: 0,
  pending: 2,
};
const apply = jest.fn();
const me = jest.fn();

const press = async (name: string | RegExp, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));

async function submitRequest() {
  await openApp({
    'GET /leave/balances': { items: [CASUAL] },
    'GET /leave': { items: [] },
    'GET /me': me,
    'POST /leave': apply,
    'POST /auth/sign-out': {},
  });
  await press(/Leave/, 'tab');
  await screen.findByText('3 taken · 2 pending');
  await press('Apply for leave');
  await press('Start date');
  await act(async () =>
    screen.UNSAFE_getByType(DateTimePicker).props.onValueChange({}, new Date(2027, 1, 8)),
  );
  fireEvent.changeText(screen.getByLabelText('Reason'), 'A wedding');
  await press('Submit');
}

async function submitOffline() {
  apply.mockRejectedValue(noConnection());
  await submitRequest();
  await screen.findByText('Not sent');
}

async function signInAgain(user = TEACHER) {
  await act(async () => store.dispatch(signInExpired()));
  me.mockReturnValueOnce(user);
  await act(() =>
    completeSignIn({ accessToken: 'new', refreshToken: 'new', authSubject: user.authSubject }),
  );
  await press(/Leave/, 'tab');
}

beforeEach(() => apply.mockReset());

test('the native picker sets the start, and the end follows it', async () => {
  apply.mockResolvedValue({});
  await submitRequest();
  await screen.findByText('Request sent');
  expect(apply.mock.calls).toMatchObject([
    [{ typeId: CASUAL.typeId, start: '2027-02-08', end: '2027-02-08', reason: 'A wedding' }],
  ]);
});

test('a queued request outlasts an expired sign-in and is sent under the same id', async () => {
  await submitOffline();
  apply.mockResolvedValue({});
  await signInAgain();
  expect(await screen.findByText('Sent')).toBeOnTheScreen();
  expect(new Set(apply.mock.calls.map(([{ id }]) => id)).size).toBe(1);
});

test.each([
  [503, 'Not sent'],
  [429, 'Not sent'],
  [403, 'Access denied'],
  [409, 'Refused'],
])('a queued request answered with %i shows %s and keeps its text', async (status, shown) => {
  await submitOffline();
  apply.mockReset().mockRejectedValue(new Failure(status, { code: 'test', message: 'No.' }));
  await signInAgain();
  expect(await screen.findByText(shown)).toBeOnTheScreen();
  expect(screen.getByText('A wedding')).toBeOnTheScreen();
  expect(apply).toHaveBeenCalledTimes(1);
});

test('whoever signs in next neither sees nor sends a queued request', async () => {
  await submitOffline();
  apply.mockReset().mockResolvedValue({});
  await signInAgain({ ...TEACHER, id: 'colleague', employeeId: 'colleague' });
  expect(screen.queryByText('A wedding')).toBeNull();
  expect(apply).not.toHaveBeenCalled();
});

test('signing out warns of unsent drafts, then wipes them', async () => {
  await submitOffline();
  const alert = jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, buttons) => buttons.at(-1).onPress());
  await act(confirmSignOut);
  expect(alert.mock.lastCall[1]).toContain('1 unsent draft');
  expect(store.getState().drafts.queue).toEqual([]);
});
