import fc from 'fast-check';
import { expect, test } from 'vitest';
import { newSchool, server } from '../../../test/harness';
import { newsFor, on, withLeave } from '../../../test/leave';
import { sql } from '../../db/sql';

async function setUp(terms = {}) {
  const school = await withLeave(await newSchool(), terms);
  const declare = (start: number | string, end = start, kind = 'holiday') =>
    school.admin.post('/holidays', { name: 'Day off', start: on(start), end: on(end), kind });
  const reread = ({ id }: { id: string }) => school.head.get(`/leave/${id}`);
  return { ...school, declare, reread };
}

test('a holiday inside approved leave gives the day back, and deleting it takes it again', async () => {
  const { take, declare, reread, balance, ledger, teacher, admin } = await setUp();
  const request = await take(8, 12);
  const holiday = await declare(10);
  expect((await reread(request)).days).toBe(4);
  expect((await balance()).remaining).toBe(6);
  expect(await newsFor(teacher, 'leave_changed')).toMatchObject([{ refId: request.id }]);

  await admin.delete(`/holidays/${holiday.id}`);
  expect(await ledger()).toEqual(['grant 10', 'taken -5', 'returned 1', 'taken -1']);
});

test('a returned paid day first covers the request’s unpaid excess', async () => {
  const { take, declare, reread, balance } = await setUp({ annualQuota: 3 });
  const request = await take(8, 12);
  await declare(9);
  expect(await reread(request)).toMatchObject({ days: 4, unpaidDays: 1 });
  expect((await balance()).remaining).toBe(0);
});

test('a holiday declared during an approval is not charged', async () => {
  const { apply, approve, declare, balance } = await setUp();
  const request = await apply(8, 12);
  await Promise.all([approve(request), declare(10)]);
  expect((await balance()).remaining).toBe(6);
});

test('a pending request is counted again too', async () => {
  const { apply, declare, reread, balance } = await setUp();
  const request = await apply(8, 12);
  await declare(10);
  expect((await reread(request)).days).toBe(4);
  expect(await balance()).toMatchObject({ remaining: 10, pending: 4 });
});

test('a vacation charges no paid leave, but stays unpaid inside unpaid leave', async () => {
  const { take, declare, unpaid, balance } = await setUp();
  await declare(9, 12, 'vacation');
  await declare(16, 19, 'vacation');
  expect(await take(8, 12)).toMatchObject({ days: 1, unpaidDays: 0 });
  expect(await take(15, 19, { typeId: unpaid.id })).toMatchObject({ days: 1, unpaidDays: 5 });
  expect((await balance()).remaining).toBe(9);
});

test('word of a vacation that covers unpaid leave says that the days still cost pay', async () => {
  const { take, declare, unpaid, teacher } = await setUp();
  await take(8, 12, { typeId: unpaid.id });
  await declare(8, 19, 'vacation');
  const [{ text }] = await newsFor(teacher, 'leave_changed');
  expect(text).toContain('now counts as 0 days, and costs 5 days of pay.');
});

test('each date is charged to its own leave year', async () => {
  const { take, apply, approve, declare, balance, teacher } = await setUp();
  await declare('2027-01-01');
  await take('2026-11-02', '2026-11-12');
  const request = await apply('2026-12-30', '2027-01-05');
  expect(await balance('2026-06-01')).toMatchObject({ remaining: 1, pending: 2 });
  expect(await approve(request)).toMatchObject({ days: 4, unpaidDays: 1 });

  const { dates } = await teacher.get(`/leave/${request.id}/evidence`);
  expect(dates.filter((date: any) => date.unpaid)).toMatchObject([{ date: '2026-12-31' }]);
  expect(await balance('2026-06-01')).toMatchObject({ remaining: 0, unpaid: 1 });
  expect(await balance()).toMatchObject({ remaining: 8, unpaid: 0 });
});

