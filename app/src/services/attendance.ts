import { attendanceRoutes } from '@school-hr/core/contract/attendance';
import { correctionRoutes } from '@school-hr/core/contract/corrections';
import { defineCommand } from './commands';
import { defineList, defineQuery } from './queries';

export const useMyDay = defineQuery(attendanceRoutes.myDay, 'always');
export const useAttendanceMonth = defineQuery(attendanceRoutes.month, 'always');
export const useAttendanceDay = defineQuery(attendanceRoutes.day, 'always');
export const useDayOf = defineQuery(attendanceRoutes.dayOf, 'never');
export const useCorrections = defineList(correctionRoutes.list, 'always');
export const useCorrection = defineQuery(correctionRoutes.get, 'always');

export const checkIn = defineCommand(attendanceRoutes.checkIn);
export const checkOut = defineCommand(attendanceRoutes.checkOut);
export const requestCorrection = defineCommand(correctionRoutes.request);
export const approveCorrection = defineCommand(correctionRoutes.approve);
export const rejectCorrection = defineCommand(correctionRoutes.reject);
export const cancelCorrection = defineCommand(correctionRoutes.cancel);
