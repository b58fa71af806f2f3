import type { Reply } from '../client';
import type { Input, User } from './answers';
import { verdictOn } from './records';
import { textOf } from './requests';
import type { Records, World } from './world';

/** The names and ids that no reply to this user may hold. */
function keptFrom(world: World, user: User): string[] {
  const { users, colleague, deputy, otherBranch, otherInstitution } = world;
  const personal = ({ telltales }: Records) => [...telltales.employee, ...telltales.student];
  const admin = Object.values(otherInstitution.telltales).flat();
  const head = [...admin, ...otherBranch.telltales.branch, ...personal(otherBranch)];
  const { draftPayslip, finalizedPayslip, draftRun, finalizedRun, telltales } = users.teacher;
  const teacher = [
    ...head,
    ...[users.admin, users.head, colleague, deputy].flatMap(personal),
    ...[draftPayslip, finalizedPayslip, draftRun, finalizedRun],
  ];
  const student = [...teacher, ...telltales.employee];
  return [...{ admin, head, teacher, student }[user], verdictOn(users[user])];
}

/** What a reply gives away, beyond repeating the request. */
export function leaksIn(world: World, user: User, input: Input, reply: Reply) {
  const [asked, told] = [JSON.stringify(input), textOf(reply)];
  return keptFrom(world, user).filter(secret => told.includes(secret) && !asked.includes(secret));
}
