import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { openApp } from '../../../test/phone';
import { go } from '../../navigation/go';
import { noConnection } from '../../services/failure';

const criteria = [
  { name: 'Teaching', weight: 60, score: 4, selfScore: 3 },
  { name: 'Conduct', weight: 40, score: 5, selfScore: 3 },
];
const cycle = {
  id: 'cycle',
  name: 'Spring review',
  periodStart: '2027-01-01',
  periodEnd: '2027-03-31',
  criteria,
};
const person = { id: 'meera', name: 'Meera', designation: 'Teacher', department: 'Science' };
const blank = {
  id: 'form',
  cycleId: cycle.id,
  employeeId: person.id,
  evaluatorName: 'Daniel',
  scores: [],
  comment: '',
  goals: [],
  amendments: [],
  total: null,
  may: { edit: true },
};
const send = jest.fn();

async function open(replies) {
  send.mockReset();
  await openApp(replies);
  await screen.findByRole('tab', { name: /More/ });
  act(() => go('Evaluation', { id: 'form' }));
}

async function openForm() {
  await open({
    'GET /evaluations/:id': blank,
    'GET /cycles/:id/scoring/:employeeId': { cycle, person, evaluation: blank },
    'POST /evaluations': send,
  });
  await screen.findByText('0 of 2 scored');
}

const give = (criterion, score) =>
  fireEvent.press(within(screen.getByLabelText(criterion)).getByText(score));
const press = name => fireEvent.press(screen.getByRole('button', { name }));
const wait = ms => act(() => jest.advanceTimersByTimeAsync(ms));
const sent = () =>
  send.mock.calls.map(([form]) => [form.scores.map(({ score }) => score), form.submitted]);

test('the total follows the scores, and one draft is saved after a pause', async () => {
  await openForm();
  give('Teaching', '4');
  give('Conduct', '5');
  await wait(1000);
  expect(screen.getByText('4.4')).toBeOnTheScreen();
  expect(sent()).toEqual([[[4, 5], false]]);
});

test('without a connection the draft says so and is saved later', async () => {
  await openForm();
  send.mockRejectedValueOnce(noConnection());
  give('Teaching', '4');
  await wait(1000);
  expect(screen.getByText('No connection')).toBeOnTheScreen();
  await wait(5000);
  expect(send).toHaveBeenCalledTimes(2);
  expect(screen.queryByText('No connection')).toBeNull();
});

test('a submission waits for a slow draft, and nothing is sent after it', async () => {
  await openForm();
  send.mockImplementationOnce(() => new Promise(done => setTimeout(done, 3000)));
  give('Teaching', '4');
  await wait(1000);
  give('Conduct', '5');
  press('Submit');
  await wait(1000);
  expect(send).toHaveBeenCalledTimes(1);
  await wait(5000);
  expect(sent()).toEqual([
    [[4, null], false],
    [[4, 5], true],
  ]);
});

test('the employee sees the result, and acknowledges it with a reply', async () => {
  const released = {
    ...blank,
    submitted: true,
    total: 4.4,
    goals: ['Lead the fair'],
    may: { readResult: true },
  };
  await open({
    'GET /evaluations/:id': released,
    'GET /evaluations/:id/result': {
      cycle,
      person,
      criteria,
      total: 4.4,
      evaluations: [released],
      trend: [],
      releasedOn: '2027-02-01',
      reply: '',
      may: { answer: true },
    },
    'POST /evaluations/:id/acknowledge': send,
  });
  expect(await screen.findByLabelText('Total 4.4 out of 5')).toBeOnTheScreen();
  expect(screen.getByText('Lead the fair')).toBeOnTheScreen();
  press('Acknowledge');
  fireEvent.changeText(await screen.findByLabelText('Your reply (optional)'), 'Thank you');
  press('Confirm');
  await wait(100);
  expect(send).toHaveBeenCalledWith({ id: 'form', reply: 'Thank you' });
});
