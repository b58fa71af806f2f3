import { dashboardRoutes } from '@school-hr/core/contract/dashboard';
import type { Feature } from '../../feature';
import { endpoint } from '../../http/endpoint';
import { readDashboard } from './dashboard';

export const dashboard: Feature = {
  endpoints: [endpoint(dashboardRoutes.get, (work, { branchId }) => readDashboard(work, branchId))],
};
