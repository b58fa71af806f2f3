import { randomUUID } from 'node:crypto';
import { pointNorthOf } from '@school-hr/core/rules/geofence';
import { instantOf } from '@school-hr/core/rules/zone';
import { addInstitution } from '../src/features/accounts';
import type { TestServer } from './server';

export const CAMPUS = { lat: 24, lng: 72, radiusM: 200, workStart: '09:00', graceMin: 10 };

export const uniqueEmail = (name = 'user') => `${name}.${randomUUID().slice(0, 8)}@school.test`;

/** A check-in's body, from that far north of the campus centre. */
export function readingAt(metres: number, fields = {}) {
  return {
    ...pointNorthOf(CAMPUS, metres),
    accuracyM: 10,
    deviceTime: '2027-02-01T03:00:00Z',
    ...fields,
  };
}

/**
 * A new institution with one branch, Monday to Friday. The clock starts at `at`, on the school's
 * wall clock. Staff hired on that date are first expected the day after.
 */
export async function foundSchool(
  server: TestServer,
  { at = '2027-01-31 08:00', timezone = 'Asia/Kolkata', currency = 'INR' } = {},
) {
  /** Moves the clock to "2027-02-01 09:15", or to 08:00 on a bare date. No daily job runs. */
  function setClock(local: string) {
    const [date = '', time = '08:00'] = local.split(' ');
    server.setClock(instantOf({ date, time }, timezone));
  }
  setClock(at);
  const adminEmail = uniqueEmail('admin');
  await addInstitution(server.runtime, {
    name: 'Hillside School',
    timezone,
    currency,
    adminName: 'Asha Menon',
    adminEmail,
  });
  const admin = { ...server.clientFor(adminEmail), email: adminEmail };
  const addBranch = (name: string, fields = {}) =>
    admin.post('/branches', { name, ...CAMPUS, ...fields });
  const branch = await addBranch('Main Campus');
  let hired = 0;

  /** Adds an employee who has yet to sign in. The result is their record and their client in one. */
  async function enter(fields = {}) {
    hired += 1;
    const person = await admin.post('/people', {
      name: `Teacher ${hired}`,
      email: uniqueEmail('staff'),
      code: `T${hired}`,
      role: 'teacher',
      department: 'Science',
      designation: 'Teacher',
      branchId: branch.id,
      joinDate: '2026-01-01',
      grossMonthly: '30000',
      ...fields,
    });
    const client = server.clientFor(person.email);
    const checkIn = (metres = 50) => client.post('/attendance/check-in', readingAt(metres));
    return { ...person, ...client, checkIn };
  }

  return {
    id: branch.institutionId,
    admin,
    branch,
    addBranch,
    setClock,
    /** Moves the clock and runs the daily jobs, as if the server had been up all along. */
    async advanceTo(local: string) {
      setClock(local);
      await server.runDailyJobs(branch.institutionId);
    },
    enter,
    /** `enter`, and then the person's first sign-in. */
    async hire(fields = {}) {
      const employee = await enter(fields);
      await employee.get('/me');
      return employee;
    },
  };
}

export type School = Awaited<ReturnType<typeof foundSchool>>;
