import { useState, type ReactElement } from 'react';
import type { PayrollRun } from '@school-hr/core/contract/payroll';
import type { Concern, LooseEnds } from '@school-hr/core/contract/payrollRuns';
import { plural } from '@school-hr/core/rules/format';
import { go } from '../../navigation/go';
import { useLooseEnds, useRunReview } from '../../services/payroll';
import type { Tone } from '../../theme';
import Columns from '../common/Columns';
import type { IconName } from '../common/Icon';
import IconDisc from '../common/IconDisc';
import ListRow from '../common/ListRow';
import Loaded from '../common/Loaded';
import Section from '../common/Section';
import LooseEndsSheet from './LooseEndsSheet';
import OpenItemsSheet from './OpenItemsSheet';

interface Matter {
  applies: unknown;
  icon: IconName;
  tone: Tone;
  title: string;
  hint: string;
  onPress?(): void;
}

const ALL_CLEAR: Matter = {
  applies: true,
  icon: 'checkmark',
  tone: 'emerald',
  title: 'Nothing is waiting',
  hint: 'Check the payslips below, then finalize.',
};

export default function NeedsALook({
  run,
  onShow,
}: {
  run: PayrollRun;
  onShow(concern: Concern): void;
}): ReactElement | null {
  const [sheet, setSheet] = useState<'openItems' | keyof LooseEnds>();
  const review = useRunReview({ id: run.id });
  const ends = useLooseEnds({ id: run.id }).data;
  const { outdated, undecided = 0, paidForNow = 0, concerns } = review.data ?? {};
  const { flagged = 0, absences = 0, bank: newAccounts = 0 } = concerns ?? {};
  const owing = review.data?.leaversWithAdvances ?? 0;
  const missed = ends?.missedMonths.count ?? 0;
  const debtors = ends?.debts.count ?? 0;
  const close = (): void => setSheet(undefined);

  const possible: Matter[] = [
    {
      applies: undecided,
      icon: 'hourglass-outline',
      tone: 'amber',
      title: plural(undecided, 'open item'),
      hint: run.canManage
        ? 'Decide each, or pay them for now.'
        : 'Each could still change someone’s pay.',
      onPress: () => setSheet('openItems'),
    },
    {
      applies: paidForNow && !undecided,
      icon: 'hourglass-outline',
      tone: 'blue',
      title: `${plural(paidForNow, 'open item')} paid for now`,
      hint: 'What is decided later becomes arrears.',
      onPress: () => setSheet('openItems'),
    },
    {
      applies: flagged,
      icon: 'flag-outline',
      tone: 'red',
      title: plural(flagged, 'negative net'),
      hint: 'Change the lines before you finalize.',
      onPress: () => onShow('flagged'),
    },
    {
      applies: absences,
      icon: 'calendar-clear-outline',
      tone: 'red',
      title: `Absence deducted from ${plural(absences, 'payslip')}`,
      hint: 'Correct any day that is wrong.',
      onPress: () => onShow('absences'),
    },
    {
      applies: newAccounts,
      icon: 'card-outline',
      tone: 'orange',
      title: plural(newAccounts, 'new bank account'),
      hint: 'Make sure of each before money goes to it.',
      onPress: () => onShow('bank'),
    },
    {
      applies: outdated,
      icon: 'refresh',
      tone: 'amber',
      title: 'The draft may be out of date',
      hint: 'Recalculate to take in recent changes.',
    },
    {
      applies: missed,
      icon: 'calendar-outline',
      tone: 'blue',
      title: `${plural(missed, 'person', 'people')} missed an earlier run`,
      hint: 'Pay those months, or skip them.',
      onPress: () => setSheet('missedMonths'),
    },
    {
      applies: debtors,
      icon: 'exit-outline',
      tone: 'orange',
      title: `${plural(debtors, 'leaver was', 'leavers were')} overpaid`,
      hint: 'There is no pay left to recover it from.',
      onPress: () => setSheet('debts'),
    },
    {
      applies: owing,
      icon: 'exit-outline',
      tone: 'amber',
      title: `${plural(owing, 'leaver still owes', 'leavers still owe')} an advance`,
      hint: 'Raise the last instalment, or mark it settled.',
      onPress: () => go('Advances'),
    },
  ];
  const matters = possible.filter(matter => matter.applies);
  if (matters.length === 0 && run.headcount === 0) {
    return null;
  }
  return (
    <Section title="Needs a look">
      <Loaded query={review}>
        {() => (
          <Columns least={320}>
            {(matters.length > 0 ? matters : [ALL_CLEAR]).map(
              ({ icon, tone, title, hint, onPress }) => (
                <ListRow
                  key={title}
                  title={title}
                  details={[hint]}
                  leading={<IconDisc icon={icon} tone={tone} />}
                  onPress={onPress}
                />
              ),
            )}
          </Columns>
        )}
      </Loaded>
      {sheet === 'openItems' ? (
        <OpenItemsSheet run={run} onClose={close} />
      ) : (
        sheet && ends && <LooseEndsSheet run={run} kind={sheet} {...ends[sheet]} onClose={close} />
      )}
    </Section>
  );
}
