import { fireEvent, screen } from '@testing-library/react-native';
import { Passkey } from 'react-native-passkey';
import { openApp } from '../../../test/phone';

test('a phone makes a passkey from the server’s options, and sends it to the server', async () => {
  const options = { challenge: 'abc' };
  const add = jest.fn(() => ({ id: 'passkey' }));
  Passkey.create.mockResolvedValue({ id: 'credential' });
  await openApp({
    'POST /me/passkeys/start': { challengeId: 'challenge', options },
    'POST /me/passkeys': add,
  });

  fireEvent.press(await screen.findByRole('button', { name: 'Account menu' }));
  fireEvent.press(await screen.findByText('Passkeys and devices'));
  fireEvent.press(await screen.findByText('Add a passkey'));

  expect(await screen.findByText('Passkey added')).toBeOnTheScreen();
  expect(Passkey.create).toHaveBeenCalledWith(options);
  expect(add).toHaveBeenCalledWith({ challengeId: 'challenge', credential: { id: 'credential' } });
});
