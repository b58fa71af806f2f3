import type { Records } from './world';

// The expected answers follow the product's rules. Nothing here reads the server's policy.

export const USERS = ['admin', 'head', 'teacher', 'student'] as const;
/** `head` is a Branch Admin. All four belong to one branch, and the Admin is not the only one. */
export type User = (typeof USERS)[number];

/** Whose record an id names. `colleague` is a teacher of the branch, `deputy` its other Branch Admin. */
export const OWNERS = ['own', 'colleague', 'deputy', 'otherBranch', 'otherInstitution'] as const;
export type Owner = (typeof OWNERS)[number];

export const OUTSIDERS = { signedOut: 401, deactivated: 401, unregistered: 403 };

/** For each user, the status that they get for each of the `OWNERS`. */
export type Answers = Record<User, string> & Partial<typeof OUTSIDERS>;

export const always = (status: number) => OWNERS.map(() => status).join(' ');
export const staff = (row: string) => ({
  admin: row,
  head: row,
  teacher: row,
  student: always(403),
});
export const everyone = (row: string) => ({ ...staff(row), student: row });
export const anyone = (status: number): Answers => ({
  ...everyone(always(status)),
  signedOut: status,
  deactivated: status,
  unregistered: status,
});

export const ADMIN_ONLY = { ...everyone(always(403)), admin: '200 200 200 200 404' };
export const MANAGED = { ...ADMIN_ONLY, head: '200 200 200 403 404' };
export const OWN_OR_MANAGED = { ...MANAGED, teacher: '200 403 403 403 404' };
export const BRANCH_STAFF = { ...MANAGED, teacher: '200 200 200 403 404' };
export const ALL_STAFF = staff('200 200 200 200 404');
export const OWN_WORK = staff('200 403 403 403 404');
export const OWN_ACCOUNT = everyone('200 403 403 403 404');
export const SIGNED_IN = everyone(always(200));
/** Nobody decides their own matter, and a Branch Admin's goes to an Admin. */
export const DECIDED = { ...MANAGED, admin: '403 200 200 200 404', head: '403 200 403 403 404' };
/** For oneself it is a request, and for anyone else a decision. */
export const OWN_OR_DECIDED = { ...OWN_OR_MANAGED, head: '200 200 403 403 404' };

export type Input = Record<string, any>;

/**
 * For each route: its answers; a valid request about someone's records, with every id field filled;
 * and the fields that have answers of their own. An upload's lines go in `file`.
 */
export type RouteTable = Record<
  string,
  [
    answers: Answers,
    request?: (their: Records, my: Records) => Input | Promise<Input>,
    byField?: Record<string, Answers>,
  ]
>;

export const idOf =
  (record: keyof Records, fields: Input = {}) =>
  (their: Records) => ({ id: their[record], ...fields });
export const inBranch =
  (fields: Input = {}) =>
  (their: Records) => ({ branchId: their.branch, ...fields });
export const ofEmployee =
  (fields: Input = {}) =>
  (their: Records) => ({ employeeId: their.employee, ...fields });
