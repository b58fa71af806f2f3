import { auditRoutes } from '@school-hr/core/contract/auditTrail';
import { defineList, defineQuery } from './queries';

export const useTrail = defineList(auditRoutes.list, 'never');
export const useTrailKinds = defineQuery(auditRoutes.kinds, 'never');
