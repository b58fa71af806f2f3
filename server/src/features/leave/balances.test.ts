import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { newSchool } from '../../../test/harness';
import { withLeave } from '../../../test/leave';

const setUp = async (terms = {}, teacher = {}) => withLeave(await newSchool(), terms, teacher);

test('a new type takes an untouched starter’s place, but no other type’s', async () => {
  const { admin, hire } = await newSchool();
  const names = async () => (await admin.get('/leave-types')).items.map(({ name }: any) => name);
  const add = async (name: string) =>
    (await admin.try.post('/leave-types', { name, annualQuota: 8, paid: true })).status;
  expect(await names()).toEqual(['Casual', 'Sick', 'Unpaid']);

  const [, sick, unpaid] = (await admin.get('/leave-types')).items;
  const dates = { start: '2027-02-08', end: '2027-02-08' };
  await admin.patch(`/leave-types/${sick.id}`, { annualQuota: 12 });
  await (await hire()).post('/leave', { ...dates, typeId: unpaid.id, reason: 'Travel' });
  expect([
    await add(' CASUAL '),
    await add('Casual'),
    await add('Sick'),
    await add('Unpaid'),
  ]).toEqual([200, 409, 409, 409]);
  expect(await names()).toEqual(['CASUAL', 'Sick', 'Unpaid']);
});

test('a used type can be archived, but not deleted or made unpaid', async () => {
  const { admin, casual, unpaid, take, apply } = await setUp();
  await take(8);
  expect((await admin.try.delete(`/leave-types/${casual.id}`)).status).toBe(409);
  expect((await admin.try.patch(`/leave-types/${casual.id}`, { paid: false })).status).toBe(409);
  await admin.patch(`/leave-types/${casual.id}`, { archived: true });
  await expect(apply(9)).rejects.toThrow('no longer offered');
  expect((await admin.try.delete(`/leave-types/${unpaid.id}`)).status).toBe(200);
});

test('balances page like any list', async () => {
  const { teacher } = await setUp();
  const first = await teacher.get('/leave/balances?limit=2');
  const rest = await teacher.get(`/leave/balances?cursor=${first.nextCursor}`);
  expect([...first.items, ...rest.items].map(item => item.typeName)).toEqual([
    'Casual',
    'Sick',
    'Unpaid',
  ]);
});

test('every year of the employment has its quota, with no daily job run', async () => {
  const { balance } = await setUp();
  const dates = ['2025-06-01', '2026-06-01', '2027-06-01', '2099-06-01'];
  expect((await Promise.all(dates.map(balance))).map(year => year.remaining)).toEqual([
    0, 10, 10, 10,
  ]);
});

test('with 14 left and a cap of 10, 10 carry over and 4 lapse', async () => {
  const { take, setClock, balance, ledger } = await setUp({ annualQuota: 15, carryOverCap: 10 });
  await take(8);
  expect((await balance()).remaining).toBe(14);
  setClock('2028-01-01');
  expect(await ledger()).toEqual(['carry_over 14', 'lapse -4', 'grant 15']);
  expect((await balance()).remaining).toBe(25);
});

test('a changed quota never rewrites a past year', async () => {
  const { admin, casual, balance } = await setUp();
  await admin.patch(`/leave-types/${casual.id}`, { annualQuota: 14, from: 'next_year' });
  expect(await admin.patch(`/leave-types/${casual.id}`, { annualQuota: 12 })).toMatchObject({
    annualQuota: 12,
    nextYearQuota: 14,
  });
  const years = await Promise.all(['2026-12-31', '2027-01-01', '2028-01-01'].map(balance));
  expect(years.map(year => year.remaining)).toEqual([10, 12, 14]);
});

test('monthly accrual grows with the clock', async () => {
  const { balance, setClock, take } = await setUp({ annualQuota: 12, accrual: 'monthly' });
  expect(await balance()).toMatchObject({ remaining: 1, toAccrue: 11 });
  expect((await take(8, 10)).unpaidDays).toBe(1);
  setClock('2027-04-01');
  expect(await balance()).toMatchObject({ remaining: 2, toAccrue: 8 });
});

test('the leave year moves at once while no past year has leave', async () => {
  const { admin, take, balance } = await setUp();
  await take('2027-05-31', '2027-06-02');
  await admin.put('/leave-year', { startMonth: 6 });
  expect(await balance()).toMatchObject({
    remaining: 9,
    year: { start: '2026-06-01', end: '2027-05-31' },
  });
  expect((await balance('2027-06-01')).remaining).toBe(8);
});

test('once a past year has leave, a short year leads to the new month', async () => {
  const { admin, take, balance } = await setUp();
  await take('2026-03-02');
  expect(await admin.put('/leave-year', { startMonth: 7 })).toMatchObject({
    current: { start: '2027-01-01', end: '2027-12-31' },
    next: { start: '2028-01-01', end: '2028-06-30' },
  });
  const years = await Promise.all(['2026-12-01', '2028-01-01', '2028-07-01'].map(balance));
  expect(years.map(year => year.remaining)).toEqual([9, 5, 10]);
});

test('an adjustment is made once, keeps its reason and cannot overdraw', async () => {
  const { head, teacher, casual } = await setUp();
  const adjustment = { employeeId: teacher.id, typeId: casual.id, reason: 'Worked the fair' };
  const once = { ...adjustment, id: randomUUID(), days: 1.5 };
  await head.post('/leave/adjustments', once);
  expect(await head.post('/leave/adjustments', once)).toMatchObject({
    remaining: 11.5,
    lines: [{ kind: 'grant' }, { kind: 'adjustment', note: 'Worked the fair' }],
  });
  for (const days of [-12, 0, 0.3]) {
    const { body } = await head.try.post('/leave/adjustments', { ...adjustment, days });
    expect(body.fields).toHaveProperty('days');
  }
});

test('the report and its file show each balance, with names kept as text', async () => {
  const { head, take, apply } = await setUp({}, { name: '=Kavitha' });
  await take(8, 10);
  await apply(15);
  const [row] = (await head.get('/leave/report?q=kavitha')).items;
  expect(row.balances[0]).toMatchObject({ typeName: 'Casual', remaining: 7 });
  const [headings, first] = String(await head.get('/leave/report.csv?q=kavitha')).split('\r\n');
  expect(headings).toContain('Code,Name,Branch,Casual: remaining,Casual: taken');
  expect(first).toBe("T1,'=Kavitha,Main Campus,7,3,0,1,10,0,0,0,0,0");
});

test.each([
  ['report?date=2032-01-31', 200],
  ['report?date=2033-01-01', 422],
  ['report.csv?date=2099-12-31', 422],
])('the report looks five years ahead: %s answers %i', async (path, status) => {
  const { admin } = await newSchool();
  expect((await admin.try.get(`/leave/${path}`)).status).toBe(status);
});

test('an opening balance sets the balance, and the same figure never gives leave back', async () => {
  const { admin, take, ledger } = await setUp();
  const open = (days: number) =>
    admin.post('/imports/leave-balances?commit=true', Buffer.from(`Code,Casual\nT1,${days}`));
  await open(7);
  await take(8, 9);
  await open(7);
  expect(await ledger()).toEqual(['grant 10', 'opening -3', 'taken -2']);
});
