import type { PayrollRun } from '@school-hr/core/contract/payroll';
import { payrollRoutes as routes } from '@school-hr/core/contract/payrollRuns';
import type { ScopedWork } from '../../access/scope';
import { endpoint, type Endpoint } from '../../http/endpoint';
import { decideMissedMonths, payOpenItems, settleDebt } from './decisions';
import { discardDraft, generateDraft, recalculateDraft } from './drafts';
import { finalizeRun, publishRun } from './finalize';
import { listLooseEnds } from './looseEnds';
import { reviewRun } from './review';
import { editPayslip, listRunPayslips } from './runPayslips';
import { listRuns, readRun } from './runs';

function thenReadRun<Input extends { id: string }>(
  step: (work: ScopedWork, id: string, input: Input) => Promise<void>,
): (work: ScopedWork, input: Input) => Promise<PayrollRun> {
  return async (work, input) => {
    await step(work, input.id, input);
    return readRun(work, input.id);
  };
}

export const endpoints: Endpoint[] = [
  endpoint(routes.list, listRuns),
  endpoint(routes.generate, async (work, input) => readRun(work, await generateDraft(work, input))),
  endpoint(routes.get, (work, { id }) => readRun(work, id)),
  endpoint(routes.discard, (work, { id }) => discardDraft(work, id).then(() => ({}))),
  endpoint(routes.recalculate, thenReadRun(recalculateDraft)),
  endpoint(routes.finalize, thenReadRun(finalizeRun)),
  endpoint(routes.publish, thenReadRun(publishRun)),
  endpoint(routes.payOpenItems, thenReadRun(payOpenItems)),
  endpoint(routes.decideMissedMonths, thenReadRun(decideMissedMonths)),
  endpoint(routes.settleDebt, thenReadRun(settleDebt)),
  endpoint(routes.review, (work, { id }) => reviewRun(work, id)),
  endpoint(routes.looseEnds, (work, { id }) => listLooseEnds(work, id)),
  endpoint(routes.payslips, listRunPayslips),
  endpoint(routes.editPayslip, editPayslip),
];
