import { applicantRoutes, vacancyRoutes } from '@school-hr/core/contract/recruitment';
import { conflict } from '../../errors';
import type { Feature } from '../../feature';
import { endpoint } from '../../http/endpoint';
import {
  addApplicant,
  editApplicant,
  listApplicants,
  readApplicant,
  removeApplicant,
} from './applicants';
import { addVacancy, editVacancy, listVacancies, readVacancy, removeVacancy } from './vacancies';

export { countOpenVacancies } from './vacancies';

export const recruitment: Feature = {
  endpoints: [
    endpoint(vacancyRoutes.list, listVacancies),
    endpoint(vacancyRoutes.add, addVacancy),
    endpoint(vacancyRoutes.get, (work, { id }) => readVacancy(work, id)),
    endpoint(vacancyRoutes.edit, editVacancy),
    endpoint(vacancyRoutes.remove, (work, { id }) => removeVacancy(work, id).then(() => ({}))),
    endpoint(applicantRoutes.list, listApplicants),
    endpoint(applicantRoutes.add, addApplicant),
    endpoint(applicantRoutes.get, (work, { id }) => readApplicant(work, id)),
    endpoint(applicantRoutes.edit, editApplicant),
    endpoint(applicantRoutes.remove, (work, { id }) => removeApplicant(work, id).then(() => ({}))),
  ],
  constraints: {
    applicants_vacancy: conflict('A vacancy with applicants cannot be deleted. Close it instead.'),
  },
};
