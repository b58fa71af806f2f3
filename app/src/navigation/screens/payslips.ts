import { screen } from '../screen';

export const payslipScreens = {
  Payslips: screen(() => import('../../screens/teacher/PayslipsScreen'), {
    path: 'payslips',
    allow: 'payslips.read',
  }),
  Payslip: screen(() => import('../../screens/teacher/PayslipScreen'), {
    path: 'payslips/:id',
    allow: 'payslips.read',
  }),
};
