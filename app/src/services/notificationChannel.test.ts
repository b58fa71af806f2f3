import { AppState } from 'react-native';
import { noConnection } from './failure';
import { call } from './http';
import { pollingChannel } from './notificationChannel';

jest.mock('./http', () => ({ call: jest.fn() }));

const channel = pollingChannel();
const heard = jest.fn();
channel.onEvent(heard);
let polls;

const event = (text, userId = 'user') => ({ text, userId });
const pass = ms => jest.advanceTimersByTimeAsync(ms);

async function answer(nextCursor, items = []) {
  polls.at(-1).resolve({ items, nextCursor });
  await pass(200);
}

function moveTo(state) {
  AppState.currentState = state;
  AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state));
}

beforeEach(async () => {
  polls = [];
  call.mockImplementation(
    (_, input, { signal }) =>
      new Promise((resolve, reject) => polls.push({ ...input, signal, resolve, reject })),
  );
  AppState.currentState = 'active';
  channel.register('user');
  await answer('1', [event('before the app opened')]);
});
afterEach(channel.unregister);

test('delivers only the user’s new events, oldest first, and moves its cursor on', async () => {
  await answer('4', [event('second'), event('not theirs', 'other'), event('first')]);

  expect(heard.mock.calls.flat()).toEqual([event('first'), event('second')]);
  expect(polls.map(poll => poll.since)).toEqual([undefined, '1', '4']);
});

test('backs off up to a minute while the server is unreachable, and loses nothing', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(0);
  for (const seconds of [1, 2, 4, 8, 16, 32, 60, 60]) {
    const sent = polls.length;
    polls.at(-1).reject(noConnection());
    await pass(seconds * 1000 - 1);
    expect(polls).toHaveLength(sent);
    await pass(1);
    expect(polls[sent].since).toBe('1');
  }
  Math.random.mockRestore();

  await answer('2', [event('meanwhile')]);

  expect(heard).toHaveBeenCalledWith(event('meanwhile'));
});

test('rests in the background, and carries on from the same place', async () => {
  moveTo('background');
  polls[1].reject(noConnection());
  await pass(120_000);
  expect(polls.map(poll => poll.signal.aborted)).toEqual([false, true]);

  moveTo('active');

  expect(polls.slice(2)).toMatchObject([{ since: '1' }]);
});

test('is silent after unregister', async () => {
  channel.unregister();
  await answer('2', [event('too late')]);

  expect(heard).not.toHaveBeenCalled();
  expect(polls).toHaveLength(2);
});
