import { registerRoutes } from '@school-hr/core/contract/register';
import { defineCommand, defineDownload } from './commands';
import { defineList, defineQuery } from './queries';

export const useBoard = defineList(registerRoutes.board, 'always');
export const useStandings = defineQuery(registerRoutes.standings, 'always');
export const useTrend = defineQuery(registerRoutes.trend, 'always');
export const useRegister = defineList(registerRoutes.list, 'always');
export const useHeldDates = defineList(registerRoutes.heldDates, 'always');

export const markDays = defineCommand(registerRoutes.mark);
export const decideHeld = defineCommand(registerRoutes.decideHeld);
export const downloadRegister = defineDownload(registerRoutes.csv);
