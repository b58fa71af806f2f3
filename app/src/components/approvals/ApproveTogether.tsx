import type { ReactElement } from 'react';
import type { Approval } from '@school-hr/core/contract/approvals';
import { plural } from '@school-hr/core/rules/format';
import { groupBy } from '@school-hr/core/rules/grouping';
import { showBanner } from '../../platform/banner';
import { ask } from '../../platform/dialog';
import { approveEach, type Unapproved } from '../../services/decisions';
import { someNames } from '../../utils/someNames';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';

interface Props {
  listed: readonly Approval[];
  tickedIds: readonly string[];
  /** Undefined ends the selecting. */
  onChange(tickedIds?: string[]): void;
}

function explain(unapproved: readonly Unapproved[]): string {
  const lines = [...groupBy(unapproved, ({ failure }) => failure.message)].map(([why, alike]) => {
    const names = alike.map(({ approval }) => approval.employeeName);
    return `${someNames(names)}: ${why}`;
  });
  return lines.join('\n\n');
}

export default function ApproveTogether({ listed, tickedIds, onChange }: Props): ReactElement {
  const ticked = listed.filter(({ id }) => tickedIds.includes(id));
  const hasAll = ticked.length === listed.length;

  async function approve(): Promise<void> {
    const unapproved = await approveEach(ticked);
    if (unapproved.length === 0) {
      onChange(undefined);
      return showBanner({ title: `${plural(ticked.length, 'request')} approved` });
    }
    const toRetry = unapproved.filter(({ failure }) => failure.status !== 409);
    onChange(toRetry.length > 0 ? toRetry.map(({ approval }) => approval.id) : undefined);
    ask({
      title: `${ticked.length - unapproved.length} of ${ticked.length} approved`,
      message: explain(unapproved),
    });
  }

  return (
    <ButtonRow>
      <Button
        label={hasAll ? 'Select none' : 'Select all'}
        look="plain"
        onPress={() => onChange(hasAll ? [] : listed.map(({ id }) => id))}
      />
      <Button
        label={`Approve ${ticked.length}`}
        icon="checkmark-done"
        tone="emerald"
        disabled={ticked.length === 0}
        onPress={approve}
      />
    </ButtonRow>
  );
}
