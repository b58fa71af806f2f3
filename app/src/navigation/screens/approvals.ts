import { screen } from '../screen';

export const approvalScreens = {
  Approvals: screen(() => import('../../screens/admin/ApprovalsScreen'), {
    path: 'approvals',
    allow: 'leave.manage',
  }),
};
