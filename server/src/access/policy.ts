import type { Action, Reach, Role } from '@school-hr/core/contract/actions';
import { sql } from '../db/sql';

/** A condition on `users u`. */
export const IS_STUDENT = sql`(u.role = 'student')`;

type Grant = Partial<Record<Role, Reach>>;

const ADMIN_ONLY: Grant = { admin: 'institution' };
const ADMINS: Grant = { admin: 'institution', branch_admin: 'branch' };
const ADMINS_AND_OWNER: Grant = { ...ADMINS, teacher: 'self' };
const STAFF_THEMSELVES: Grant = { admin: 'self', branch_admin: 'self', teacher: 'self' };

/** Who may do what, and to whose records. Whatever is not listed is denied. */
const POLICY: Record<Action, Grant> = {
  'account.use': { ...STAFF_THEMSELVES, student: 'self' },
  'admins.manage': ADMIN_ONLY,
  'institution.manage': ADMIN_ONLY,
  'audit.read': ADMIN_ONLY,
  'branches.read': { ...ADMINS, teacher: 'branch' },
  'branches.manage': ADMINS,
  'people.read': ADMINS_AND_OWNER,
  'people.manage': ADMINS,
  'work.own': STAFF_THEMSELVES,
  'attendance.read': ADMINS_AND_OWNER,
  'attendance.manage': ADMINS,
  'leave.use': ADMINS_AND_OWNER,
  'leave.manage': ADMINS,
  'payslips.read': ADMINS_AND_OWNER,
  'payroll.manage': ADMINS,
  'evaluations.use': ADMINS_AND_OWNER,
  'evaluations.manage': ADMINS,
  'students.manage': ADMINS,
  'classes.mark': { ...ADMINS, teacher: 'class' },
  'studentAttendance.read': { ...ADMINS, student: 'self' },
  'recruitment.manage': ADMINS,
  'notices.manage': ADMINS,
};

export function reachOf(role: Role, action: Action): Reach | undefined {
  return POLICY[action][role];
}

export function reachesOf(role: Role): Record<string, Reach> {
  return Object.fromEntries(
    Object.entries(POLICY).flatMap(([action, grant]) =>
      grant[role] ? [[action, grant[role]]] : [],
    ),
  );
}
