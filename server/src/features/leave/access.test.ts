import { expect, test } from 'vitest';
import { newSchool, server } from '../../../test/harness';
import { on, withLeave } from '../../../test/leave';
import { sql } from '../../db/sql';

test('a colleague and another branch get 403, and another institution 404', async () => {
  const { hire, addBranch, teacher, casual, apply, form } = await withLeave(await newSchool());
  const { id } = await apply(8);
  const whose = { employeeId: teacher.id, typeId: casual.id };
  const query = new URLSearchParams({ ...whose, start: on(9), end: on(9) });
  const body = form(9, 9, { ...whose, comment: 'No', days: 1 });
  const reads = ['', '/balances', '/ledger', '/preview', `/${id}`, `/${id}/evidence`];
  const writes = [
    '',
    '/adjustments',
    ...['approve', 'reject', 'cancel', 'withdraw'].map(act => `/${id}/${act}`),
  ];

  for (const [outsider, status] of [
    [await hire(), 403],
    [await hire({ role: 'branch_admin', branchId: (await addBranch('North')).id }), 403],
    [(await newSchool()).admin, 404],
  ]) {
    const replies = await Promise.all([
      ...reads.map(path => outsider.try.get(`/leave${path}?${query}`)),
      ...writes.map(path => outsider.try.post(`/leave${path}`, body)),
    ]);
    expect(replies.map(reply => reply.status)).toEqual(replies.map(() => status));
    expect((await outsider.get('/leave')).items).toEqual([]);
  }
});

test('a Branch Admin’s own leave and balance go to an Admin, who alone sets the policy', async () => {
  const { head, admin, casual, form } = await withLeave(await newSchool());
  const request = await head.post('/leave', form(8, 8, { employeeId: head.id }));
  expect(request).toMatchObject({ state: 'pending', mayDecide: false });
  const refused = await Promise.all([
    head.try.post(`/leave/${request.id}/approve`),
    head.try.post('/leave/adjustments', form(8, 8, { employeeId: head.id, days: 5 })),
    head.try.patch(`/leave-types/${casual.id}`, { annualQuota: 99 }),
    head.try.put('/leave-year', { startMonth: 4 }),
  ]);
  expect(refused.map(({ status }) => status)).toEqual([403, 403, 403, 403]);
  expect((await admin.post(`/leave/${request.id}/approve`)).state).toBe('approved');
});

test('the sole Admin decides their own leave, and the audit trail says so', async () => {
  const { admin, enter, form } = await withLeave(await newSchool());
  await enter({ email: admin.email, role: 'admin' });
  const { id } = await admin.post('/leave', form(8));
  await admin.post(`/leave/${id}/approve`);
  const row = await server.db.one(
    sql`select by_sole_admin from audit_log where record_id = ${id} and action = 'leave.approved'`,
  );
  expect(row).toEqual({ bySoleAdmin: true });
});

test('deleting the approver or the employee breaks nothing', async () => {
  const { admin, head, teacher, take } = await withLeave(await newSchool());
  const { id } = await take(8);
  await admin.delete(`/people/${head.id}`);
  expect(await teacher.get(`/leave/${id}`)).toMatchObject({
    state: 'approved',
    reviewerName: null,
  });
  await admin.delete(`/people/${teacher.id}`);
  expect((await admin.try.get(`/leave/${id}`)).status).toBe(404);
});
