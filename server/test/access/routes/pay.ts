import { manualLine } from '../../payroll';
import {
  ADMIN_ONLY,
  always,
  DECIDED,
  idOf,
  inBranch,
  MANAGED,
  ofEmployee,
  OWN_OR_MANAGED,
  type RouteTable,
} from '../answers';
import { ADVANCE, BANK, MONTH as month, OPENING_PAY, PAY_RULE } from '../records';
import type { Records } from '../world';

const RISE = { from: '2027-03-01', percent: 5 };
const OWN_SPLIT = { ...MANAGED, admin: '200 200 200 200 422', head: '200 200 200 200 422' };
const formula = (their: Records) => ({ type: 'percent', percent: 12, partId: their.salaryPart });
const inDraft = (their: Records) => ({ id: their.draftRun, employeeId: their.employee });

export const paySetup: RouteTable = {
  'GET /payroll/settings': [MANAGED],
  'PATCH /payroll/settings': [
    // A part's id is the client's to choose, and means nothing outside its own split.
    { ...ADMIN_ONLY, admin: always(200) },
    their => ({ split: [{ id: their.salaryPart, name: 'Basic', percent: 100 }] }),
  ],
  'GET /people/:id/pay': [OWN_OR_MANAGED, idOf('employee')],
  'DELETE /people/:id/salaries/:from': [DECIDED, idOf('employee', { from: '2027-04-01' })],
  'PUT /people/:id/bank-details': [DECIDED, idOf('employee', { ...BANK, accountHolder: 'Nora' })],
  'DELETE /people/:id/bank-details': [DECIDED, idOf('employee')],
  'PUT /people/:id/opening-pay': [DECIDED, idOf('employee', OPENING_PAY)],
  'DELETE /people/:id/opening-pay': [DECIDED, idOf('employee')],
  'GET /salary-revisions/preview': [MANAGED, inBranch(RISE)],
  'POST /salary-revisions': [MANAGED, inBranch(RISE)],

  'GET /pay-rules': [MANAGED, ofEmployee({ personal: true })],
  'POST /pay-rules': [
    { ...ADMIN_ONLY, head: '403 403 403 403 404' },
    their => ({
      ...PAY_RULE,
      name: 'Fund',
      id: their.payRule,
      branchId: their.branch,
      employeeId: their.employee,
      formula: formula(their),
    }),
    { id: DECIDED, employeeId: DECIDED, formula: { ...OWN_SPLIT, head: always(403) } },
  ],
  'PATCH /pay-rules/:id': [
    DECIDED,
    their => ({ id: their.payRule, name: 'Fund', formula: formula(their) }),
    { formula: OWN_SPLIT },
  ],
  'DELETE /pay-rules/:id': [DECIDED, idOf('payRule')],

  'GET /advances': [OWN_OR_MANAGED, ofEmployee()],
  'POST /advances': [
    DECIDED,
    their => ({ ...ADVANCE, id: their.advance, employeeId: their.employee }),
  ],
  'PATCH /advances/:id': [DECIDED, idOf('advance', { instalment: '1000' })],
  'DELETE /advances/:id': [DECIDED, idOf('advance')],
};

export const payroll: RouteTable = {
  'GET /payroll/runs': [MANAGED, inBranch()],
  'POST /payroll/runs': [MANAGED, their => ({ id: their.draftRun, branchId: their.branch, month })],
  'GET /payroll/runs/:id': [MANAGED, idOf('draftRun')],
  'DELETE /payroll/runs/:id': [MANAGED, idOf('draftRun')],
  'POST /payroll/runs/:id/recalculate': [MANAGED, idOf('draftRun')],
  'POST /payroll/runs/:id/finalize': [MANAGED, idOf('draftRun')],
  'POST /payroll/runs/:id/publish': [MANAGED, idOf('finalizedRun')],
  'POST /payroll/runs/:id/pay-open-items': [MANAGED, idOf('draftRun')],
  'POST /payroll/runs/:id/missed-months': [
    MANAGED,
    their => ({ ...inDraft(their), pay: true }),
    { employeeId: DECIDED },
  ],
  'POST /payroll/runs/:id/settle-debt': [MANAGED, inDraft, { employeeId: DECIDED }],
  'GET /payroll/runs/:id/review': [MANAGED, idOf('draftRun')],
  'GET /payroll/runs/:id/loose-ends': [MANAGED, idOf('draftRun')],
  'GET /payroll/runs/:id/payslips': [MANAGED, idOf('draftRun')],
  'GET /payroll/runs/:id/register.csv': [MANAGED, idOf('publishedRun')],
  'GET /payroll/runs/:id/register.xlsx': [MANAGED, idOf('publishedRun')],
  'GET /payroll/runs/:id/totals-by-rule.csv': [MANAGED, idOf('publishedRun')],
  'GET /payroll/runs/:id/totals-by-rule.xlsx': [MANAGED, idOf('publishedRun')],
  'GET /payroll/runs/:id/totals-by-department.csv': [MANAGED, idOf('publishedRun')],
  'GET /payroll/runs/:id/totals-by-department.xlsx': [MANAGED, idOf('publishedRun')],
  'GET /payroll/runs/:id/bank-transfer': [MANAGED, idOf('publishedRun')],
  'GET /payroll/runs/:id/bank-transfer.csv': [MANAGED, idOf('publishedRun')],

  'GET /payslips': [OWN_OR_MANAGED, ofEmployee()],
  'GET /payslips/:id': [OWN_OR_MANAGED, idOf('payslip')],
  'PATCH /payslips/:id': [
    DECIDED,
    idOf('draftPayslip', manualLine('allowance', '500', { quantity: 2 })),
  ],
  'GET /payslips/:id/print': [OWN_OR_MANAGED, idOf('payslip')],
  'GET /payslips/:id/pdf': [OWN_OR_MANAGED, idOf('payslip')],
  'GET /pay-forecast': [OWN_OR_MANAGED, ofEmployee()],
};
