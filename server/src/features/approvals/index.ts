import { approvalRoutes } from '@school-hr/core/contract/approvals';
import type { Feature } from '../../feature';
import { endpoint } from '../../http/endpoint';
import { listApprovals } from './queue';

export { countApprovals } from './queue';

export const approvals: Feature = { endpoints: [endpoint(approvalRoutes.list, listApprovals)] };
