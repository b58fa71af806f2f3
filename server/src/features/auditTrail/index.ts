import { auditRoutes } from '@school-hr/core/contract/auditTrail';
import type { Feature } from '../../feature';
import { endpoint } from '../../http/endpoint';
import { listEntries, listKinds } from './trail';

export const auditTrail: Feature = {
  endpoints: [endpoint(auditRoutes.list, listEntries), endpoint(auditRoutes.kinds, listKinds)],
};
