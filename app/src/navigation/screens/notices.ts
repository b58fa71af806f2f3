import { screen } from '../screen';

export const noticeScreens = {
  Notices: screen(() => import('../../screens/shared/NoticesScreen'), {
    path: 'notices',
    allow: 'account.use',
    menu: { section: 'School', label: 'Notices', icon: 'megaphone-outline' },
  }),
};
