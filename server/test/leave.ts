import type { ApiClient } from './client';
import type { School } from './school';

/** A day of February 2027, or any date in full. */
export const on = (day: number | string) =>
  typeof day === 'string' ? day : `2027-02-${String(day).padStart(2, '0')}`;

/** Gives a school a teacher, a Branch Admin, and 10 casual days unless `terms` says otherwise. */
export async function withLeave(school: School, terms = {}, teacherFields = {}) {
  const addType = (fields: object) => school.admin.post('/leave-types', fields);
  const casual = await addType({ name: 'Casual', annualQuota: 10, paid: true, ...terms });
  const unpaid = await addType({ name: 'Unpaid', annualQuota: 0, paid: false });
  const teacher = await school.hire({ name: 'Kavitha Raman', ...teacherFields });
  const head = await school.hire({ name: 'Daniel Fernandes', role: 'branch_admin' });

  const form = (start: number | string, end = start, fields = {}) => ({
    typeId: casual.id,
    start: on(start),
    end: on(end),
    halfDay: false,
    reason: 'A wedding',
    ...fields,
  });
  const apply = (...plan: Parameters<typeof form>) => teacher.post('/leave', form(...plan));
  const approve = ({ id }: { id: string }) => head.post(`/leave/${id}/approve`);
  const account = (date?: string) => `employeeId=${teacher.id}${date ? `&date=${date}` : ''}`;

  return {
    ...school,
    casual,
    unpaid,
    teacher,
    head,
    form,
    apply,
    approve,
    take: async (...plan: Parameters<typeof form>) => approve(await apply(...plan)),
    async balance(date?: string) {
      const { items } = await head.get(`/leave/balances?${account(date)}`);
      return items.find((item: any) => item.typeId === casual.id);
    },
    /** Each line as "taken -3". */
    async ledger(date?: string): Promise<string[]> {
      const { lines } = await head.get(`/leave/ledger?typeId=${casual.id}&${account(date)}`);
      return lines.map((line: any) => `${line.kind} ${line.days}`);
    },
    /** The days of February on which the teacher's attendance says so. */
    async daysMarked(status: string): Promise<number[]> {
      const { items } = await head.get(`/attendance?month=2027-02&employeeId=${teacher.id}`);
      return items
        .filter((record: any) => record.status === status)
        .map((record: any) => Number(record.date.slice(8)))
        .sort((a: number, b: number) => a - b);
    },
  };
}

export async function newsFor(client: ApiClient, kind: string) {
  return (await client.get('/notifications')).items.filter((item: any) => item.kind === kind);
}
