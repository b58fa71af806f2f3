import { fireEvent, screen } from '@testing-library/react-native';
import { setGenericPassword } from 'react-native-keychain';
import { Passkey } from 'react-native-passkey';
import { openApp, TEACHER } from '../../../test/phone';
import { store } from '../../store';
import { preferred } from '../../store/slices/preferences';

const options = { challenge: 'abc', rpId: 'hr.school.test' };
const tokens = { accessToken: 'access', refreshToken: 'refresh', authSubject: 'subject' };
const verify = jest.fn(() => tokens);

async function tryPasskey() {
  store.dispatch(preferred({ serverUrl: 'https://hr.school.test' }));
  await openApp(
    {
      'POST /auth/passkey/start': { challengeId: 'challenge', options },
      'POST /auth/passkey/verify': verify,
      'GET /me': TEACHER,
    },
    null,
  );
  fireEvent.changeText(await screen.findByLabelText('E-mail'), TEACHER.email);
  fireEvent.press(screen.getByRole('button', { name: /Use a passkey/ }));
}

test('the phone’s passkey signs in, and the tokens go to the keychain', async () => {
  Passkey.get.mockResolvedValue({ id: 'credential' });
  await tryPasskey();
  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  expect(Passkey.get).toHaveBeenCalledWith(options);
  expect(verify).toHaveBeenCalledWith({
    challengeId: 'challenge',
    credential: { id: 'credential' },
  });
  expect(JSON.parse(setGenericPassword.mock.lastCall[1])).toEqual(tokens);
});

test.each([
  ['UserCancelled', /No passkey was used/],
  ['NoCredentials', /This phone has no passkey/],
])('after %s it says why, and the code is still on offer', async (error, message) => {
  Passkey.get.mockRejectedValue({ error });
  await tryPasskey();
  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send code' })).toBeEnabled();
  expect(verify).not.toHaveBeenCalled();
});
