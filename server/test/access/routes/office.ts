import { BRANCH_STAFF, idOf, inBranch, MANAGED, SIGNED_IN, type RouteTable } from '../answers';
import { TODAY } from '../records';
import type { Records } from '../world';

const APPLICANT = { name: 'Nora Quist', contact: 'nora@example.test' };
const vacancy = (their: Records) => ({
  id: their.vacancy,
  branchId: their.branch,
  title: 'Librarian',
  department: 'Library',
  openings: 1,
  closes: TODAY,
});

export const recruitment: RouteTable = {
  'GET /vacancies': [MANAGED, inBranch()],
  'POST /vacancies': [MANAGED, vacancy],
  'GET /vacancies/:id': [MANAGED, idOf('vacancy')],
  'PATCH /vacancies/:id': [MANAGED, vacancy],
  'DELETE /vacancies/:id': [MANAGED, idOf('emptyVacancy')],
  'GET /applicants': [MANAGED, their => ({ vacancyId: their.vacancy })],
  'POST /applicants': [
    MANAGED,
    their => ({ ...APPLICANT, id: their.applicant, vacancyId: their.vacancy }),
  ],
  'GET /applicants/:id': [MANAGED, idOf('applicant')],
  'PATCH /applicants/:id': [MANAGED, idOf('applicant', APPLICANT)],
  'DELETE /applicants/:id': [MANAGED, idOf('applicant')],
};

const notice = (their: Records) => ({
  id: their.notice,
  branchId: their.branch,
  title: 'Sports day',
  body: 'Bring a hat.',
  audience: 'all',
});

export const notices: RouteTable = {
  'GET /notices': [SIGNED_IN],
  'GET /notice-reach': [MANAGED, inBranch({ audience: 'all' })],
  'POST /notices': [MANAGED, notice],
  'GET /notices/:id': [{ ...BRANCH_STAFF, student: '200 200 200 403 404' }, idOf('notice')],
  'PATCH /notices/:id': [MANAGED, notice],
  'DELETE /notices/:id': [MANAGED, idOf('notice')],
};

// An import refuses what is out of reach as a problem with its row.
const MANAGED_ROW = { ...MANAGED, admin: '200 200 200 200 422', head: '200 200 200 422 422' };
const DECIDED_ROW = { ...MANAGED, admin: '422 200 200 200 422', head: '422 200 422 422 422' };
const upload = (...file: string[]) => ({ file, commit: true });
const toBranch = (their: Records) => ({ values: JSON.stringify({ branchId: their.branch }) });

export const files: RouteTable = {
  'GET /exports/template': [MANAGED, () => ({ kind: 'leave-balances' })],
  'GET /exports/people': [MANAGED, inBranch({ format: 'xlsx' })],
  'GET /exports/students': [MANAGED, inBranch()],
  'POST /imports/people': [
    MANAGED,
    their => ({ ...upload('Code,Account number', `${their.name},987654321`), ...toBranch(their) }),
    { file: DECIDED_ROW, values: MANAGED_ROW },
  ],
  'POST /imports/leave-balances': [
    MANAGED,
    their => upload('Code,Leave type,Balance', `${their.name},${their.leaveTypeName},4`),
    { file: DECIDED_ROW },
  ],
  'POST /imports/year-to-date': [
    MANAGED,
    their => upload('Code,Gross', `${their.name},250000`),
    { file: DECIDED_ROW },
  ],
  'POST /imports/students': [
    MANAGED,
    their => upload('Name,Roll,Class,Branch', `Nora Quist,7,8 A,${their.branch}`),
    { file: MANAGED_ROW },
  ],
  'POST /imports/holidays': [
    MANAGED,
    their => ({ ...upload('Name,Date', 'Founders’ Day,2027-03-10'), ...toBranch(their) }),
    { values: MANAGED_ROW },
  ],
};
