import { screen } from '../screen';

export const payrollScreens = {
  Payroll: screen(() => import('../../screens/admin/PayrollScreen'), {
    path: 'payroll',
    allow: 'payroll.manage',
  }),
};
