import { sql } from '../db/sql';
import type { Work } from './work';

// No two changes wait for each other as long as each takes its locks in this order: the
// institution's row, employees' rows, attendance, payroll runs, payroll's inputs, notifications.

/** For a change to some people's days. Many can run at once, each with the latest calendar. */
export async function shareInstitution({ db, institution }: Work): Promise<void> {
  const { calendarRevision } = await db.one<{ calendarRevision: string }>(
    sql`select calendar_revision from institutions where id = ${institution.id} for share`,
  );
  institution.calendarRevision = calendarRevision;
}

/** Waits for every such change and any change to the calendar, and holds off new ones. */
export async function holdInstitution({ db, institution }: Work): Promise<void> {
  await db.run(sql`select from institutions where id = ${institution.id} for no key update`);
}
