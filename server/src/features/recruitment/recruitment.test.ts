import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { newSchool } from '../../../test/harness';

async function advertise() {
  const school = await newSchool();
  const fields = {
    title: 'Physics teacher',
    department: 'Science',
    branchId: school.branch.id,
    openings: 2,
    closes: '2027-02-10',
  };
  const vacancy = await school.admin.post('/vacancies', fields);
  const applicant = { vacancyId: vacancy.id, name: 'Meera Nair', contact: 'meera@mail.test' };
  return { ...school, fields, vacancy, applicant };
}

test('an applicant moves through the stages, and the vacancy counts them', async () => {
  const { admin, vacancy, applicant } = await advertise();
  const added = await admin.post('/applicants', applicant);
  await admin.post('/applicants', { ...applicant, name: 'Amir Khan' });
  expect(added).toMatchObject({ stage: 'applied', resumeUrl: null, notes: '' });

  await admin.patch(`/applicants/${added.id}`, { stage: 'interview' });

  expect((await admin.get(`/vacancies/${vacancy.id}`)).applicants).toEqual({
    applied: 1,
    interview: 1,
  });
  const { items } = await admin.get(`/applicants?vacancyId=${vacancy.id}&stage=interview`);
  expect(items).toEqual([{ ...added, stage: 'interview' }]);
});

test.each([
  ['https://files.test/cv.pdf', 200],
  ['HTTP://files.test/cv.pdf', 200],
  ['', 200],
  // eslint-disable-next-line no-script-url
  ['javascript:alert(1)', 422],
  ['data:text/html,hello', 422],
  ['file:///cv.pdf', 422],
  ['files.test/cv.pdf', 422],
  ['https://', 422],
])('the résumé link "%s" answers %i', async (resumeUrl, status) => {
  const { admin, applicant } = await advertise();
  expect((await admin.try.post('/applicants', { ...applicant, resumeUrl })).status).toBe(status);
});

test('a vacancy leaves the Dashboard’s count once closed or past its closing date', async () => {
  const { admin, fields, setClock } = await advertise();
  const second = await admin.post('/vacancies', fields);
  const counted = async () => (await admin.get('/dashboard')).openVacancies;
  expect(await counted()).toBe(2);

  await admin.patch(`/vacancies/${second.id}`, { state: 'closed' });
  setClock('2027-02-10 23:59');
  expect(await counted()).toBe(1);

  setClock('2027-02-11 00:00');
  expect(await counted()).toBe(0);
  expect((await admin.get('/vacancies?state=closed')).items).toHaveLength(2);
});

test('a vacancy is deleted only once it has no applicants', async () => {
  const { admin, vacancy, applicant } = await advertise();
  const added = await admin.post('/applicants', applicant);
  expect((await admin.try.delete(`/vacancies/${vacancy.id}`)).status).toBe(409);

  await admin.delete(`/applicants/${added.id}`);
  await admin.delete(`/vacancies/${vacancy.id}`);

  expect((await admin.get('/vacancies')).items).toEqual([]);
});

test('a create that is sent twice makes one applicant', async () => {
  const { admin, vacancy, applicant } = await advertise();
  const body = { ...applicant, id: randomUUID() };
  await Promise.all([admin.post('/applicants', body), admin.post('/applicants', body)]);
  expect((await admin.get(`/applicants?vacancyId=${vacancy.id}`)).items).toHaveLength(1);
});

test('a Branch Admin neither sees nor moves another branch’s vacancies', async () => {
  const { hire, addBranch, fields, vacancy } = await advertise();
  const north = await addBranch('North');
  const head = await hire({ role: 'branch_admin', branchId: north.id });
  const own = await head.post('/vacancies', { ...fields, branchId: north.id });

  expect((await head.get('/vacancies')).items).toEqual([own]);
  expect((await head.try.get(`/applicants?vacancyId=${vacancy.id}`)).status).toBe(403);
  expect((await head.try.patch(`/vacancies/${own.id}`, { branchId: fields.branchId })).status).toBe(
    403,
  );
});
