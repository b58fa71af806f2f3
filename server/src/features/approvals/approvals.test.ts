import { expect, test } from 'vitest';
import { newSchool } from '../../../test/harness';

async function schoolWithRequests() {
  const school = await newSchool();
  const { id: typeId } = await school.admin.post('/leave-types', {
    name: 'Study leave',
    annualQuota: 10,
    paid: true,
  });
  const [head, teacher] = [
    await school.hire({ name: 'Head', role: 'branch_admin' }),
    await school.hire({ name: 'Meera' }),
  ];
  let minute = 10;
  const later = (send: () => Promise<any>) => {
    school.setClock(`2027-02-02 10:${minute++}`);
    return send();
  };
  const askLeave = (who: typeof teacher) =>
    later(() =>
      who.post('/leave', { typeId, start: '2027-02-08', end: '2027-02-10', reason: 'Exams' }),
    );
  const askCorrection = (who: typeof teacher) =>
    later(() => who.post('/corrections', { date: '2027-02-01', reason: 'Flat battery' }));
  return { school, head, teacher, askLeave, askCorrection };
}

const namesFor = async (user, query = '') =>
  (await user.get(`/approvals?${query}`)).items.map(item => item.employeeName);

test('leave and corrections share one list, longest waiting first, in pages and by kind', async () => {
  const { head, teacher, askLeave, askCorrection } = await schoolWithRequests();
  const correction = await askCorrection(teacher);
  const leave = await askLeave(teacher);
  const counts = { leave: 1, correction: 1 };

  const first = await head.get('/approvals?limit=1');
  const second = await head.get(`/approvals?limit=1&cursor=${first.nextCursor}`);

  expect(first).toMatchObject({
    counts,
    items: [{ kind: 'correction', id: correction.id, start: '2027-02-01', askedOn: '2027-02-02' }],
  });
  expect(second).toMatchObject({
    nextCursor: null,
    items: [{ kind: 'leave', id: leave.id, typeName: 'Study leave', days: 3, reason: 'Exams' }],
  });
  expect(await head.get('/approvals?kind=leave')).toMatchObject({
    counts,
    items: [{ id: leave.id }],
  });
});

test('a request leaves the list when decided, and returns when its owner asks to cut it short', async () => {
  const { head, teacher, askLeave, askCorrection } = await schoolWithRequests();
  const { id } = await askLeave(teacher);
  await head.post(`/leave/${id}/approve`);
  await head.post(`/corrections/${(await askCorrection(teacher)).id}/reject`, { comment: 'No' });
  expect(await head.get('/approvals')).toMatchObject({
    items: [],
    counts: { leave: 0, correction: 0 },
  });

  await teacher.post(`/leave/${id}/withdraw`, { end: '2027-02-09', reason: 'Back early' });

  expect((await head.get('/approvals')).items).toMatchObject([
    { id, ask: 'shorten', newEnd: '2027-02-09', reason: 'Back early' },
  ]);
});

test('a Branch Admin gets their branch’s requests, but neither their own nor a peer’s', async () => {
  const { school, head, teacher, askLeave } = await schoolWithRequests();
  const north = await school.addBranch('North');
  const deputy = await school.hire({ name: 'Deputy', role: 'branch_admin' });
  const northerner = await school.hire({ name: 'Northerner', branchId: north.id });
  for (const person of [teacher, head, deputy, northerner]) {
    await askLeave(person);
  }

  expect(await head.get('/approvals')).toMatchObject({
    items: [{ employeeName: 'Meera' }],
    counts: { leave: 1 },
  });
  expect(await namesFor(school.admin)).toEqual(['Meera', 'Head', 'Deputy', 'Northerner']);
  expect(await namesFor(school.admin, `branchId=${north.id}`)).toEqual(['Northerner']);
  expect((await head.try.get(`/approvals?branchId=${north.id}`)).status).toBe(403);
});

test('an Admin gets their own request only while they are the sole Admin', async () => {
  const { school, askLeave } = await schoolWithRequests();
  await askLeave(await school.hire({ name: 'Asha', role: 'admin', email: school.admin.email }));
  expect(await namesFor(school.admin)).toEqual(['Asha']);

  const second = await school.hire({ role: 'admin' });

  expect([await namesFor(school.admin), await namesFor(second)]).toEqual([[], ['Asha']]);
});

test('a teacher is refused, and another institution sees nothing', async () => {
  const { school, teacher, askLeave } = await schoolWithRequests();
  await askLeave(teacher);
  const stranger = (await newSchool()).admin;

  expect((await teacher.try.get('/approvals')).status).toBe(403);
  expect(await namesFor(stranger)).toEqual([]);
  expect((await stranger.try.get(`/approvals?branchId=${school.branch.id}`)).status).toBe(404);
});

test.each(['leave', 'corrections'])(
  'of two approvers at once on %s, one wins and the other is told',
  async path => {
    const { school, head, teacher, askLeave, askCorrection } = await schoolWithRequests();
    const { id } = await (path === 'leave' ? askLeave : askCorrection)(teacher);

    const replies = await Promise.all([
      head.try.post(`/${path}/${id}/approve`),
      school.admin.try.post(`/${path}/${id}/reject`, { comment: 'No' }),
    ]);

    expect(replies.map(reply => reply.status).sort()).toEqual([200, 409]);
    expect(replies.find(reply => reply.status === 409)!.body.message).toMatch(/already/);
    const { items } = await teacher.get('/notifications');
    expect(items.filter(item => item.refId === id)).toHaveLength(1);
  },
);
