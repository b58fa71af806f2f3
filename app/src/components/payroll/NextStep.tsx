import { useState, type ReactElement } from 'react';
import type { PayrollRun } from '@school-hr/core/contract/payroll';
import { monthOf } from '@school-hr/core/rules/dates';
import { formatMonth, plural } from '@school-hr/core/rules/format';
import { showBanner } from '../../platform/banner';
import { ask } from '../../platform/dialog';
import { finalizeRun, publishRun, recalculateDraft, useRunReview } from '../../services/payroll';
import { useMoney, useProfile } from '../../store/profile';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import OpenItemsSheet from './OpenItemsSheet';

const NEGATIVE_NET = {
  title: 'A net is negative',
  message: 'Open each payslip under “Negative net” and change its lines, then finalize.',
};

/** What moves a run on: Recalculate and Finalize for a draft, then Publish. */
export default function NextStep({ run }: { run: PayrollRun }): ReactElement {
  const { id } = run;
  const money = useMoney();
  const hasEnded = run.month < monthOf(useProfile().today);
  const review = useRunReview({ id }).data;
  const [showsOpenItems, setShowsOpenItems] = useState(false);
  const month = formatMonth(run.month);
  const payslips = plural(run.headcount, 'payslip');

  async function recalculate(): Promise<void> {
    const { net } = (await recalculateDraft({ id })).totals;
    const outcome = net === run.totals.net ? 'is still' : `went from ${money(run.totals.net)} to`;
    showBanner({ title: 'Recalculated', text: `Net pay ${outcome} ${money(net)}` });
  }

  async function finalize(): Promise<void> {
    const message = `This locks ${payslips}, ${money(run.totals.net)} in all, and cannot be undone. ${
      hasEnded ? '' : 'Days still to come count as paid. '
    }Later changes are settled in the next run.`;
    if (review?.undecided) {
      setShowsOpenItems(true);
    } else if (review?.concerns.flagged) {
      await ask(NEGATIVE_NET);
    } else if (await ask({ title: `Finalize ${month}?`, message, action: 'Finalize' })) {
      await finalizeRun({ id });
      showBanner({ title: `${month} is finalized`, text: 'The bank file is under Downloads.' });
    }
  }

  async function publish(): Promise<void> {
    const message = 'Each person is notified and can open their own.';
    if (await ask({ title: `Publish ${payslips}?`, message, action: 'Publish' })) {
      await publishRun({ id });
      showBanner({ title: `${month} is published` });
    }
  }

  if (run.state !== 'draft') {
    return <Button label="Publish" icon="paper-plane-outline" tone="emerald" onPress={publish} />;
  }
  return (
    <>
      <ButtonRow>
        <Button
          label="Recalculate"
          icon="refresh"
          look={review?.outdated ? 'solid' : 'plain'}
          onPress={recalculate}
        />
        <Button
          label="Finalize"
          icon="lock-closed-outline"
          look={review?.outdated ? 'plain' : 'solid'}
          disabled={run.headcount === 0}
          onPress={finalize}
        />
      </ButtonRow>
      {showsOpenItems && <OpenItemsSheet run={run} onClose={() => setShowsOpenItems(false)} />}
    </>
  );
}
