import { holidayRoutes } from '@school-hr/core/contract/holidays';
import { defineCommand } from './commands';
import { defineList } from './queries';

export const useHolidays = defineList(holidayRoutes.list, 'always');

export const addHoliday = defineCommand(holidayRoutes.add);
export const editHoliday = defineCommand(holidayRoutes.edit);
export const removeHoliday = defineCommand(holidayRoutes.remove);
