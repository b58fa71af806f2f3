import { fireEvent, screen } from '@testing-library/react-native';
import { setGenericPassword } from 'react-native-keychain';
import { openApp, TEACHER } from '../../test/phone';
import { serverAddress } from '../services/transport';

test('a new phone asks for the school’s address, then signs in and keeps its tokens in the keychain', async () => {
  const tokens = { accessToken: 'access', refreshToken: 'refresh', authSubject: 'subject' };
  await openApp(
    {
      'GET /health': {},
      'POST /auth/start': { challengeId: 'challenge' },
      'POST /auth/verify': tokens,
      'GET /me': TEACHER,
    },
    null,
  );

  fireEvent.changeText(
    await screen.findByLabelText('Your school’s address'),
    ' HR.school.test/home ',
  );
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
  fireEvent.changeText(await screen.findByLabelText('E-mail'), TEACHER.email);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  fireEvent.changeText(await screen.findByLabelText('Sign-in code'), '123 456');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  expect(serverAddress()).toBe('https://hr.school.test');
  expect(JSON.parse(setGenericPassword.mock.lastCall[1])).toEqual(tokens);
});
