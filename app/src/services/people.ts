import { peopleRoutes, type Person } from '@school-hr/core/contract/people';
import { defineCommand } from './commands';
import { defineList, defineQuery } from './queries';

const withoutPay = <Kept extends Person>(person: Kept): Kept => ({ ...person, grossMonthly: '' });

export const usePeople = defineList(peopleRoutes.list, withoutPay);
export const usePerson = defineQuery(peopleRoutes.get, withoutPay);
export const useHeadcount = defineQuery(peopleRoutes.headcount, 'always');

export const addPerson = defineCommand(peopleRoutes.add);
export const editPerson = defineCommand(peopleRoutes.edit);
export const removePerson = defineCommand(peopleRoutes.remove);
export const invite = defineCommand(peopleRoutes.invite);
