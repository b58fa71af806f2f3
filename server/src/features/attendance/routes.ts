import { attendanceRoutes } from '@school-hr/core/contract/attendance';
import { correctionRoutes } from '@school-hr/core/contract/corrections';
import { registerRoutes } from '@school-hr/core/contract/register';
import { endpoint, type Endpoint } from '../../http/endpoint';
import { countStandings, listBoard } from './board';
import { checkIn, checkOut } from './checkIn';
import { listCorrections, readEvidence } from './correctionList';
import { cancelCorrection, decideCorrection, requestCorrection } from './corrections';
import { findDayOf, readDay } from './dayDetail';
import { decideHeld, listHeldDates } from './held';
import { markDays } from './marks';
import { listRecords, readMonth } from './month';
import { readMyDay } from './myDay';
import { exportRegister, listRegister } from './register';
import { readTrend } from './trend';

export const endpoints: Endpoint[] = [
  // The morning rush: each writes its record and its audit row in one statement.
  endpoint(attendanceRoutes.checkIn, checkIn, { transaction: false }),
  endpoint(attendanceRoutes.checkOut, checkOut, { transaction: false }),
  endpoint(attendanceRoutes.myDay, readMyDay),
  endpoint(attendanceRoutes.list, listRecords),
  endpoint(attendanceRoutes.month, readMonth),
  endpoint(attendanceRoutes.day, readDay),
  endpoint(attendanceRoutes.dayOf, findDayOf),

  endpoint(registerRoutes.board, listBoard),
  endpoint(registerRoutes.standings, (work, { branchId }) => countStandings(work, branchId)),
  endpoint(registerRoutes.trend, readTrend),
  endpoint(registerRoutes.list, listRegister),
  endpoint(registerRoutes.csv, exportRegister),
  endpoint(registerRoutes.mark, markDays),
  endpoint(registerRoutes.heldDates, listHeldDates),
  endpoint(registerRoutes.decideHeld, decideHeld),

  endpoint(correctionRoutes.request, requestCorrection),
  endpoint(correctionRoutes.list, listCorrections),
  endpoint(correctionRoutes.get, readEvidence),
  endpoint(correctionRoutes.approve, (work, input) => decideCorrection(work, 'approved', input)),
  endpoint(correctionRoutes.reject, (work, input) => decideCorrection(work, 'rejected', input)),
  endpoint(correctionRoutes.cancel, cancelCorrection),
];
