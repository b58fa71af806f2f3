import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { newSchool, server } from '../../../test/harness';
import { sql } from '../../db/sql';

const FOUNDERS_DAY = { name: 'Founders’ Day', start: '2027-02-10', end: '2027-02-10' };

const namesOf = (page: { items: { name: string }[] }) => page.items.map(item => item.name);

describe('adding', () => {
  test.each([
    ['three working days are a holiday', { start: '2027-02-04', end: '2027-02-08' }, 'holiday'],
    ['four are a vacation', { start: '2027-02-04', end: '2027-02-09' }, 'vacation'],
    ['unless the admin says otherwise', { end: '2027-02-26', kind: 'holiday' }, 'holiday'],
  ])('%s', async (_, fields, kind) => {
    const { admin } = await newSchool();
    expect(await admin.post('/holidays', { ...FOUNDERS_DAY, ...fields })).toMatchObject({
      ...fields,
      kind,
      branchId: null,
    });
  });

  test('the same id returns the first result, and the same entry again is 409', async () => {
    const { admin } = await newSchool();
    const entry = { ...FOUNDERS_DAY, id: randomUUID() };
    const first = await admin.post('/holidays', entry);

    expect(await admin.post('/holidays', entry)).toEqual(first);
    expect(
      (await admin.try.post('/holidays', { ...FOUNDERS_DAY, name: 'FOUNDERS’ DAY' })).status,
    ).toBe(409);
    expect((await admin.get('/holidays')).items).toEqual([first]);
  });

  test.each(['2027-02-09', '2028-02-11', '2027-02-30'])('refuses an end of %s', async end => {
    const { admin } = await newSchool();
    const { status, body } = await admin.try.post('/holidays', { ...FOUNDERS_DAY, end });
    expect([status, Object.keys(body.fields)]).toEqual([422, ['end']]);
  });
});

describe('editing and deleting', () => {
  test('changes at once who is expected, and is audited', async () => {
    const school = await newSchool();
    await school.hire();
    school.setClock('2027-02-10 10:00');
    const absent = async () => (await school.admin.get('/dashboard')).absent;

    const { id } = await school.admin.post('/holidays', FOUNDERS_DAY);
    expect(await absent()).toBe(0);
    await school.admin.patch(`/holidays/${id}`, { start: '2027-02-11', end: '2027-02-11' });
    expect(await absent()).toBe(1);
    school.setClock('2027-02-11 10:00');
    expect(await absent()).toBe(0);
    await school.admin.delete(`/holidays/${id}`);
    expect(await absent()).toBe(1);

    const trail = await server.db.all(
      sql`select action from audit_log where record_id = ${id} order by seq`,
    );
    expect(trail).toEqual(
      ['added', 'edited', 'deleted'].map(verb => ({ action: `holiday.${verb}` })),
    );
  });

  test('a holiday stretched past three working days becomes a vacation', async () => {
    const { admin } = await newSchool();
    const { id } = await admin.post('/holidays', FOUNDERS_DAY);
    expect((await admin.patch(`/holidays/${id}`, { end: '2027-02-19' })).kind).toBe('vacation');
  });

  test('refuses a start after the stored end, and a copy of another entry', async () => {
    const { admin } = await newSchool();
    await admin.post('/holidays', FOUNDERS_DAY);
    const { id } = await admin.post('/holidays', { ...FOUNDERS_DAY, name: 'Fair' });

    expect((await admin.try.patch(`/holidays/${id}`, { start: '2027-02-11' })).status).toBe(422);
    expect((await admin.try.patch(`/holidays/${id}`, FOUNDERS_DAY)).status).toBe(409);
  });
});

describe('who may do what', () => {
  async function twoBranches() {
    const school = await newSchool();
    const north = await school.addBranch('North');
    const add = (name: string, day: string, branchId?: string) =>
      school.admin.post('/holidays', { name, start: day, end: day, branchId });
    return {
      school,
      north,
      everywhere: await add('Everywhere', '2027-02-10'),
      atMain: await add('At Main', '2027-03-10', school.branch.id),
      atNorth: await add('At North', '2028-01-10', north.id),
    };
  }

  test('the Admin lists by dates and by branch', async () => {
    const { school, north } = await twoBranches();
    const list = async (query: string) => namesOf(await school.admin.get(`/holidays?${query}`));

    expect(await list('from=2027-03-10&to=2027-12-31')).toEqual(['At Main']);
    expect(await list(`branchId=${north.id}`)).toEqual(['Everywhere', 'At North']);
  });

  test('a teacher reads their own branch’s list and changes nothing', async () => {
    const { school, north, atMain } = await twoBranches();
    const teacher = await school.hire();

    expect((await teacher.get('/holidays')).items).toMatchObject([
      { name: 'Everywhere', mayEdit: false },
      { name: 'At Main', branchName: 'Main Campus', mayEdit: false },
    ]);
    expect((await teacher.try.get(`/holidays?branchId=${north.id}`)).status).toBe(403);
    expect((await teacher.try.delete(`/holidays/${atMain.id}`)).status).toBe(403);
  });

  test('a Branch Admin changes only their own branch’s entries', async () => {
    const { school, north, everywhere, atMain, atNorth } = await twoBranches();
    const head = await school.hire({ role: 'branch_admin' });

    const refused = await Promise.all([
      head.try.post('/holidays', FOUNDERS_DAY),
      head.try.post('/holidays', { ...FOUNDERS_DAY, branchId: north.id }),
      head.try.patch(`/holidays/${atMain.id}`, { branchId: null }),
      head.try.patch(`/holidays/${everywhere.id}`, { branchId: school.branch.id }),
      head.try.delete(`/holidays/${atNorth.id}`),
    ]);

    expect(refused.map(reply => reply.status)).toEqual([403, 403, 403, 403, 403]);
    expect((await head.get('/holidays')).items).toMatchObject([
      { mayEdit: false },
      { mayEdit: true },
    ]);
    expect((await head.patch(`/holidays/${atMain.id}`, { name: 'Fair' })).name).toBe('Fair');
  });

  test('another institution finds nothing', async () => {
    const { north, everywhere } = await twoBranches();
    const stranger = (await newSchool()).admin;

    const refused = await Promise.all([
      stranger.try.delete(`/holidays/${everywhere.id}`),
      stranger.try.post('/holidays', { ...FOUNDERS_DAY, id: everywhere.id }),
      stranger.try.post('/holidays', { ...FOUNDERS_DAY, branchId: north.id }),
    ]);

    expect(refused.map(reply => reply.status)).toEqual([404, 404, 404]);
    expect((await stranger.get('/holidays')).items).toEqual([]);
  });
});
