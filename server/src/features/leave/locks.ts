import { sql } from '../../db/sql';
import type { Work } from '../../work/work';
import { holdCalendar } from '../calendar';

// A change to someone's leave holds the calendar, which shares the institution's row, and then
// locks the employee. A change to the leave policy takes the institution's row for itself.

export async function holdLeaveOf(work: Work, employeeIds: readonly string[]): Promise<void> {
  await holdCalendar(work);
  await work.db.run(
    sql`select from employees where id = any(${employeeIds}) order by id for no key update`,
  );
}
