import { screen } from '../screen';

export const payrollScreens = {
  Payroll: screen(() => import('../../screens/admin/PayrollScreen'), {
    path: 'payroll',
    allow: 'payroll.manage',
  }),
  PayrollRun: screen(() => import('../../screens/admin/PayrollRunScreen'), {
    path: 'payroll/runs/:id',
    allow: 'payroll.manage',
  }),
};
