import { randomUUID } from 'node:crypto';
import { CYCLE } from '../evaluations';
import { newSchool, server, uniqueEmail } from '../harness';
import {
  adder,
  ENTERED_ON,
  firstId,
  furnishAccount,
  furnishClass,
  furnishEmployee,
  telltale,
  TODAY,
} from './records';

const NOW = `${TODAY} 10:00`;

/** Its first Admin, who is no employee, enters every record and so is the only reviewer named. */
export async function foundInstitution() {
  const school = await newSchool({ at: ENTERED_ON });
  const add = adder(school.admin);
  const name = telltale('school');
  const ids = {
    leaveType: await add('/leave-types', { name, annualQuota: 10, paid: true }),
    unusedLeaveType: await add('/leave-types', { name: `${name} 2`, annualQuota: 0, paid: false }),
    salaryPart: randomUUID(),
  };
  const split = [{ id: ids.salaryPart, name, percent: 100 }];
  await school.admin.patch('/payroll/settings', { split });
  return { school, name, ids, telltales: [name, school.id, ...Object.values(ids)] };
}
type Institution = Awaited<ReturnType<typeof foundInstitution>>;

async function furnishBranch({ school }: Institution, branchId: string, name: string) {
  const add = adder(school.admin);
  const addCycle = () => add('/cycles', { ...CYCLE, name, branchId, selfReview: true });
  const addVacancy = () =>
    add('/vacancies', { title: name, department: name, branchId, openings: 1, closes: TODAY });
  const vacancy = await addVacancy();
  return {
    branch: branchId,
    holiday: await add('/holidays', { name, start: '2027-02-26', end: '2027-02-26', branchId }),
    notice: await add('/notices', { title: name, body: name, audience: 'branch', branchId }),
    cycle: await addCycle(),
    releasedCycle: await addCycle(),
    emptyCycle: await addCycle(),
    vacancy,
    emptyVacancy: await addVacancy(),
    applicant: await add('/applicants', { vacancyId: vacancy, name, contact: name }),
  };
}

async function runPayroll({ school: { admin } }: Institution, branchId: string) {
  async function run(month: string, ...steps: string[]) {
    const id = await adder(admin)('/payroll/runs', { month, branchId });
    for (const step of steps) {
      await admin.post(`/payroll/runs/${id}/${step}`);
    }
    return id;
  }
  return {
    publishedRun: await run('2026-11', 'finalize', 'publish'),
    finalizedRun: await run('2026-12', 'finalize'),
    draftRun: await run('2027-01'),
  };
}

/** Opens a branch with an employee in each of these roles. Answers with all that each one has. */
export async function openBranch(institution: Institution, ...roles: string[]) {
  const { school } = institution;
  const office = school.admin;
  const branchName = telltale('branch');
  school.setClock(ENTERED_ON);
  const { id: branchId } = await school.addBranch(branchName);
  const staff = [];
  for (const role of roles) {
    const name = telltale(role);
    const fields = { name, code: name, department: name, email: uniqueEmail(name) };
    staff.push(await school.enter({ ...fields, role, branchId }));
  }
  await school.advanceTo(NOW);

  const branchIds = await furnishBranch(institution, branchId, branchName);
  const furnished = [];
  for (const person of staff) {
    const ids = await furnishEmployee(office, person, { ...institution.ids, ...branchIds });
    furnished.push({ person, ids });
  }
  await office.post(`/cycles/${branchIds.releasedCycle}/release`);
  const runs = await runPayroll(institution, branchId);

  const owners = [];
  for (const { person, ids: employeeIds } of furnished) {
    const { name, role, email } = person;
    const payslipIn = (run: string) => firstId(office, `/payroll/runs/${run}/payslips?q=${name}`);
    const { ids: accountIds, ...account } = await furnishAccount(email);
    const pupil = await furnishClass(office, branchId, person.id);
    const recruit = { name: branchName, role, branchId, joinDate: '2027-03-01' };
    const ids = {
      ...employeeIds,
      ...accountIds,
      payslip: await payslipIn(runs.publishedRun),
      finalizedPayslip: await payslipIn(runs.finalizedRun),
      draftPayslip: await payslipIn(runs.draftRun),
      /** Someone of the same role and branch who has never been paid, and so can be deleted. */
      recruit: (await school.enter(recruit)).id as string,
    };
    owners.push({
      ...{ ...institution.ids, ...branchIds, ...runs, ...ids, ...pupil.ids, ...account },
      name,
      email,
      leaveTypeName: institution.name,
      studentEmail: pupil.email,
      telltales: {
        institution: institution.telltales,
        branch: [branchName, ...Object.values({ ...branchIds, ...runs })],
        employee: [name, person.userId, ...Object.values(ids)],
        student: [pupil.name, ...Object.values(pupil.ids)],
      },
    });
  }
  return owners;
}
/** The ids of one employee's records, and of their class's, their branch's and their institution's. */
export type Records = Awaited<ReturnType<typeof openBranch>>[number];

/** The branch whose people make the requests: one in each role, and two more to be asked about. */
export async function openHomeBranch(institution: Institution) {
  const roles = ['admin', 'branch_admin', 'teacher', 'teacher', 'branch_admin'];
  const [admin, head, teacher, colleague, deputy] = await openBranch(institution, ...roles);
  const notice = { title: 'Sports day', body: 'Bring a hat.', audience: 'students' };
  await institution.school.admin.post('/notices', notice);
  const { ids, ...account } = await furnishAccount(teacher!.studentEmail);
  const student: Records = { ...teacher!, ...ids, ...account };
  return {
    users: { admin: admin!, head: head!, teacher: teacher!, student },
    colleague: colleague!,
    deputy: deputy!,
  };
}
export type Home = Awaited<ReturnType<typeof openHomeBranch>>;

export async function buildWorld() {
  const [otherInstitution] = await openBranch(await foundInstitution(), 'teacher');
  const institution = await foundInstitution();
  const [otherBranch] = await openBranch(institution, 'teacher');
  const home = await openHomeBranch(institution);
  const { school } = institution;
  const leaver = await school.hire({ role: 'admin' });
  await school.admin.patch(`/people/${leaver.id}`, { status: 'inactive' });
  const outsiders = {
    signedOut: server.anonymous,
    unregistered: server.clientFor(uniqueEmail()),
    deactivated: leaver,
  };
  await outsiders.unregistered.try.get('/me');
  return {
    ...home,
    school,
    outsiders,
    otherBranch: otherBranch!,
    otherInstitution: otherInstitution!,
  };
}
export type World = Awaited<ReturnType<typeof buildWorld>>;
