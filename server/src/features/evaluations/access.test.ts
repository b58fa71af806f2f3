import { beforeEach, expect, test } from 'vitest';
import { CYCLE, startCycle } from '../../../test/evaluations';
import { newSchool, server } from '../../../test/harness';
import { sql } from '../../db/sql';

let school, admin, principal, head, teacher, cycle, path, score, name;
beforeEach(async () => {
  school = await newSchool();
  ({ admin, principal, head, teacher, cycle, path, score, name } = await startCycle(school));
});

/** The distinct answers of every route that takes an evaluation's id. */
async function answersAbout({ id }, user) {
  const form = `/evaluations/${id}`;
  const replies = await Promise.all([
    ...['', '/result', '/print', '/pdf'].map(part => user.try.get(form + part)),
    user.try.patch(form, { comment: 'x' }),
    user.try.post(`${form}/return`, { reason: 'x' }),
    user.try.post(`${form}/acknowledge`),
    user.try.delete(form),
  ]);
  return [...new Set(replies.map(reply => reply.status))];
}

test.each(['branch_admin', 'admin'])(
  'the %s learns nothing of their own unreleased score',
  async role => {
    await admin.patch(path, { selfReview: true });
    const subject = await school.hire({ role });
    await score(admin, teacher, [4, 5]);
    const selfReview = await score(subject, subject, [5, 5]);
    const lists = [
      ...['', `?employeeId=${subject.id}`, `?cycleId=${cycle.id}`].map(
        query => `/evaluations${query}`,
      ),
      ...['', '/overview', '/people', '/people?stage=scored', '/results.csv'].map(
        part => path + part,
      ),
      ...['/scoring', `/scoring/${subject.id}`, '/progress'].map(part => path + part),
      ...['/cycles', '/evaluation-results', '/evaluation-tasks', '/notifications'],
    ];
    const everything = () => Promise.all(lists.map(list => subject.get(list)));
    const before = await everything();

    const secret = await score(admin, subject, [1, 2], { comment: 'Secret', goals: ['Secret'] });
    expect(await everything()).toEqual(before);
    expect(await answersAbout(secret, subject)).toEqual([403]);
    expect((await subject.try.get(`/evaluations/${selfReview.id}/result`)).status).toBe(403);
    const trail = sql`select before, after from audit_log where record_id = ${secret.id}`;
    expect(await server.db.all(trail)).toEqual([{ before: null, after: { cycle: CYCLE.name } }]);
  },
);

test('a teacher reads nothing before release, and never a colleague’s', async () => {
  const evaluation = await score(admin, teacher, [4, 5]);
  expect((await teacher.get('/evaluations')).items).toEqual([]);
  expect(await answersAbout(evaluation, teacher)).toEqual([403]);
  await expect(score(head, teacher, [1, 1])).rejects.toThrow('answered 403');
  await admin.post(`${path}/release`);
  expect(await answersAbout(evaluation, head)).toEqual([403]);
});

test('a named teacher sees their own form and nothing else about the person', async () => {
  await name(head, teacher);
  const other = await score(admin, teacher, [4, 5]);
  const own = await score(head, teacher, [3, 3]);
  await admin.post(`${path}/release`);
  expect((await head.get('/evaluations')).items).toMatchObject([{ id: own.id }]);
  for (const hidden of [
    `/evaluations/${other.id}`,
    `/evaluations/${own.id}/result`,
    `/evaluation-results?employeeId=${teacher.id}`,
    `/people/${teacher.id}`,
    `${path}/people`,
  ]) {
    await expect(head.get(hidden)).rejects.toThrow('answered 403');
  }
});

test('nobody evaluates themselves or picks their own evaluator; a Branch Admin’s go to an Admin', async () => {
  const peer = await school.hire({ role: 'branch_admin' });
  const bursar = await school.hire({ email: admin.email, role: 'admin' });
  await expect(score(admin, bursar, [5, 5])).rejects.toThrow('answered 403');
  for (const person of [principal, peer]) {
    await expect(score(principal, person, [5, 5])).rejects.toThrow('answered 403');
    await expect(name(head, person, principal)).rejects.toThrow('answered 403');
  }
  const inBulk = { evaluatorEmployeeId: head.id, department: 'Office' };
  expect(await principal.post(`${path}/evaluators`, inBulk)).toEqual({ named: 0 });
  await score(admin, peer, [3, 3]);
  expect(await principal.post(`${path}/release`)).toMatchObject({ released: 0 });
});

test('a Branch Admin cannot change the institution’s cycle, or delete one that evaluates them', async () => {
  await expect(principal.patch(path, { name: 'Mine' })).rejects.toThrow('answered 403');
  const own = await principal.post('/cycles', CYCLE);
  await score(admin, principal, [2, 2], { cycleId: own.id });
  await expect(principal.delete(`/cycles/${own.id}`)).rejects.toThrow('answered 403');
  expect(await principal.post(`/cycles/${own.id}/release`)).toMatchObject({ state: 'open' });
});

test('a demoted admin loses the forms that they wrote unnamed', async () => {
  const draft = await score(principal, teacher, [4], { submitted: false });
  await admin.patch(`/people/${principal.id}`, { role: 'teacher' });
  expect(await answersAbout(draft, principal)).toEqual([403]);
  expect((await principal.get(`${path}/scoring`)).items).toEqual([]);
});

test('another branch gets 403 and another institution 404', async () => {
  const north = await school.addBranch('North');
  const neighbour = await school.hire({ role: 'branch_admin', branchId: north.id });
  const stranger = (await newSchool()).admin;
  const evaluation = await score(admin, teacher, [4, 5]);
  expect((await neighbour.get(`${path}/overview`)).average).toBeNull();
  const local = await principal.post('/cycles', CYCLE);
  for (const [user, status] of [
    [neighbour, 403],
    [stranger, 404],
  ]) {
    const refusal = `answered ${status}`;
    expect(await answersAbout(evaluation, user)).toEqual([status]);
    expect((await user.get('/evaluations')).items).toEqual([]);
    await expect(score(user, teacher, [1, 1])).rejects.toThrow(refusal);
    await expect(name(neighbour, teacher, user)).rejects.toThrow(refusal);
    await expect(user.get(`/cycles/${local.id}`)).rejects.toThrow(refusal);
    await expect(user.get(`${path}/people?branchId=${school.branch.id}`)).rejects.toThrow(refusal);
  }
});
