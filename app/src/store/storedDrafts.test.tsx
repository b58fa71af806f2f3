import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { leaveRoutes } from '@school-hr/core/contract/leave';
// What the first release wrote to devices. Never edit it: migrate from it.
import stored from '../../test/drafts-v1.json';

test('drafts stored by the first release are shown, resumed and sent', async () => {
  await AsyncStorage.setItem('persist:school-hr-drafts', JSON.stringify(stored));
  // The store reads the device as soon as it is imported.
  const { openApp } = require('../../test/phone');
  const { persistor, store } = require('.');
  await waitFor(() => expect(persistor.getState().bootstrapped).toBe(true));
  // Opening the app for a test starts with a sign-out, which would wipe the drafts.
  jest.spyOn(store, 'dispatch').mockImplementationOnce(action => action);

  const apply = jest.fn(input => leaveRoutes.apply.input.parse(input));
  await openApp({ 'POST /leave': apply });
  fireEvent.press(await screen.findByRole('tab', { name: /Leave/ }));
  expect(await screen.findByText('Sent')).toBeOnTheScreen();
  expect(apply.mock.calls).toMatchObject([[{ start: '2027-02-08', reason: 'A wedding' }]]);
  expect(screen.getByText('There is no working day in these dates.')).toBeOnTheScreen();

  await act(async () => fireEvent.press(screen.getByText('Unfinished request')));
  expect(await screen.findByDisplayValue('Half a thou')).toBeOnTheScreen();
});
