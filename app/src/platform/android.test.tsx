import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import Geolocation from '@react-native-community/geolocation';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { getGenericPassword } from 'react-native-keychain';
import { requestMultiple } from 'react-native-permissions';
import Share from 'react-native-share';
import { handOverFile } from './handOverFile';
import { locate } from './location';
import MomentInput from './MomentInput';
import { vault } from './vault';

beforeAll(() => jest.replaceProperty(Platform, 'OS', 'android'));

const TIMES_OUT = { afterMs: 20_000 };

test.each([
  ['indoors, by Wi-Fi', TIMES_OUT, { afterMs: 1000, accuracy: 20 }, 1000, 20],
  ['by satellite', { afterMs: 8000, accuracy: 5 }, { afterMs: 1000, accuracy: 900 }, 8000, 5],
  ['roughly, if that is all', TIMES_OUT, { afterMs: 1000, accuracy: 80 }, 20_000, 80],
  ['not at all', TIMES_OUT, TIMES_OUT, 20_000, 'weak'],
])('a position is found %s', async (_, satellites, network, waitMs, outcome) => {
  requestMultiple.mockImplementation(async asked =>
    Object.fromEntries(asked.map(name => [name, 'granted'])),
  );
  Geolocation.getCurrentPosition.mockImplementation((found, failed, { enableHighAccuracy }) => {
    const { afterMs, accuracy } = enableHighAccuracy ? satellites : network;
    setTimeout(() => (accuracy ? found({ coords: { accuracy } }) : failed({ code: 3 })), afterMs);
  });
  const answer = jest.fn();
  locate().then(reading => answer(reading.accuracyM ?? reading));
  await jest.advanceTimersByTimeAsync(waitMs);
  expect(answer).toHaveBeenCalledWith(outcome);
});

test('the date dialog opens once, on a date within its limits', () => {
  const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
  const onChange = jest.fn();
  const input = () => (
    <MomentInput mode="date" label="Last day" value="" min="2099-03-01" onChange={onChange} />
  );
  render(input());
  fireEvent.press(screen.getByLabelText('Last day'));
  screen.rerender(input());
  expect(open.mock.calls).toMatchObject([[{ value: new Date(2099, 2, 1) }]]);

  open.mock.lastCall[0].onValueChange({}, new Date(2099, 2, 4));
  expect(onChange).toHaveBeenCalledWith('2099-03-04');
});

test('a download, which comes with no type, is shared as what the server said it is', async () => {
  global.FileReader = class {
    readAsDataURL({ type }) {
      this.result = `data:${type};base64,`;
      this.onload();
    }
  };
  const download = { type: '', size: 5, slice: (_start, _end, type) => ({ type }) };
  await handOverFile(download, 'payslip.pdf', 'application/pdf');
  expect(Share.open.mock.lastCall).toMatchObject([
    { urls: ['data:application/pdf;base64,'], type: 'application/pdf' },
  ]);
});

test('tokens that the keystore can no longer open count as none', async () => {
  getGenericPassword.mockRejectedValueOnce(new Error('Could not decrypt'));
  expect(await vault.read()).toBeNull();
});
