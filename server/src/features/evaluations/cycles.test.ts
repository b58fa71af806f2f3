import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { CYCLE, notified, startCycle } from '../../../test/evaluations';
import { newSchool } from '../../../test/harness';

let school, admin, principal, head, teacher, cycle, path, score, name;
beforeEach(async () => {
  school = await newSchool();
  ({ admin, principal, head, teacher, cycle, path, score, name } = await startCycle(school));
});
const criteria = (...pairs) => ({
  criteria: pairs.map(([title, weight]) => ({ name: title, weight })),
});
const names = async (client, list) => (await client.get(list)).items.map(item => item.name);

describe('a cycle', () => {
  test('is created once, read, listed, edited and deleted with its forms', async () => {
    expect(cycle).toMatchObject({ ...CYCLE, state: 'open', branchId: null });
    await admin.post('/cycles', { ...CYCLE, id: cycle.id, name: 'Again' });
    await admin.patch(path, { name: 'Term 2', dueDate: '2027-04-10' });
    expect(await names(admin, '/cycles')).toEqual(['Term 2']);
    await score(admin, teacher, [4, 5]);
    await admin.delete(path);
    expect((await admin.try.get(path)).status).toBe(404);
    expect((await admin.get('/evaluations')).items).toEqual([]);
  });

  test('refuses bad criteria and dates on create and on edit', async () => {
    const cases = [
      [criteria(['A', 60], ['B', 30]), 'criteria'],
      [criteria(['A', 60], ['B', 50]), 'criteria'],
      [criteria(), 'criteria'],
      [criteria(['A', 100], ['B', 0]), 'criteria.1.weight'],
      [criteria(['A', 50.5], ['B', 49.5]), 'criteria.0.weight'],
      [criteria(['A', 50], [' a ', 50]), 'criteria.1.name'],
      [{ criteria: [null] }, 'criteria.0'],
      [{ periodEnd: '2026-12-31' }, 'periodEnd'],
      [{ periodEnd: '2040-01-01' }, 'periodEnd'],
      [{ dueDate: '2026-01-01' }, 'dueDate'],
    ];
    for (const [fields, field] of cases) {
      const refusal = { status: 422, body: { fields: { [field]: expect.any(String) } } };
      expect(await admin.try.post('/cycles', { ...CYCLE, ...fields })).toMatchObject(refusal);
      expect(await admin.try.patch(path, fields)).toMatchObject(refusal);
    }
  });

  test('freezes names and weights at the first score, but not descriptions', async () => {
    await name(head, teacher);
    await admin.patch(path, criteria(['Teaching', 70], ['Conduct', 30]));
    await score(head, teacher, [4], { submitted: false });
    await expect(admin.patch(path, CYCLE)).rejects.toThrow(/409.*fixed/);
    await expect(admin.patch(path, criteria(['Lessons', 70], ['Conduct', 30]))).rejects.toThrow(
      '409',
    );
    const described = criteria(['Teaching', 70], ['Conduct', 30]);
    described.criteria[0].levels = ['a', 'b', 'c', 'd', 'e'];
    expect(await admin.patch(path, described)).toMatchObject({ ...described, frozen: true });
  });

  test('takes the active staff of its branch and departments, later joiners too', async () => {
    const north = await school.addBranch('North');
    const elsewhere = await school.enter({ name: 'Omar', branchId: north.id });
    await admin.patch(`/people/${head.id}`, { status: 'inactive' });
    expect(await names(admin, `${path}/people`)).toEqual(['Daniel', 'Meera', 'Omar']);
    await admin.patch(path, { branchId: school.branch.id, departments: ['Science'] });
    expect(await names(admin, `${path}/people`)).toEqual(['Meera']);
    await expect(score(admin, elsewhere, [4, 5])).rejects.toThrow(/422.*does not take part/);
    await expect(score(admin, { id: randomUUID() }, [4, 5])).rejects.toThrow('answered 404');
  });
});

describe('evaluators', () => {
  test('are named for a department, never for themselves, and told once', async () => {
    await school.enter({ name: 'Omar' });
    const naming = { evaluatorEmployeeId: head.id, department: 'Science' };
    expect(await principal.post(`${path}/evaluators`, naming)).toEqual({ named: 2 });
    expect(await principal.post(`${path}/evaluators`, naming)).toEqual({ named: 0 });
    expect(await names(head, `${path}/scoring`)).toEqual(['Meera', 'Omar']);
    expect(await notified(head, 'evaluation_due')).toMatchObject([{ refId: cycle.id }]);
    await expect(name(head, head)).rejects.toThrow(/422.*their own/);
    await expect(name(await school.enter({ email: null }), head)).rejects.toThrow('cannot sign in');
  });

  test('an admin’s to-do list holds whoever has no evaluator, and goes round', async () => {
    await name(head, teacher);
    expect(await names(principal, `${path}/scoring`)).toEqual(['Harini']);
    expect((await admin.get(`${path}/scoring/${head.id}`)).nextEmployeeId).toBe(principal.id);
    await score(admin, head, [3, 3]);
    expect((await admin.get(`${path}/scoring/${principal.id}`)).nextEmployeeId).toBeNull();
    expect(await admin.get(`${path}/progress`)).toMatchObject({ toDo: 1, done: 1 });
    expect(await names(admin, `${path}/scoring?done=true`)).toEqual(['Harini']);
    expect((await head.get('/evaluation-tasks')).cycles).toMatchObject([{ id: cycle.id, toDo: 1 }]);
    expect((await principal.get('/evaluation-tasks')).cycles).toEqual([]);
  });

  test('a reminder goes only to those with a form to submit', async () => {
    await name(head, teacher);
    expect(await admin.post(`${path}/reminders`)).toEqual({ reminded: 2 });
    expect(await notified(principal, 'evaluation_due')).toHaveLength(1);
    expect(await notified(teacher, 'evaluation_due')).toEqual([]);
    await score(head, teacher, [4, 4]);
    await score(principal, head, [4, 4]);
    expect(await admin.post(`${path}/reminders`)).toEqual({ reminded: 0 });
    await admin.patch(path, { selfReview: true });
    await score(head, head, [5, 5]);
    expect(await admin.post(`${path}/reminders`)).toEqual({ reminded: 2 });
  });
});

describe('the overview', () => {
  test('is empty before any score', async () => {
    expect(await admin.get(`${path}/overview`)).toMatchObject({
      stages: { missing: 3, scored: 0 },
      average: null,
      byCriterion: [],
      byEvaluator: [],
    });
  });

  test('shows who is missing and who scores harshly, without drafts or self-reviews', async () => {
    await admin.patch(path, { selfReview: true });
    await score(admin, teacher, [4, 5]);
    await score(principal, teacher, [3, 5]);
    await score(teacher, teacher, [1, 1]);
    await score(admin, principal, [5, 5]);
    await score(admin, head, [1, 1], { submitted: false });
    const overview = await admin.get(`${path}/overview`);
    expect(overview).toMatchObject({
      stages: { missing: 1, scored: 2, released: 0, acknowledged: 0 },
      drafts: 1,
      selfReviews: 1,
      average: 4.55,
      byCriterion: [{ average: 4 }, { average: 5 }],
      byDepartment: [{ name: 'Office' }, { name: 'Science', count: 1, average: 4.1 }],
      byEvaluator: [{ average: 4.7 }, { name: 'Daniel', count: 1, average: 3.8 }],
    });
    expect(overview.spread.map(band => band.count)).toEqual([0, 0, 0, 0, 0, 0, 1, 1]);
    expect(await names(admin, `${path}/people?stage=missing`)).toEqual(['Harini']);
  });
});
