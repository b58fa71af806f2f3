import { screen } from '../screen';

export const peopleScreens = {
  Dashboard: screen(() => import('../../screens/admin/DashboardScreen'), {
    path: 'dashboard',
    allow: 'attendance.manage',
  }),
  People: screen(() => import('../../screens/admin/PeopleScreen'), {
    path: 'people',
    allow: 'people.manage',
  }),
  Person: screen(() => import('../../screens/admin/PersonScreen'), {
    path: 'people/:id',
    allow: 'people.manage',
  }),
};
