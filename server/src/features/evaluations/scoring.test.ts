import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { CYCLE, notified, scored, startCycle } from '../../../test/evaluations';
import { newSchool } from '../../../test/harness';

let school, admin, principal, head, teacher, cycle, path, score, name;
beforeEach(async () => {
  school = await newSchool();
  ({ admin, principal, head, teacher, cycle, path, score, name } = await startCycle(school));
});

test('4 and 5, weighted 60 and 40, total 4.4, which the employee reads after release', async () => {
  const evaluation = await score(admin, teacher, [4, 5], { comment: 'Well done' });
  const expected = {
    id: evaluation.id,
    cycleId: cycle.id,
    employeeId: teacher.id,
    evaluatorId: (await admin.get('/me')).id,
    comment: 'Well done',
    total: 4.4,
    submitted: true,
  };
  expect(evaluation).toMatchObject(expected);
  expect(evaluation.scores).toStrictEqual(scored(4, 5));
  expect((await admin.send('POST', `${path}/release`)).body.state).toBe('released');
  expect((await teacher.get('/evaluations')).items).toMatchObject([expected]);
  expect(await teacher.get(`/evaluations/${evaluation.id}`)).toMatchObject(expected);
});

test('bad, missing, unknown and repeated scores are refused on create and on edit', async () => {
  const { id } = await score(admin, teacher, [4, 5]);
  const cases = [
    ...[0, 6, 3.5, '4', null].map(mark => scored(mark, 5)),
    scored(4),
    [...scored(4, 5), { criterion: 'Charm', score: 3 }],
    [...scored(4, 5), ...scored(1)],
  ];
  for (const scores of cases) {
    await expect(score(admin, head, [], { scores })).rejects.toThrow('answered 422');
    await expect(admin.patch(`/evaluations/${id}`, { scores })).rejects.toThrow('answered 422');
  }
  expect((await admin.get('/evaluations')).items).toMatchObject([{ id, total: 4.4 }]);
});

test('a draft has no total until it is whole, and scores may come in any order', async () => {
  const draft = await score(admin, teacher, [4], { submitted: false, goals: ['Read', ' '] });
  expect(draft).toMatchObject({ total: null, submitted: false, goals: ['Read'] });
  const form = `/evaluations/${draft.id}`;
  await expect(admin.patch(form, { submitted: true })).rejects.toThrow(/422.*Conduct/);
  const whole = await admin.patch(form, { scores: scored(4, 5).reverse(), submitted: true });
  expect(whole).toMatchObject({ total: 4.4, goals: ['Read'] });
});

test('a retry returns the first result, and a second submission is refused', async () => {
  const id = randomUUID();
  const twice = await Promise.all([1, 2].map(() => score(admin, teacher, [4, 5], { id })));
  expect(twice).toMatchObject([{ id }, { id }]);
  expect(await score(admin, teacher, [4, 5])).toMatchObject({ id });
  await expect(score(admin, teacher, [1, 1])).rejects.toThrow('answered 409');
  await expect(score(admin, teacher, [4], { submitted: false })).rejects.toThrow('answered 409');
});

test('a named teacher’s submitted form is locked until an admin returns it', async () => {
  await name(head, teacher);
  const { id } = await score(head, teacher, [2, 2]);
  const form = `/evaluations/${id}`;
  await expect(head.patch(form, { comment: 'Late' })).rejects.toThrow(/409.*return it/);
  await expect(head.delete(form)).rejects.toThrow('answered 403');
  await principal.post(`${form}/return`, { reason: 'Give examples' });
  expect(await notified(head, 'evaluation_returned')).toMatchObject([{ refId: id }]);
  expect(await head.get(form)).toMatchObject({ submitted: false, returnReason: 'Give examples' });
  expect((await head.get(`${path}/scoring`)).items).toMatchObject([
    { evaluationId: id, progress: 'returned', total: 2 },
  ]);
  expect(await score(head, teacher, [3, 3])).toMatchObject({ id, total: 3, returnReason: null });
});

test('deleting a named evaluator’s form takes them off', async () => {
  await name(head, teacher);
  const [{ id }] = (await head.get('/evaluations')).items;
  await principal.delete(`/evaluations/${id}`);
  await expect(score(head, teacher, [3, 3])).rejects.toThrow('answered 403');
});

test('an evaluation outlives its evaluator, and goes with its employee', async () => {
  await name(head, teacher);
  const form = `/evaluations/${(await score(head, teacher, [4, 4])).id}`;
  await admin.delete(`/people/${head.id}`);
  await expect(admin.post(`${form}/return`, { reason: 'x' })).rejects.toThrow(/409.*has left/);
  await admin.post(`${path}/release`);
  expect(await teacher.get(form)).toMatchObject({ evaluatorName: 'Harini' });
  await admin.delete(`/people/${teacher.id}`);
  expect((await admin.try.get(form)).status).toBe(404);
});

test('beside the form an admin sees attendance and the last result, and a named teacher neither', async () => {
  await score(admin, teacher, [4, 5], { goals: ['Mark within a week'] });
  await admin.post(`${path}/release`);
  for (const moment of ['2027-02-01 09:00', '2027-02-02 09:30']) {
    school.setClock(moment);
    await teacher.checkIn();
  }
  await school.advanceTo('2027-02-04');
  const next = await admin.post('/cycles', { ...CYCLE, periodEnd: '2027-06-30', selfReview: true });
  await admin.post(`/cycles/${next.id}/evaluators`, { evaluatorEmployeeId: head.id });
  const sheet = `/cycles/${next.id}/scoring/${teacher.id}`;
  const lastResult = { cycleName: CYCLE.name, total: 4.4, goals: ['Mark within a week'] };

  expect(await teacher.get(sheet)).toMatchObject({ isSelf: true, lastResult });
  const named = await head.get(sheet);
  expect(named).toMatchObject({ attendance: null, lastResult: null });
  expect(Object.keys(named.person)).toEqual(['id', 'name', 'designation', 'department']);
  expect(await principal.get(sheet)).toMatchObject({
    attendance: { present: 1, late: 1, absent: 1, onLeave: 0 },
    lastResult,
  });
});
