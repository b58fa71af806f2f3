import type { peopleRoutes } from '@school-hr/core/contract/people';
import type { InputOf } from '@school-hr/core/contract/route';
import { usersInView, type ScopedWork } from '../../access/scope';
import { sql } from '../../db/sql';
import { conflict } from '../../errors';
import type { Mail } from '../../mail/mailer';
import { audit } from '../../work/audit';
import { transact, type Work } from '../../work/work';
import { findEmployees, requireEmployee, type Employee } from './employees';

const SENT_BEFORE_REPLYING = 20;

type Invitee = Employee & { email: string };

function invitation({ institution, runtime }: Work, { name, email }: Invitee): Mail {
  return {
    to: email,
    subject: `${institution.name} has added you to School HR`,
    text: `Hello ${name},\n\nYou can now check in, apply for leave and read your payslips at\n${runtime.publicUrl}\n\nSign in with this e-mail address; there is no password. If the phone app asks for your school's address, give it the one above.`,
  };
}

async function sendEach(work: Work, invitees: readonly Invitee[]): Promise<void> {
  for (const invitee of invitees) {
    await work.runtime.mailer.send(invitation(work, invitee));
    await transact(work, async within =>
      audit(within, {
        action: 'employee.invited',
        recordId: invitee.id,
        subjectId: invitee.userId,
      }),
    );
  }
}

export async function invite(
  work: ScopedWork,
  { employeeId, branchId }: InputOf<typeof peopleRoutes.invite>,
): Promise<{ invited: number }> {
  const chosen = employeeId
    ? [await requireEmployee(work, employeeId)]
    : await findEmployees(
        work,
        sql`${await usersInView(work, branchId)} and u.first_sign_in_on is null`,
      );
  const invitees = chosen.filter(
    (employee): employee is Invitee =>
      employee.email !== null && employee.activeUntil >= work.today,
  );
  if (employeeId && invitees.length === 0) {
    throw conflict('Only an active employee with an e-mail address can be invited.');
  }

  // The first few show that mail works. Thousands would outlast the request, so the rest follow it.
  await sendEach(work, invitees.slice(0, SENT_BEFORE_REPLYING));
  sendEach(work, invitees.slice(SENT_BEFORE_REPLYING)).catch((err: unknown) =>
    work.runtime.log.error({ err }, 'Some invitations were not sent'),
  );
  return { invited: invitees.length };
}
