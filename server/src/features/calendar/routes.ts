import { branchRoutes } from '@school-hr/core/contract/branches';
import { endpoint, type Endpoint } from '../../http/endpoint';
import { addBranch, editBranch, listBranches, readBranch } from './branches';

export const endpoints: Endpoint[] = [
  endpoint(branchRoutes.list, listBranches),
  endpoint(branchRoutes.add, addBranch),
  endpoint(branchRoutes.get, (work, { id }) => readBranch(work, id)),
  endpoint(branchRoutes.edit, editBranch),
];
