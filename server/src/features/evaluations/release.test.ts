import { beforeEach, describe, expect, test } from 'vitest';
import { CYCLE, notified, scored, startCycle } from '../../../test/evaluations';
import { newSchool, server } from '../../../test/harness';
import { sql } from '../../db/sql';

let school, admin, principal, head, teacher, cycle, path, score;
beforeEach(async () => {
  school = await newSchool();
  const started = await startCycle(school, { selfReview: true });
  ({ admin, principal, head, teacher, cycle, path, score } = started);
});

describe('release', () => {
  test('4.4 and 3.8 give 4.1, with the self-review beside it, and notify once', async () => {
    await score(admin, teacher, [4, 5]);
    await score(principal, teacher, [3, 5]);
    await score(teacher, teacher, [5, 5]);
    await Promise.all([admin, admin, principal].map(user => user.post(`${path}/release`)));
    const told = await notified(teacher, 'evaluation_released');
    expect(told).toHaveLength(1);
    expect(await teacher.get(`/evaluations/${told[0].refId}/result`)).toMatchObject({
      total: 4.1,
      criteria: [{ score: 3.5, selfScore: 5 }, { score: 5 }],
      selfReview: { total: 5 },
      trend: [{ total: 4.1 }],
    });
  });

  test('leaves out drafts and lone self-reviews, which can follow once it is reopened', async () => {
    await score(admin, teacher, [4, 5]);
    const draft = await score(principal, teacher, [1, 1], { submitted: false });
    await score(head, head, [5, 5]);
    expect(await admin.post(`${path}/release`)).toMatchObject({ state: 'released', released: 1 });
    expect((await teacher.get('/evaluation-results')).items).toMatchObject([{ total: 4.4 }]);
    expect((await teacher.try.get(`/evaluations/${draft.id}`)).status).toBe(403);
    await expect(score(admin, head, [3, 3])).rejects.toThrow('answered 409');

    await admin.post(`${path}/reopen`);
    await expect(score(principal, teacher, [1, 1])).rejects.toThrow('answered 409');
    await score(admin, head, [3, 3]);
    expect(await admin.post(`${path}/release`)).toMatchObject({ released: 1 });
  });

  test('a Branch Admin releases their branch but not themselves; the last branch ends it', async () => {
    const north = await school.addBranch('North');
    const elsewhere = await school.hire({ branchId: north.id });
    for (const person of [teacher, head, principal, elsewhere]) {
      await score(admin, person, [4, 4]);
    }
    const release = (user, branch?) => user.post(`${path}/release`, { branchId: branch?.id });
    await expect(release(principal, north)).rejects.toThrow('answered 403');
    expect(await release(principal)).toMatchObject({ state: 'open', released: 2 });
    expect((await principal.get('/evaluation-results')).items).toEqual([]);
    expect((await elsewhere.get('/evaluations')).items).toEqual([]);
    expect(await release(admin, north)).toMatchObject({ state: 'open', released: 1 });
    expect(await release(admin, school.branch)).toMatchObject({ state: 'released', released: 1 });
  });

  test('a Branch Admin’s own cycle covers their branch, and they can end it', async () => {
    const own = await principal.post('/cycles', CYCLE);
    expect(own.branchId).toBe(school.branch.id);
    await score(principal, teacher, [4, 4], { cycleId: own.id });
    expect(await principal.post(`/cycles/${own.id}/release`)).toMatchObject({ state: 'released' });
  });

  test('only a sole Admin releases their own result alone, and the trail says so', async () => {
    const bursar = await school.hire({ email: admin.email, role: 'admin' });
    const second = await school.hire({ role: 'admin' });
    await score(principal, bursar, [4, 4]);
    await expect(admin.post(`${path}/release`)).rejects.toThrow(/403.*your own/);
    await admin.patch(`/people/${second.id}`, { role: 'teacher' });
    await admin.post(`${path}/release`);
    const entry = sql`select by_sole_admin from audit_log where record_id = ${cycle.id} and action = 'cycle.released'`;
    expect(await server.db.all(entry)).toEqual([{ bySoleAdmin: true }]);
  });
});

describe('a released result', () => {
  let form;
  beforeEach(async () => {
    form = `/evaluations/${(await score(admin, teacher, [4, 5], { comment: '<b>Good</b>' })).id}`;
    await admin.post(`${path}/release`);
  });

  test('is acknowledged, and answered once, by the employee alone', async () => {
    await expect(admin.post(`${form}/acknowledge`)).rejects.toThrow('answered 403');
    expect((await teacher.get('/evaluation-tasks')).results).toHaveLength(1);
    await teacher.post(`${form}/acknowledge`);
    expect((await teacher.get('/evaluation-tasks')).results).toEqual([]);
    await teacher.post(`${form}/acknowledge`, { reply: 'Thank you' });
    await teacher.post(`${form}/acknowledge`, { reply: 'Thank you' });
    await expect(teacher.post(`${form}/acknowledge`, { reply: 'No' })).rejects.toThrow('replied');
    expect(await notified(principal, 'evaluation_answered')).toHaveLength(1);
    expect((await admin.get(`${path}/people?stage=acknowledged`)).items).toMatchObject([
      { name: 'Meera', hasReplied: true },
    ]);
  });

  test('changes only by a visible amendment, which asks to be acknowledged again', async () => {
    await teacher.post(`${form}/acknowledge`);
    const scores = scored(5, 5);
    await expect(admin.patch(form, { scores })).rejects.toThrow(/422.*reason/);
    await expect(teacher.patch(form, { scores, reason: 'Mine' })).rejects.toThrow('answered 403');
    await admin.patch(form, { scores, reason: 'Missed an observation' });
    expect(await teacher.get(`${form}/result`)).toMatchObject({
      total: 5,
      acknowledgedOn: null,
      evaluations: [
        {
          amendments: [
            { by: 'Asha Menon', reason: 'Missed an observation', before: { total: 4.4 } },
          ],
        },
      ],
    });
    expect(await notified(teacher, 'evaluation_amended')).toHaveLength(1);
  });

  test('cannot be deleted, returned or taken back', async () => {
    const replies = [
      await admin.try.delete(form),
      await admin.try.delete(path),
      await admin.try.patch(form, { submitted: false, reason: 'x' }),
      await principal.try.post(`${form}/return`, { reason: 'x' }),
    ];
    expect(replies.map(reply => reply.status)).toEqual([409, 409, 409, 409]);
  });

  test('prints and exports with people’s text kept as text', async () => {
    await teacher.post(`${form}/acknowledge`, { reply: '=1+1' });
    const { html } = await teacher.get(`${form}/print`);
    expect(html).toContain('4.4');
    expect(html).toContain('Good');
    expect(html).not.toContain('<b>Good');
    expect(String(await teacher.get(`${form}/pdf`))).toMatch(/^%PDF/);
    expect(String(await admin.get(`${path}/results.csv`))).toContain(
      "T3,Meera,Main Campus,Science,Teacher,Acknowledged,Asha Menon,4,5,4.4,,2027-01-31,'=1+1",
    );
  });
});
