import type { School } from './school';

/** The steps of running payroll, as a school's Admin takes them over HTTP. */
export function payrollOf(school: School) {
  const { admin } = school;
  const draft = (month = '2027-02', branchId: string | null = null) =>
    admin.post('/payroll/runs', { month, branchId });
  const step = (run: { id: string }, name: string, body = {}) =>
    admin.post(`/payroll/runs/${run.id}/${name}`, body);
  const read = (run: { id: string }, part: string) => admin.get(`/payroll/runs/${run.id}/${part}`);
  const payslips = async (run: { id: string }, query = '') =>
    (await read(run, `payslips?${query}`)).items;
  let unpaidType: Promise<{ id: string }> | undefined;

  async function askUnpaidLeave(person: Pick<typeof admin, 'post'>, start: string, end = start) {
    unpaidType ??= admin.post('/leave-types', { name: 'Without pay', annualQuota: 0, paid: false });
    const typeId = (await unpaidType).id;
    return person.post('/leave', { typeId, start, end, halfDay: false, reason: 'Family' });
  }

  return {
    ...school,
    draft,
    step,
    read,
    payslips,
    askUnpaidLeave,
    tryStep: (run: { id: string }, name: string) =>
      admin.try.post(`/payroll/runs/${run.id}/${name}`),
    close: async (month?: string, branchId?: string) =>
      step(await draft(month, branchId), 'finalize'),
    /** Someone who is absent only when marked so. */
    employ: (fields = {}) => school.hire({ checkInRequired: false, ...fields }),
    mark: (person: { id: string }, as: string, start: string, end = start) =>
      admin.post('/attendance/marks', {
        employeeIds: [person.id],
        start,
        end,
        as,
        reason: 'Register',
      }),
    async takeUnpaidLeave(...request: Parameters<typeof askUnpaidLeave>) {
      await admin.post(`/leave/${(await askUnpaidLeave(...request)).id}/approve`);
    },
    raise: (person: { id: string }, from: string, grossMonthly: string) =>
      admin.post(`/people/${person.id}/salaries`, { from, grossMonthly }),
    addRule: (formula: object, fields = {}) =>
      admin.post('/pay-rules', {
        name: 'Fund',
        kind: 'deduction',
        firstMonth: '2027-02',
        formula,
        ...fields,
      }),
  };
}

export const manualLine = (kind: string, amount: string, fields = {}) => ({
  manualLines: [{ kind, label: 'Adjustment', amount, ...fields }],
});
