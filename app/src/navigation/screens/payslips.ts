import { isEmployee, screen } from '../screen';

export const payslipScreens = {
  Payslips: screen(() => import('../../screens/teacher/PayslipsScreen'), {
    path: 'payslips',
    allow: 'payslips.read',
    ofEmployee: { label: 'Payslips', icon: 'wallet-outline' },
  }),
  OwnPayslips: screen(() => import('../../screens/teacher/PayslipsScreen'), {
    path: 'my-payslips',
    allow: profile => isEmployee(profile) && 'payroll.manage' in profile.can,
    menu: { section: 'My work', label: 'My payslips', icon: 'wallet-outline' },
  }),
  Payslip: screen(() => import('../../screens/teacher/PayslipScreen'), {
    path: 'payslips/:id',
    allow: 'payslips.read',
  }),
  PayslipPrint: screen(() => import('../../screens/teacher/PayslipPrintScreen'), {
    path: 'payslips/:id/print',
    allow: 'payslips.read',
  }),
};
