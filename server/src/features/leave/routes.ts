import { leaveRoutes } from '@school-hr/core/contract/leave';
import { leaveBalanceRoutes } from '@school-hr/core/contract/leaveBalances';
import { leaveTypeRoutes } from '@school-hr/core/contract/leaveTypes';
import { endpoint, type Endpoint } from '../../http/endpoint';
import { adjustBalance } from './adjustments';
import { applyForLeave, previewLeave } from './apply';
import { countAway, listAway } from './away';
import { listBalances, readLedger } from './balances';
import { cancelRequest, decideRequest } from './decide';
import { readEvidence } from './effect';
import { balancesFile, balancesReport } from './report';
import { listRequests, readRequest } from './requests';
import { addType, editType, listTypes, removeType } from './types';
import { withdrawLeave } from './withdraw';
import { readLeaveYear, setLeaveYear } from './year';

export const endpoints: Endpoint[] = [
  endpoint(leaveTypeRoutes.list, (work, paging) => listTypes(work, paging)),
  endpoint(leaveTypeRoutes.add, addType),
  endpoint(leaveTypeRoutes.edit, editType),
  endpoint(leaveTypeRoutes.remove, (work, { id }) => removeType(work, id).then(() => ({}))),
  endpoint(leaveTypeRoutes.year, readLeaveYear),
  endpoint(leaveTypeRoutes.setYear, (work, { startMonth }) => setLeaveYear(work, startMonth)),

  endpoint(leaveBalanceRoutes.list, listBalances),
  endpoint(leaveBalanceRoutes.ledger, readLedger),
  endpoint(leaveBalanceRoutes.adjust, adjustBalance),
  endpoint(leaveBalanceRoutes.report, balancesReport),
  endpoint(leaveBalanceRoutes.reportFile, balancesFile),

  endpoint(leaveRoutes.list, listRequests),
  endpoint(leaveRoutes.preview, previewLeave),
  endpoint(leaveRoutes.apply, applyForLeave),
  endpoint(leaveRoutes.awayCounts, countAway),
  endpoint(leaveRoutes.away, listAway),
  // After every fixed path under /leave, which `:id` would also match.
  endpoint(leaveRoutes.get, (work, { id }) => readRequest(work, id)),
  endpoint(leaveRoutes.evidence, (work, { id }) => readEvidence(work, id)),
  endpoint(leaveRoutes.approve, (work, input) => decideRequest(work, 'approved', input)),
  endpoint(leaveRoutes.reject, (work, input) => decideRequest(work, 'rejected', input)),
  endpoint(leaveRoutes.cancel, (work, { id }) => cancelRequest(work, id)),
  endpoint(leaveRoutes.withdraw, withdrawLeave),
];
