import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { newSchool, server } from '../../../test/harness';
import { newsFor, on, withLeave } from '../../../test/leave';
import { sql } from '../../db/sql';

const setUp = async (terms = {}) => withLeave(await newSchool(), terms);

test('approval debits the balance, marks the days and tells both sides', async () => {
  const { apply, approve, balance, daysMarked, teacher, head, admin } = await setUp();
  const request = await apply(8, 10);
  expect(request).toMatchObject({ state: 'pending', days: 3, reviewerId: null, mayCancel: true });
  expect(await balance()).toMatchObject({ remaining: 10, pending: 3 });
  expect(await newsFor(head, 'leave_requested')).toMatchObject([{ refId: request.id }]);
  expect(await newsFor(admin, 'leave_requested')).toHaveLength(1);

  expect(await approve(request)).toMatchObject({ state: 'approved', reviewerId: head.userId });
  expect(await balance()).toMatchObject({ remaining: 7, taken: 3, pending: 0 });
  expect(await daysMarked('on_leave')).toEqual([8, 9, 10]);
  expect(await newsFor(teacher, 'leave_decided')).toMatchObject([{ refId: request.id }]);
});

test('overlap is tested on calendar dates, before the working days', async () => {
  const { apply, teacher, form, unpaid } = await setUp();
  await apply(3, 6);
  for (const clash of [form(5, 8), form(6, 7), form(4, 4, { typeId: unpaid.id, halfDay: true })]) {
    const { status, body } = await teacher.try.post('/leave', clash);
    expect([status, body.message]).toEqual([409, expect.stringContaining('overlap')]);
  }
});

test('opposite halves do not overlap, and the database itself refuses the same half', async () => {
  const { take, balance, daysMarked } = await setUp();
  expect(await take(8, 8, { halfDay: true })).toMatchObject({ days: 0.5, half: 'first' });
  const { id } = await take(8, 8, { halfDay: true, half: 'second' });
  expect(await balance()).toMatchObject({ remaining: 9 });
  expect(await daysMarked('on_leave')).toEqual([8]);
  await expect(
    server.db.run(sql`update leave_requests set half = 'first' where id = ${id}`),
  ).rejects.toMatchObject({ constraint: 'leave_requests_overlap' });
});

test.each([
  ['an end before the start', 9, 8, {}, 'end'],
  ['a half day over a range', 8, 9, { halfDay: true }, 'halfDay'],
  ['a range with no working day', 6, 7, {}, 'start'],
  ['a range before joining', '2025-12-01', '2025-12-05', {}, 'start'],
  ['more than two years', 8, '2029-02-08', {}, 'end'],
  ['a date that does not exist', 30, 30, {}, 'start'],
  ['no reason', 8, 8, { reason: ' ' }, 'reason'],
])('%s is refused beside its field', async (_name, start, end, fields, field) => {
  const { teacher, form } = await setUp();
  const { status, body } = await teacher.try.post('/leave', form(start, end, fields));
  expect(status).toBe(422);
  expect(body.fields).toHaveProperty(field);
});

test('a request sent twice under one id is made once', async () => {
  const { apply, teacher, head } = await setUp();
  const id = randomUUID();
  const [first, second] = await Promise.all([apply(8, 9, { id }), apply(8, 9, { id })]);
  expect(second).toEqual(first);
  expect((await teacher.get('/leave')).items).toHaveLength(1);
  expect(await newsFor(head, 'leave_requested')).toHaveLength(1);
});

test('rejection needs a comment, and like cancelling it frees the dates for good', async () => {
  const { apply, head, teacher, balance } = await setUp();
  const { id } = await apply(8, 9);
  expect((await head.try.post(`/leave/${id}/reject`)).status).toBe(422);
  expect(await head.post(`/leave/${id}/reject`, { comment: 'Exams' })).toMatchObject({
    state: 'rejected',
    comment: 'Exams',
  });
  const again = await apply(8, 9);
  expect((await teacher.post(`/leave/${again.id}/cancel`)).state).toBe('cancelled');
  expect((await head.try.post(`/leave/${id}/approve`)).status).toBe(409);
  expect((await head.try.post(`/leave/${again.id}/approve`)).status).toBe(409);
  expect(await balance()).toMatchObject({ remaining: 10, pending: 0 });
});

test.each(['in order', 'in reverse', 'at once'])(
  'two requests approved %s share a balance of 2',
  async order => {
    const { apply, approve, balance } = await setUp({ annualQuota: 2 });
    const requests = [await apply(8, 9), await apply(15, 16)];
    if (order === 'at once') {
      await Promise.all(requests.map(approve));
    } else {
      for (const request of order === 'in order' ? requests : requests.toReversed()) {
        await approve(request);
      }
    }
    expect(await balance()).toMatchObject({ remaining: 0, taken: 2, unpaid: 2 });
  },
);

test('of two approvers at once, one decides', async () => {
  const { apply, head, admin, ledger } = await setUp();
  const { id } = await apply(8, 9);
  const replies = await Promise.all([head, admin].map(who => who.try.post(`/leave/${id}/approve`)));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(await ledger()).toEqual(['grant 10', 'taken -2']);
});

