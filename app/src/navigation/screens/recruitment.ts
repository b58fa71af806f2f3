import { screen } from '../screen';

export const recruitmentScreens = {
  Vacancies: screen(() => import('../../screens/admin/VacanciesScreen'), {
    path: 'vacancies',
    allow: 'recruitment.manage',
    menu: { section: 'School', label: 'Recruitment', icon: 'briefcase-outline' },
  }),
  Vacancy: screen(() => import('../../screens/admin/VacancyScreen'), {
    path: 'vacancies/:id',
    allow: 'recruitment.manage',
  }),
};
