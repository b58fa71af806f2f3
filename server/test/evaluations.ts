import type { ApiClient } from './client';
import type { School } from './school';

export const CYCLE = {
  name: 'Spring review',
  periodStart: '2027-01-01',
  periodEnd: '2027-03-31',
  criteria: [
    { name: 'Teaching', weight: 60 },
    { name: 'Conduct', weight: 40 },
  ],
};

export const scored = (...marks: unknown[]) =>
  marks.map((score, index) => ({ criterion: CYCLE.criteria[index]?.name, score }));

/** A cycle weighted 60 and 40, with a Branch Admin, a head of department and a teacher in it. */
export async function startCycle(school: School, fields = {}) {
  const principal = await school.hire({
    name: 'Daniel',
    role: 'branch_admin',
    department: 'Office',
  });
  const head = await school.hire({ name: 'Harini' });
  const teacher = await school.hire({ name: 'Meera' });
  const cycle = await school.admin.post('/cycles', { ...CYCLE, ...fields });
  const path = `/cycles/${cycle.id}`;
  return {
    admin: school.admin,
    principal,
    head,
    teacher,
    cycle,
    path,
    score: (evaluator: ApiClient, person: { id: string }, marks: unknown[], more = {}) =>
      evaluator.post('/evaluations', {
        cycleId: cycle.id,
        employeeId: person.id,
        scores: scored(...marks),
        comment: '',
        submitted: true,
        ...more,
      }),
    name: (evaluator: { id: string }, person: { id: string }, by: ApiClient = school.admin) =>
      by.post(`${path}/evaluators`, {
        evaluatorEmployeeId: evaluator.id,
        employeeIds: [person.id],
      }),
  };
}

export async function notified(user: ApiClient, kind: string) {
  const { items } = await user.get('/notifications');
  return items.filter((item: { kind: string }) => item.kind === kind);
}
