import { leaveRoutes } from '@school-hr/core/contract/leave';
import { leaveBalanceRoutes } from '@school-hr/core/contract/leaveBalances';
import { leaveTypeRoutes } from '@school-hr/core/contract/leaveTypes';
import { defineCommand, defineDownload } from './commands';
import { defineList, defineQuery } from './queries';

export const useLeaveRequests = defineList(leaveRoutes.list, 'always');
export const useLeaveRequest = defineQuery(leaveRoutes.get, 'always');
export const useLeavePreview = defineQuery(leaveRoutes.preview, 'never');
export const useLeaveEvidence = defineQuery(leaveRoutes.evidence, all => ({ ...all, cost: null }));
export const useAwayCounts = defineQuery(leaveRoutes.awayCounts, 'always');
export const useAway = defineList(leaveRoutes.away, 'always');

export const enterLeave = defineCommand(leaveRoutes.apply);
export const approveLeave = defineCommand(leaveRoutes.approve);
export const rejectLeave = defineCommand(leaveRoutes.reject);
export const cancelLeave = defineCommand(leaveRoutes.cancel);
export const withdrawLeave = defineCommand(leaveRoutes.withdraw);

export const useLeaveBalances = defineList(leaveBalanceRoutes.list, 'always');
export const useLedger = defineQuery(leaveBalanceRoutes.ledger, 'always');
export const useBalancesReport = defineList(leaveBalanceRoutes.report, 'always');
export const adjustBalance = defineCommand(leaveBalanceRoutes.adjust);
export const downloadBalances = defineDownload(leaveBalanceRoutes.reportFile);

export const useLeaveTypes = defineList(leaveTypeRoutes.list, 'always');
export const useLeaveYear = defineQuery(leaveTypeRoutes.year, 'always');
export const addLeaveType = defineCommand(leaveTypeRoutes.add);
export const editLeaveType = defineCommand(leaveTypeRoutes.edit);
export const removeLeaveType = defineCommand(leaveTypeRoutes.remove);
export const setLeaveYear = defineCommand(leaveTypeRoutes.setYear);
