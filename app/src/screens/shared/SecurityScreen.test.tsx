import { fireEvent, screen } from '@testing-library/react-native';
import { Passkey } from 'react-native-passkey';
import { openApp } from '../../../test/phone';

test('a phone makes a passkey from the server’s options, and it joins the list', async () => {
  const options = { challenge: 'abc' };
  const passkey = { id: 'key', name: 'Android app', addedOn: '2027-02-01', lastUsedOn: null };
  const add = jest.fn(() => passkey);
  Passkey.create.mockResolvedValue({ id: 'credential' });
  await openApp({
    'GET /me/passkeys': () => ({ items: add.mock.calls.map(() => passkey), nextCursor: null }),
    'POST /me/passkeys/start': { challengeId: 'challenge', options },
    'POST /me/passkeys': add,
  });

  fireEvent.press(await screen.findByRole('button', { name: 'Account menu' }));
  fireEvent.press(await screen.findByText('Passkeys and devices'));
  fireEvent.press(await screen.findByText('Add a passkey'));

  expect(await screen.findByText('Added 1 Feb 2027 · Not used yet')).toBeOnTheScreen();
  expect(Passkey.create).toHaveBeenCalledWith(options);
  expect(add).toHaveBeenCalledWith({ challengeId: 'challenge', credential: { id: 'credential' } });
});
