import { branchRoutes, type Branch } from '@school-hr/core/contract/branches';
import { defineCommand } from './commands';
import { defineList, defineQuery, type ListQuery } from './queries';

const useBranchPages = defineList(branchRoutes.list, 'always');

export function useBranches(): ListQuery<Branch> {
  return useBranchPages({ limit: 200 });
}

export const useBranch = defineQuery(branchRoutes.get, 'always');

export const addBranch = defineCommand(branchRoutes.add);
export const editBranch = defineCommand(branchRoutes.edit);
