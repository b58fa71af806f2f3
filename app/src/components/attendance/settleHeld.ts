import { type HeldDate } from '@school-hr/core/contract/register';
import { plural } from '@school-hr/core/rules/format';
import { showBanner } from '../../platform/banner';
import { ask } from '../../platform/dialog';
import { decideHeld } from '../../services/register';

const DECISIONS = {
  excuse: { action: 'Excuse', done: 'excused', message: 'Nobody loses pay or leave.' },
  confirm: {
    action: 'Confirm',
    done: 'confirmed',
    message:
      'Each counts as an absence in payroll. Everyone is told, and can request a correction.',
    destructive: true,
  },
};

/** Excuses or confirms held absences, after asking. */
export async function settleHeld(
  decision: keyof typeof DECISIONS,
  held: HeldDate[],
  branchId?: string,
): Promise<void> {
  const { done, ...question } = DECISIONS[decision];
  const absences = held.reduce((sum, { count }) => sum + count, 0);
  if (await ask({ ...question, title: `${question.action} ${plural(absences, 'absence')}?` })) {
    const { changed } = await decideHeld({
      decision,
      branchId,
      dates: held.map(({ date }) => date),
    });
    showBanner({ title: `${plural(changed, 'absence')} ${done}` });
  }
}
