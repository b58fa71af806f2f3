import { screen } from '../screen';

export const accountScreens = {
  More: screen(() => import('../../screens/shared/MoreScreen'), {
    path: 'more',
    allow: 'account.use',
  }),
  AuditTrail: screen(() => import('../../screens/admin/AuditTrailScreen'), {
    path: 'audit-trail',
    allow: 'audit.read',
    menu: { section: 'Settings', label: 'Audit trail', icon: 'document-lock-outline' },
    ofEmployee: { label: 'Audit trail', icon: 'document-lock-outline' },
  }),
  Security: screen(() => import('../../screens/shared/SecurityScreen'), {
    path: 'security',
    allow: 'account.use',
    menu: { section: 'Account', label: 'Passkeys and devices', icon: 'key-outline' },
  }),
};
