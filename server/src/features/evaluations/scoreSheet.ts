import type { ScoreSheet, scoringRoutes } from '@school-hr/core/contract/evaluations';
import type { InputOf } from '@school-hr/core/contract/route';
import type { ScopedWork } from '../../access/scope';
import { sql } from '../../db/sql';
import type { Work } from '../../work/work';
import { presentForm } from './forms';
import { findResults } from './history';
import { assertStillOpen, requireOwnForm, type OwnForm } from './ownForm';
import { nextToScore } from './worklist';

function attendanceIn({ db }: Work, { cycle, person }: OwnForm): Promise<ScoreSheet['attendance']> {
  return db.one(sql`
    select count(*) filter (where status = 'present') as present,
      count(*) filter (where status = 'late') as late,
      count(*) filter (where status = 'absent' and not held) as absent,
      count(*) filter (where status = 'on_leave') as on_leave
    from attendance
    where employee_id = ${person.id} and date between ${cycle.periodStart} and ${cycle.periodEnd}`);
}

async function lastResult(
  work: Work,
  { cycle, person }: OwnForm,
): Promise<ScoreSheet['lastResult']> {
  const earlier = sql`c.id <> ${cycle.id} and c.period_end <= ${cycle.periodEnd}`;
  const { items } = await findResults(work, person.id, earlier, { limit: 1 });
  return items[0] ?? null;
}

export async function readScoreSheet(
  work: ScopedWork,
  { id: cycleId, employeeId }: InputOf<typeof scoringRoutes.sheet>,
): Promise<ScoreSheet> {
  const own = await requireOwnForm(work, { cycleId, employeeId });
  const { cycle, viewer, person, isSelf, form } = own;
  if (!form) {
    assertStillOpen(own);
  }
  const oversees = viewer.oversees(person);
  return {
    cycle,
    person,
    isSelf,
    evaluation: form ? presentForm(viewer, form) : null,
    attendance: oversees ? await attendanceIn(work, own) : null,
    lastResult: oversees || isSelf ? await lastResult(work, own) : null,
    nextEmployeeId: await nextToScore(work, viewer, cycle, person),
  };
}
