import { screen } from '../screen';

export const calendarScreens = {
  Branches: screen(() => import('../../screens/admin/BranchesScreen'), {
    path: 'branches',
    allow: 'branches.manage',
    menu: { section: 'Settings', label: 'Branches', icon: 'business-outline' },
  }),
};
