import { randomUUID } from 'node:crypto';
import { softwarePasskey } from '../authenticator';
import type { ApiClient } from '../client';
import { scored } from '../evaluations';
import { server, uniqueEmail } from '../harness';

export const ENTERED_ON = '2027-02-01';
export const YESTERDAY = '2027-02-02';
export const TODAY = '2027-02-03';
export const MONTH = '2027-02';

export const BANK = { accountNumber: '123456789', bankCode: 'HILL0001', bankName: 'Hill Bank' };
export const ADVANCE = { amount: '9000', instalment: '3000', firstMonth: '2027-03' };
export const PAY_RULE = {
  kind: 'allowance',
  firstMonth: '2027-03',
  formula: { type: 'fixed', amount: '500' },
};
export const OPENING_PAY = {
  throughMonth: '2026-10',
  gross: '300000',
  allowances: '0',
  lopDeduction: '0',
  otherDeductions: '0',
  employerContributions: '0',
};

/** A word that stands in one owner's records only, so that a reply which holds it gives them away. */
export const telltale = (word: string) => `${word}-${randomUUID().slice(0, 8)}`;

/** The comment in someone's unreleased evaluation. */
export const verdictOn = ({ name }: { name: string }) => `Verdict on ${name}`;

export const adder =
  (client: ApiClient) =>
  async (path: string, fields: object): Promise<string> =>
    (await client.post(path, fields)).id;

export const firstId = async (client: ApiClient, path: string): Promise<string> =>
  (await client.get(path)).items[0].id;

/** A user's devices and notifications, and proofs of who they are that have yet to be spent. */
export async function furnishAccount(email: string) {
  const { anonymous } = server;
  const client = server.clientFor(email);
  async function mailedCode() {
    const { challengeId } = await anonymous.post('/auth/start', { email });
    return { challengeId, code: server.codeFor(email) };
  }
  const key = softwarePasskey(server.url);
  const enrol = async (made = key) => made.create(await client.post('/me/passkeys/start'));
  const ids = {
    device: await firstId(client, '/me/devices'),
    passkey: await adder(client)('/me/passkeys', await enrol()),
    notification: await firstId(client, '/notifications'),
  };
  const proofs = {
    refreshToken: (await anonymous.post('/auth/verify', await mailedCode())).refreshToken,
    mailedCode: await mailedCode(),
    newPasskey: await enrol(softwarePasskey(server.url)),
    signature: key.sign(await anonymous.post('/auth/passkey/start', { email })),
  };
  return { client, ids, proofs };
}

/** A class that the employee teaches, with one student. */
export async function furnishClass(office: ApiClient, branchId: string, employeeId: string) {
  const name = telltale('student');
  const fields = { name, rollNo: '1', className: name, branchId, email: uniqueEmail(name) };
  const { id, classId, email } = await office.post('/students', fields);
  await office.patch(`/classes/${classId}`, { teacherIds: [employeeId] });
  const { saved } = await office.post(`/classes/${classId}/attendance`, {
    date: YESTERDAY,
    marks: [{ studentId: id, present: false }],
  });
  return { name, email, ids: { student: id, class: classId, rollCall: saved.revision } };
}

/** One of every kind of record that can be about an employee, but for payslips. */
export async function furnishEmployee(
  office: ApiClient,
  person: ApiClient & { id: string; name: string },
  shared: Record<'leaveType' | 'cycle' | 'releasedCycle', string>,
) {
  const { id: employeeId, name } = person;
  const [add, ask] = [adder(office), adder(person)];
  const leave = { employeeId, typeId: shared.leaveType, reason: name };
  const form = { employeeId, scores: scored(4, 5), comment: '', submitted: true };
  const path = `/people/${employeeId}`;
  // This also judges yesterday for someone who was entered after another branch had closed it.
  await office.patch(path, { workStart: '09:30', from: ENTERED_ON });
  await office.post(`${path}/salaries`, { from: '2027-04-01', grossMonthly: '33000' });
  await office.put(`${path}/bank-details`, { ...BANK, accountHolder: name });
  await office.put(`${path}/opening-pay`, OPENING_PAY);
  const adjustment = randomUUID();
  await office.post('/leave/adjustments', { ...leave, id: adjustment, days: 1 });
  return {
    employee: employeeId,
    heldAbsence: await firstId(person, `/attendance?month=${MONTH}`),
    correction: await ask('/corrections', { date: ENTERED_ON, reason: name }),
    leave: await ask('/leave', { ...leave, start: '2027-02-08', end: '2027-02-09' }),
    approvedLeave: await add('/leave', { ...leave, start: '2027-02-10', end: '2027-02-11' }),
    adjustment,
    advance: await add('/advances', { ...ADVANCE, employeeId, note: name }),
    payRule: await add('/pay-rules', { ...PAY_RULE, employeeId, name }),
    evaluation: await add('/evaluations', {
      ...form,
      cycleId: shared.cycle,
      comment: verdictOn(person),
    }),
    result: await add('/evaluations', { ...form, cycleId: shared.releasedCycle }),
  };
}
