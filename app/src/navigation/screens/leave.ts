import { isEmployee, screen } from '../screen';

export const leaveScreens = {
  Leave: screen(() => import('../../screens/teacher/LeaveScreen'), {
    path: 'leave',
    allow: isEmployee,
    menu: { section: 'My work', label: 'My leave', icon: 'airplane-outline' },
  }),
  LeaveRequest: screen(() => import('../../screens/teacher/LeaveRequestScreen'), {
    path: 'leave/requests/:id',
    allow: 'leave.use',
  }),
  LeaveLedger: screen(() => import('../../screens/teacher/LeaveLedgerScreen'), {
    path: 'leave/ledger/:typeId',
    allow: 'leave.use',
  }),
  EmployeeLeave: screen(() => import('../../screens/admin/EmployeeLeaveScreen'), {
    path: 'people/:employeeId/leave',
    allow: 'leave.manage',
    ofEmployee: { label: 'Leave', icon: 'airplane-outline' },
  }),
  LeaveAway: screen(() => import('../../screens/admin/LeaveAwayScreen'), {
    path: 'leave/away',
    allow: 'leave.manage',
    menu: { section: 'School', label: 'Who is away', icon: 'walk-outline' },
  }),
  LeaveBalances: screen(() => import('../../screens/admin/LeaveBalancesScreen'), {
    path: 'leave/balances',
    allow: 'leave.manage',
    menu: { section: 'School', label: 'Leave balances', icon: 'pie-chart-outline' },
  }),
  LeaveTypes: screen(() => import('../../screens/admin/LeaveTypesScreen'), {
    path: 'leave/types',
    allow: 'leave.manage',
    menu: { section: 'Settings', label: 'Leave types', icon: 'pricetags-outline' },
  }),
};
