import { beforeEach, describe, expect, test } from 'vitest';
import { newSchool } from '../../../../test/harness';
import { sendFile } from '../../../../test/imports';

let school;
let ana;
beforeEach(async () => {
  school = await newSchool({ at: '2027-02-10' });
  ana = await school.hire({ code: '007', name: 'Ana Rao' });
});
const commit = async (kind, file, options = {}, client = school.admin) =>
  (await sendFile(client, kind, file, { commit: true, ...options })).body;

describe('leave balances', () => {
  let type;
  beforeEach(async () => {
    type = await school.admin.post('/leave-types', {
      name: 'Research Leave',
      annualQuota: 10,
      paid: true,
    });
  });

  test.each([
    [['Emp No,RL', '007,4.5']],
    [['Name;Research leave balance', 'ana rao;4,5 days']],
    [['Code,Leave type,Balance', '007,research,4.5']],
  ])('%j sets the balance, once', async file => {
    expect(await commit('leave-balances', file)).toMatchObject({
      rows: [{ title: 'Ana Rao', values: [{ from: '10 days', to: '4.5 days' }] }],
    });
    expect(await commit('leave-balances', file)).toMatchObject({ changed: 0, unchanged: 1 });
    const { items } = await ana.get('/leave/balances');
    expect(items.find(({ typeId }) => typeId === type.id).remaining).toBe(4.5);
  });

  test('unknown people, odd days and one’s own balance are refused', async () => {
    const head = await school.hire({ code: 'HEAD', role: 'branch_admin' });
    const file = ['Code,Research', '999,1', '007,1.3', 'HEAD,30'];
    expect((await commit('leave-balances', file, {}, head)).fields).toEqual({
      'Row 2, Code': expect.stringContaining('Nobody in your branch'),
      'Row 3, Research': 'Use whole or half days',
      'Row 4, Code': expect.stringContaining('your own leave balance'),
    });
  });

  test('a file without balances is refused', async () => {
    expect((await commit('leave-balances', ['Code,Name', '007,Ana'])).fields).toHaveProperty(
      'Balance',
    );
  });
});

describe('year-to-date pay', () => {
  test('needs the last month paid, and sets the figures once', async () => {
    const file = ['Staff ID,YTD Gross,Deductions', '007,"3,00,000","18,000"'];
    const values = { throughMonth: 'Jan-27' };
    expect(Object.keys((await commit('year-to-date', file)).fields)).toEqual(['Last month paid']);
    expect(await commit('year-to-date', file, { values })).toMatchObject({ added: 1 });
    expect(
      await commit('year-to-date', file, { values: { throughMonth: '31/01/2027' } }),
    ).toMatchObject({ unchanged: 1 });
    expect((await school.admin.get(`/people/${ana.id}/pay`)).opening).toMatchObject({
      throughMonth: '2027-01',
      net: '282000.00',
    });
  });

  test('the template lists the staff, and changes nothing until it is filled in', async () => {
    const template = await school.admin.get('/exports/template?kind=year-to-date&format=xlsx');
    expect(await commit('year-to-date', template)).toMatchObject({
      rows: [{ title: 'Ana Rao', outcome: 'unchanged' }],
    });
  });
});
