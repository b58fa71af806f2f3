import { act, fireEvent, screen } from '@testing-library/react-native';
import { openApp, TEACHER } from '../../../test/phone';
import { go } from '../../navigation/go';
import { Failure } from '../../services/failure';

const rollCall = (marks, saved = null) => ({
  classId: 'class',
  className: '7 A',
  date: TEACHER.today,
  saved,
  students: ['Ira', 'Om'].map((name, seat) => ({
    id: name,
    name,
    rollNo: `${seat + 1}`,
    present: marks[seat],
  })),
});
const BY_OMAR = {
  revision: 'theirs',
  byUserId: 'omar',
  byName: 'Omar',
  date: TEACHER.today,
  time: '09:20',
};

async function openClass(read, mark) {
  await openApp(
    { 'GET /classes/:classId/attendance': read, 'POST /classes/:classId/attendance': mark },
    { ...TEACHER, can: { ...TEACHER.can, 'classes.mark': 'class' } },
  );
  await screen.findByRole('tab', { name: 'More' });
  await act(async () => go('RollCall', { classId: 'class' }));
  await screen.findByText('2 present, 0 absent');
}
const save = () =>
  act(async () => fireEvent.press(screen.getByRole('button', { name: 'Save attendance' })));

test('everyone starts present, and a tap marks one absent', async () => {
  const mark = jest.fn(() => ({}));
  await openClass(rollCall([null, null]), mark);
  fireEvent.press(screen.getByRole('checkbox', { name: /Om/ }));
  await save();
  expect(mark.mock.calls[0][0].marks).toEqual([
    { studentId: 'Ira', present: true },
    { studentId: 'Om', present: false },
  ]);
});

test('saving everyone present just after a colleague shows the conflict', async () => {
  let current = rollCall([null, null]);
  await openClass(
    () => current,
    () => {
      current = rollCall([false, true], BY_OMAR);
      throw new Failure(409, { code: 'conflict', message: 'Omar has saved.' });
    },
  );
  await save();
  await screen.findByText('Roll 1 · Omar: Absent');
  fireEvent.press(screen.getByRole('button', { name: 'Keep theirs' }));
  expect(await screen.findByText('1 present, 1 absent')).toBeOnTheScreen();
});
