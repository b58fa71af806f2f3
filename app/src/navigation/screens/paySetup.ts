import { screen } from '../screen';

export const paySetupScreens = {
  PaySetup: screen(() => import('../../screens/admin/PaySetupScreen'), {
    path: 'pay-setup',
    allow: 'payroll.manage',
    menu: { section: 'Settings', label: 'Pay set-up', icon: 'calculator-outline' },
  }),
  PayRules: screen(() => import('../../screens/admin/PayRulesScreen'), {
    path: 'pay-setup/rules',
    allow: 'payroll.manage',
  }),
  Advances: screen(() => import('../../screens/admin/AdvancesScreen'), {
    path: 'pay-setup/advances',
    allow: 'payroll.manage',
  }),
  EmployeePay: screen(() => import('../../screens/shared/EmployeePayScreen'), {
    path: 'people/:employeeId/pay',
    allow: 'payslips.read',
    ofEmployee: { label: 'Salary and bank', icon: 'card-outline' },
  }),
};
