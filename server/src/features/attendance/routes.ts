import { attendanceRoutes } from '@school-hr/core/contract/attendance';
import { correctionRoutes } from '@school-hr/core/contract/corrections';
import { endpoint, type Endpoint } from '../../http/endpoint';
import { listBoard } from './board';
import { checkIn, checkOut } from './checkIn';
import { requestCorrection } from './corrections';
import { readMyDay } from './myDay';

export const endpoints: Endpoint[] = [
  // The morning rush: each writes its record and its audit row in one statement.
  endpoint(attendanceRoutes.checkIn, checkIn, { transaction: false }),
  endpoint(attendanceRoutes.checkOut, checkOut, { transaction: false }),
  endpoint(attendanceRoutes.myDay, readMyDay),
  endpoint(attendanceRoutes.board, listBoard),
  endpoint(correctionRoutes.request, requestCorrection),
];
