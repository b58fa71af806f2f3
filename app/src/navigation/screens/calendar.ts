import { screen } from '../screen';

export const calendarScreens = {
  Branches: screen(() => import('../../screens/admin/BranchesScreen'), {
    path: 'branches',
    allow: 'branches.manage',
    menu: { section: 'Settings', label: 'Branches', icon: 'business-outline' },
  }),
  Branch: screen(() => import('../../screens/admin/BranchScreen'), {
    path: 'branches/:id',
    allow: 'branches.manage',
  }),
  Holidays: screen(() => import('../../screens/shared/HolidaysScreen'), {
    path: 'holidays',
    allow: 'branches.read',
    menu: { section: 'School', label: 'Holidays', icon: 'flag-outline' },
  }),
  Schedule: screen(() => import('../../screens/admin/ScheduleScreen'), {
    path: 'people/:employeeId/schedule',
    allow: 'people.manage',
    ofEmployee: { label: 'Schedule and branch', icon: 'time-outline' },
  }),
};
