export const ROLES = ['admin', 'branch_admin', 'teacher', 'student'] as const;
export type Role = (typeof ROLES)[number];

export const ROLE_NAMES: Record<Role, string> = {
  admin: 'Admin',
  branch_admin: 'Branch Admin',
  teacher: 'Teacher',
  student: 'Student',
};

/** How far a role's right to an action extends. */
export const REACHES = ['institution', 'branch', 'class', 'self'] as const;
export type Reach = (typeof REACHES)[number];

export type Action =
  | 'account.use'
  | 'admins.manage'
  | 'institution.manage'
  | 'audit.read'
  | 'branches.read'
  | 'branches.manage'
  | 'people.read'
  | 'people.manage'
  | 'work.own'
  | 'attendance.read'
  | 'attendance.manage'
  | 'leave.use'
  | 'leave.manage'
  | 'payslips.read'
  | 'payroll.manage'
  | 'evaluations.use'
  | 'evaluations.manage'
  | 'students.manage'
  | 'classes.mark'
  | 'studentAttendance.read'
  | 'recruitment.manage'
  | 'notices.manage';
