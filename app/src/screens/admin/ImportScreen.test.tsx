import { pick } from '@react-native-documents/picker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { openApp, TEACHER } from '../../../test/phone';
import { go } from '../../navigation/go';
import { pickFile } from '../../platform/pickFile';
import { noConnection } from '../../services/failure';

const ADMIN = { ...TEACHER, role: 'admin', can: { 'people.manage': 'institution' } };
const REPORT = {
  added: 2,
  changed: 0,
  unchanged: 0,
  problemCount: 0,
  questions: [{ option: 'dateOrder', message: 'Is “03/06/2021” 3 Jun or 6 Mar?' }],
  rows: [],
  notes: [],
  problems: [],
  fields: [],
  columns: [],
  sheets: [],
};

test('a file from the phone is previewed, and a failed save keeps its answers', async () => {
  pick.mockResolvedValue([{ uri: 'content://staff', name: 'staff.csv' }]);
  jest.spyOn(global, 'fetch').mockResolvedValue({ blob: async () => ({ size: 100 }) });
  const commit = jest.fn().mockRejectedValueOnce(noConnection()).mockResolvedValue(REPORT);
  await openApp(
    { 'POST /imports/people': input => (input.commit ? commit(input) : REPORT) },
    ADMIN,
  );
  await screen.findByRole('tab', { name: 'More' });
  await act(async () => go('Import', {}));

  fireEvent.press(await screen.findByRole('button', { name: 'Choose a file' }));
  await screen.findByText('Answer the question above first.');
  fireEvent.press(screen.getByRole('radio', { name: 'Day first' }));
  const save = () => screen.findByRole('button', { name: 'Import 2 rows', disabled: false });
  fireEvent.press(await save());
  await screen.findByText('No connection');
  fireEvent.press(await save());

  await screen.findByText('2 added, 0 changed, 0 left alone.');
  expect(commit).toHaveBeenLastCalledWith(expect.objectContaining({ dateOrder: 'dmy' }));
});

test('closing the picker is no error', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await pickFile([])).toBeNull();
});
