import { attendanceRoutes } from '@school-hr/core/contract/attendance';
import { correctionRoutes } from '@school-hr/core/contract/corrections';
import { defineCommand } from './commands';
import { defineList, defineQuery } from './queries';

export const useMyDay = defineQuery(attendanceRoutes.myDay, 'always');
export const useBoard = defineList(attendanceRoutes.board, 'always');

export const checkIn = defineCommand(attendanceRoutes.checkIn);
export const checkOut = defineCommand(attendanceRoutes.checkOut);
export const requestCorrection = defineCommand(correctionRoutes.request);
