import { screen } from '../screen';

export const accountScreens = {
  More: screen(() => import('../../screens/shared/MoreScreen'), {
    path: 'more',
    allow: 'account.use',
  }),
};
