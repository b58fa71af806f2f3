import { act, renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { scoringRoutes } from '@school-hr/core/contract/evaluations';
import { openApp, TEACHER } from '../../test/phone';
import { store } from '../store';
import { copyKept } from '../store/slices/offlineCopies';
import { useEvaluation, useResult, useResults, useScoringList } from './evaluations';

const wrapper = ({ children }) => <Provider store={store}>{children}</Provider>;
const pageOf = (item: object) => ({ items: [item], nextCursor: null });

test.each([
  ['the user’s own', TEACHER.employeeId, 3],
  ['nobody else’s', 'colleague', 0],
])('a phone stores %s scores', async (_, employeeId, copies) => {
  await openApp({
    'GET /evaluations/:id': { employeeId, total: 87 },
    'GET /evaluations/:id/result': { person: { id: employeeId }, total: 87 },
    'GET /evaluation-results': pageOf({ total: 87 }),
    [`GET ${scoringRoutes.list.path}`]: pageOf({ total: 87 }),
  });
  const { result } = renderHook(
    () => [
      useEvaluation({ id: 'one' }),
      useResult({ id: 'one' }),
      useResults({ employeeId }),
      useScoringList({ id: 'cycle' }),
    ],
    { wrapper },
  );
  await act(() => jest.advanceTimersByTimeAsync(100));

  expect(result.current.every(query => query.data)).toBe(true);
  expect(store.getState().offlineCopies).toHaveLength(copies);
});

test('the oldest copies make way, so that the whole stays small enough for Android to read', () => {
  for (const key of ['first', 'second', 'third']) {
    store.dispatch(copyKept({ key, data: 'x'.repeat(200_000), fetchedAt: 1 }));
  }
  store.dispatch(copyKept({ key: 'too large', data: 'x'.repeat(600_000), fetchedAt: 1 }));
  expect(store.getState().offlineCopies.map(({ key }) => key)).toEqual(['third', 'second']);
});
