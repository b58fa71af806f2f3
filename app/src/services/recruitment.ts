import { applicantRoutes, vacancyRoutes } from '@school-hr/core/contract/recruitment';
import { defineCommand } from './commands';
import { defineList, defineQuery } from './queries';

export const useVacancies = defineList(vacancyRoutes.list, 'always');
export const useVacancy = defineQuery(vacancyRoutes.get, 'always');
export const useApplicants = defineList(applicantRoutes.list, 'always');

export const addVacancy = defineCommand(vacancyRoutes.add);
export const editVacancy = defineCommand(vacancyRoutes.edit);
export const removeVacancy = defineCommand(vacancyRoutes.remove);
export const addApplicant = defineCommand(applicantRoutes.add);
export const editApplicant = defineCommand(applicantRoutes.edit);
export const removeApplicant = defineCommand(applicantRoutes.remove);
