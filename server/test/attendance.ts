import type { ApiClient } from './client';
import type { School } from './school';

/** An employee's February as `{ 1: 'present', 2: 'held' }`. */
export async function february(school: School, { id }: { id: string }) {
  const { items } = await school.admin.get(`/attendance?month=2027-02&employeeId=${id}`);
  return Object.fromEntries(
    items.map((record: any) => [
      Number(record.date.slice(8)),
      record.held ? 'held' : record.status,
    ]),
  );
}

export async function notificationsOf(user: Pick<ApiClient, 'get'>, kind: string) {
  const { items } = await user.get('/notifications');
  return items.filter((notification: any) => notification.kind === kind);
}

export async function hireSeveral(school: School, count: number, fields = {}) {
  const staff = [];
  while (staff.length < count) {
    staff.push(await school.hire(fields));
  }
  return staff;
}
