import { screen } from '../screen';

export const approvalScreens = {
  Approvals: screen(() => import('../../screens/admin/ApprovalsScreen'), {
    path: 'approvals',
    allow: 'leave.manage',
  }),
  Notifications: screen(() => import('../../screens/shared/NotificationCenterScreen'), {
    path: 'notifications',
    allow: 'account.use',
  }),
};