test('leave follows a new week, an exit and a return', async () => {
  const { take, admin, teacher, branch, balance, daysMarked } = await setUp();
  await take(8, 16);
  await admin.patch(`/branches/${branch.id}`, { week: [1, 1, 1, 1, 1, 0.5, 0] });
  expect((await balance()).taken).toBe(7.5);
  await admin.patch(`/people/${teacher.id}`, { week: [1, 1, 1, 0, 0, 0, 0], from: on(12) });
  expect(await daysMarked('on_leave')).toEqual([8, 9, 10, 11, 15, 16]);
  await admin.patch(`/people/${teacher.id}`, { exitDate: on(9) });
  expect((await balance()).taken).toBe(2);
  await admin.patch(`/people/${teacher.id}`, { exitDate: null });
  expect((await balance()).taken).toBe(6);
});

const step = fc.record({
  act: fc.constantFrom(
    ...([
      'apply',
      'take',
      'approve',
      'reject',
      'cancel',
      'withdraw',
      'shorten',
      'holiday',
    ] as const),
  ),
  day: fc.integer({ min: 1, max: 14 }),
  length: fc.nat(5),
});

test('after any sequence of steps, requests, ledger, balance and attendance agree', async () => {
  const QUOTA = 5;
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 20, maxLength: 30 }),
    async steps => {
      const { teacher, head, admin, form, declare, balance, ledger, daysMarked } = await setUp({
        annualQuota: QUOTA,
      });
      const made: { id: string; start: string }[] = [];
      const holidays = new Map<number, string>();

      for (const { act, day, length } of steps) {
        const target = made[day % made.length];
        const replies = [];
        if (act === 'holiday' && holidays.has(day)) {
          await admin.delete(`/holidays/${holidays.get(day)}`);
          holidays.delete(day);
        } else if (act === 'holiday') {
          holidays.set(day, (await declare(day)).id);
        } else if (act === 'apply' || act === 'take') {
          const plan = form(day, day + length, { employeeId: teacher.id });
          const reply = await (act === 'take' ? head : teacher).try.post('/leave', plan);
          made.push(...(reply.status === 200 ? [reply.body] : []));
          replies.push(reply);
        } else if (target) {
          const byHead = act === 'approve' || act === 'reject' || (act !== 'cancel' && length > 2);
          const path = `/leave/${target.id}/${act === 'shorten' ? 'withdraw' : act}`;
          const body = {
            comment: 'No',
            reason: 'Why',
            end: act === 'shorten' ? target.start : null,
          };
          replies.push(await (byHead ? head : teacher).try.post(path, body));
        }
        replies.forEach(({ status }) => expect([200, 409, 422]).toContain(status));
      }

      const approved = (await teacher.get('/leave?state=approved')).items;
      const away = Array.from({ length: 28 }, (_, index) => index + 1)
        .filter(day => (day - 1) % 7 < 5 && !holidays.has(day))
        .filter(day => approved.some(({ start, end }: any) => start <= on(day) && on(day) <= end));
      const total = (figures: number[]) => figures.reduce((sum, figure) => sum + figure, 0);
      const { remaining, taken, unpaid } = await balance();
      const charged = await server.db.one(sql`
      select count(*) filter (where paid) / 2.0 as taken, count(*) filter (where not paid) / 2.0 as unpaid
      from leave_days where employee_id = ${teacher.id}`);

      expect(await daysMarked('on_leave')).toEqual(away);
      expect(total(approved.map(({ days }: any) => days))).toBe(away.length);
      expect(total(approved.map(({ unpaidDays }: any) => unpaidDays))).toBe(unpaid);
      expect(charged).toEqual({ taken, unpaid });
      expect([taken + unpaid, taken + remaining]).toEqual([away.length, QUOTA]);
      expect(remaining).toBeGreaterThanOrEqual(0);
      expect(total((await ledger()).map(line => Number(line.split(' ')[1])))).toBe(remaining);
    },
  );
  await fc.assert(property, { seed: 4, numRuns: 12 });
});
