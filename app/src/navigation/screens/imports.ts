import { screen } from '../screen';

export const importScreens = {
  Import: screen(() => import('../../screens/admin/ImportScreen'), {
    path: 'import',
    allow: 'people.manage',
    menu: { section: 'Settings', label: 'Import', icon: 'cloud-upload-outline' },
  }),
};