test('the preview shows days off, the last days as unpaid, and their cost', async () => {
  const { teacher, casual, apply } = await setUp({ annualQuota: 2 });
  await apply(1);
  const effect = await teacher.get(
    `/leave/preview?typeId=${casual.id}&start=${on(11)}&end=${on(16)}`,
  );
  expect(effect).toMatchObject({
    days: 4,
    paidDays: 2,
    unpaidDays: 2,
    cost: '3000.00',
    balances: [{ before: 2, after: 0, otherPending: 1 }],
    dates: [
      { paid: 1 },
      { paid: 1 },
      { off: 'Weekly off' },
      { off: 'Weekly off' },
      { date: on(15), unpaid: 1 },
      { date: on(16), unpaid: 1 },
    ],
  });
});

test('back-dated leave replaces absent, and withdrawing it brings absent back', async () => {
  const { advanceTo, take, daysMarked, head } = await setUp();
  await advanceTo(on(3));
  const { id } = await take(1);
  expect(await daysMarked('absent')).toEqual([2]);
  await head.post(`/leave/${id}/withdraw`, { reason: 'Entered by mistake' });
  expect(await daysMarked('absent')).toEqual([1, 2]);
});

test('withdrawing needs consent, and can be taken back or rejected', async () => {
  const { take, teacher, head, approve, balance, ledger, daysMarked } = await setUp();
  const { id } = await take(8, 10);
  const ask = () => teacher.post(`/leave/${id}/withdraw`, { reason: 'Plans changed' });
  expect((await teacher.try.post(`/leave/${id}/cancel`)).status).toBe(409);

  await ask();
  await expect(ask()).rejects.toThrow('409');
  expect(await teacher.post(`/leave/${id}/cancel`)).toMatchObject({
    state: 'approved',
    change: null,
  });
  await ask();
  expect(await head.post(`/leave/${id}/reject`, { comment: 'Cover is booked' })).toMatchObject({
    state: 'approved',
    change: { state: 'rejected', comment: 'Cover is booked' },
  });
  expect(await balance()).toMatchObject({ remaining: 7 });

  expect((await approve(await ask())).state).toBe('cancelled');
  expect(await ledger()).toEqual(['grant 10', 'taken -3', 'returned 3']);
  expect(await daysMarked('on_leave')).toEqual([]);
});

test('shortening drops the unpaid days first', async () => {
  const { take, teacher, head, approve, balance, daysMarked } = await setUp({ annualQuota: 3 });
  const { id } = await take(8, 12);
  const endOn = (day: number) =>
    teacher.post(`/leave/${id}/withdraw`, { end: on(day), reason: 'Back early' });
  await expect(endOn(12)).rejects.toThrow('422');
  expect(await approve(await endOn(11))).toMatchObject({ end: on(11), days: 4, unpaidDays: 1 });
  expect(await balance()).toMatchObject({ remaining: 0 });

  await endOn(9);
  expect((await head.get(`/leave/${id}/evidence`)).balances).toMatchObject([
    { before: 0, after: 1 },
  ]);
  await approve({ id });
  expect(await balance()).toMatchObject({ remaining: 1, unpaid: 0 });
  expect(await daysMarked('on_leave')).toEqual([8, 9]);
});

test('leave that an admin enters for someone is approved at once', async () => {
  const { head, teacher, form, balance } = await setUp();
  const request = await head.post('/leave', form(8, 9, { employeeId: teacher.id }));
  expect(request).toMatchObject({ state: 'approved', reviewerName: head.name });
  expect(await balance()).toMatchObject({ remaining: 8 });
  expect(await newsFor(teacher, 'leave_decided')).toHaveLength(1);
});

test('approvers see who else in the branch is away, and teachers do not', async () => {
  const { hire, addBranch, admin, head, teacher, form, apply } = await setUp();
  const colleague = await hire({ name: 'Meera Nair' });
  const elsewhere = await hire({ branchId: (await addBranch('North')).id });
  for (const { id } of [colleague, elsewhere]) {
    await admin.post('/leave', form(5, 8, { employeeId: id }));
  }
  const { id } = await apply(8, 9);
  const meera = [{ employeeName: 'Meera Nair' }];

  expect((await admin.get(`/leave/${id}/evidence`)).othersAway).toMatchObject({
    people: 1,
    first: meera,
  });
  expect((await teacher.get(`/leave/${id}/evidence`)).othersAway).toBeNull();
  expect((await head.get(`/leave/away?date=${on(8)}`)).items).toMatchObject(meera);
  expect((await head.get(`/leave/away?date=${on(6)}`)).items).toEqual([]);
  for (const [viewer, people] of [
    [head, 1],
    [admin, 2],
  ]) {
    expect((await viewer.get('/leave/away-counts?month=2027-02')).dates).toEqual([
      { date: on(5), people },
      { date: on(8), people },
    ]);
  }
});
