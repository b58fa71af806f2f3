import type { cycleRoutes } from '@school-hr/core/contract/cycles';
import type { InputOf } from '@school-hr/core/contract/route';
import { formatDate } from '@school-hr/core/rules/format';
import { loadDeciders, type Subject } from '../../access/admins';
import { usersInView, type ScopedWork } from '../../access/scope';
import { sql } from '../../db/sql';
import { audit } from '../../work/audit';
import { notify } from '../../work/notifications';
import { EMPLOYEES } from '../people';
import { assertOpen, requireCycle, type CycleRow } from './cycles';
import { formsAbout, roster, takesPart } from './roster';

/** Notifies those of `userIds` who can sign in, other than the sender, and answers how many. */
export async function announceDue(
  work: ScopedWork,
  { id, name, dueDate }: CycleRow,
  userIds: readonly string[],
  news: string,
): Promise<number> {
  const told = await work.db.all<{ id: string }>(sql`
    select id from users
    where id in (select unnest(${userIds}::uuid[])) and id <> ${work.actor.userId}
      and active_until >= ${work.today} and email is not null`);
  notify(work, {
    userIds: told.map(user => user.id),
    kind: 'evaluation_due',
    refId: id,
    text: `${news} for ${name}${dueDate ? `, due ${formatDate(dueDate)}` : ''}.`,
  });
  return told.length;
}

export async function inviteSelfReviews(work: ScopedWork, cycle: CycleRow): Promise<void> {
  const { userIds } = await work.db.one<{ userIds: string[] }>(sql`
    select array(select u.id from ${EMPLOYEES} where ${takesPart(work, cycle)}) as user_ids`);
  await announceDue(work, cycle, userIds, 'Your self-review is open');
}

interface Unreleased extends Subject {
  takesPart: boolean;
  /** Everyone with a draft about this person. */
  drafters: string[] | null;
  evaluators: number;
  selfReviews: number;
}

export async function remind(
  work: ScopedWork,
  { id, branchId }: InputOf<typeof cycleRoutes.remind>,
): Promise<{ reminded: number }> {
  const cycle = await requireCycle(work, id);
  assertOpen(cycle);
  const people = await work.db.all<Unreleased>(sql`
    select e.user_id, u.role, u.branch_id, ${takesPart(work, cycle)} as takes_part, f.*
    from ${roster(cycle)} cross join lateral (
      select array_agg(v.evaluator_id) filter (where not v.submitted) as drafters,
        count(*) filter (where not v.is_self) as evaluators,
        count(*) filter (where v.is_self) as self_reviews
      from ${formsAbout(cycle)}) as f
    where ${await usersInView(work, branchId)} and r.released_on is null`);
  const decidersOf = await loadDeciders(work);
  const waitedFor = people.flatMap(person => [
    ...(person.drafters ?? []),
    ...(person.takesPart && !person.evaluators ? decidersOf(person) : []),
    ...(person.takesPart && cycle.selfReview && !person.selfReviews ? [person.userId] : []),
  ]);
  const news = 'Reminder: you have a form to submit';
  const reminded = await announceDue(work, cycle, [...new Set(waitedFor)], news);
  audit(work, { action: 'cycle.reminded', recordId: id, after: { name: cycle.name, reminded } });
  return { reminded };
}
