import { dashboardRoutes } from '@school-hr/core/contract/dashboard';
import { defineQuery } from './queries';

export const useDashboard = defineQuery(dashboardRoutes.get, 'always');
