import type { Approval } from '@school-hr/core/contract/approvals';
import { correctionRoutes, type Overruling } from '@school-hr/core/contract/corrections';
import { leaveRoutes } from '@school-hr/core/contract/leave';
import { approveCorrection, rejectCorrection } from './attendance';
import { refreshScreens } from './commands';
import { asFailure, type Failure } from './failure';
import { call } from './http';
import { approveLeave, rejectLeave } from './leave';

const KINDS = {
  leave: { routes: leaveRoutes, approve: approveLeave, reject: rejectLeave },
  correction: { routes: correctionRoutes, approve: approveCorrection, reject: rejectCorrection },
};

export type RequestKey = Pick<Approval, 'kind' | 'id'>;

interface Decision {
  verdict: 'approve' | 'reject';
  comment: string;
  status?: Overruling;
}

export function decide(
  { kind, id }: RequestKey,
  { verdict, comment, status }: Decision,
): Promise<unknown> {
  return KINDS[kind][verdict]({ id, comment, status });
}

export interface Unapproved {
  approval: Approval;
  failure: Failure;
}

/**
 * Approves in the order given, which decides whose days a balance covers. One that is refused holds
 * up no other. Answers with those that were not approved.
 */
export async function approveEach(approvals: readonly Approval[]): Promise<Unapproved[]> {
  const unapproved: Unapproved[] = [];
  for (const approval of approvals) {
    const offline = unapproved.find(({ failure }) => failure.isOffline);
    if (offline) {
      unapproved.push({ ...offline, approval });
    } else {
      await call(KINDS[approval.kind].routes.approve, { id: approval.id }).catch((error: unknown) =>
        unapproved.push({ approval, failure: asFailure(error) }),
      );
    }
  }
  refreshScreens();
  return unapproved;
}
