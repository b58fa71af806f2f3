import Geolocation from '@react-native-community/geolocation';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  checkLocationAccuracy,
  openSettings,
  PERMISSIONS,
  request,
  requestMultiple,
} from 'react-native-permissions';
import { openApp } from '../../../test/phone';
import { locate } from '../../platform/location';
import { noConnection } from '../../services/failure';

const DAY = {
  date: '2027-02-01',
  time: '08:55',
  record: null,
  week: [],
  unsettled: [],
  due: 1,
  workStart: '09:00',
  checkInRequired: true,
  campus: { lat: 24, lng: 72 },
};
const checkIn = jest.fn();

function standWith(accuracy, mocked = false) {
  Geolocation.getCurrentPosition.mockImplementation(found =>
    found({ coords: { latitude: 24, longitude: 72, accuracy }, mocked }),
  );
}

async function tapCheckIn() {
  await openApp({ 'GET /attendance/today': DAY, 'POST /attendance/check-in': checkIn });
  fireEvent.press(await screen.findByRole('button', { name: 'Check in' }));
}

beforeEach(() => standWith(10));

test.each([
  ['present', 'Present'],
  ['late', 'Late'],
  ['outside', 'Outside campus'],
])('a check-in judged %s shows %s, from a fresh position', async (status, shown) => {
  checkIn.mockResolvedValue({ status, checkInTime: '09:15', distanceM: 50 });
  await tapCheckIn();
  expect(await screen.findByText(shown)).toBeOnTheScreen();
  expect(screen.getByText(/09:15, 50 m/)).toBeOnTheScreen();
  expect(Geolocation.getCurrentPosition.mock.lastCall[2]).toMatchObject({ maximumAge: 0 });
});

test.each([
  [
    'Location is switched off',
    () => Geolocation.getCurrentPosition.mockImplementation((_, fail) => fail({ code: 2 })),
  ],
  ['Precise location is off', () => checkLocationAccuracy.mockResolvedValueOnce('reduced')],
  ['Weak location, retry', () => standWith(101)],
  ['Mock location is on', () => standWith(10, true)],
])('says "%s" and sends nothing', async (message, arrange) => {
  arrange();
  await tapCheckIn();
  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(checkIn).not.toHaveBeenCalled();
});

test('a denied permission is explained, with a link to the settings', async () => {
  request.mockResolvedValueOnce('blocked');
  await tapCheckIn();
  fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }));
  expect(await screen.findByText(/needs your position/)).toBeOnTheScreen();
  expect(openSettings).toHaveBeenCalled();
  expect(checkIn).not.toHaveBeenCalled();
});

test('Android’s coarse permission alone is an approximate location', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  requestMultiple.mockResolvedValueOnce({
    [PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION]: 'granted',
  });
  expect(await locate()).toBe('approximate');
  platform.restore();
});

test('without a connection it retries one attempt for two minutes, from fresh positions', async () => {
  checkIn.mockRejectedValue(noConnection());
  await tapCheckIn();
  expect(await screen.findByText(/Trying again/)).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(180_000));
  expect(screen.getByText(/could not be reached/)).toBeOnTheScreen();
  expect(checkIn).toHaveBeenCalledTimes(40);
  expect(Geolocation.getCurrentPosition).toHaveBeenCalledTimes(40);
  expect(new Set(checkIn.mock.calls.map(([attempt]) => attempt.id)).size).toBe(1);
});
