import { screen } from '../screen';

export const leaveScreens = {
  Leave: screen(() => import('../../screens/teacher/LeaveScreen'), {
    path: 'leave',
    allow: 'leave.use',
  }),
  LeaveRequest: screen(() => import('../../screens/teacher/LeaveRequestScreen'), {
    path: 'leave/requests/:id',
    allow: 'leave.use',
  }),
};
