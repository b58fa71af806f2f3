import { payrollOf } from './payroll';
import type { School } from './school';

/** Drafts a month for all branches and takes the run through `steps`. */
export async function payMonth(school: School, month: string, steps = ['finalize', 'publish']) {
  const { draft, step, payslips } = payrollOf(school);
  const run = await draft(month);
  for (const name of steps) {
    await step(run, name);
  }
  return { path: `/payroll/runs/${run.id}`, payslips: await payslips(run) };
}
