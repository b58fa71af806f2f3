import { type ReactElement } from 'react';
import type { PayrollRun } from '@school-hr/core/contract/payroll';
import { go } from '../../navigation/go';
import { ask } from '../../platform/dialog';
import { discardDraft } from '../../services/payroll';
import IconButton from '../common/IconButton';

const DISCARD = {
  title: 'Discard this draft?',
  message: 'Its manual lines go with it. You can generate the month again.',
  action: 'Discard',
  destructive: true,
};

async function discard(id: string): Promise<void> {
  if (await ask(DISCARD)) {
    await discardDraft({ id });
    go('Payroll');
  }
}

interface Props {
  run: PayrollRun;
  onDownloads(): void;
}

/** The header's buttons. */
export default function RunTools({ run, onDownloads }: Props): ReactElement {
  return (
    <>
      {run.canManage && run.state === 'draft' && (
        <IconButton icon="trash-outline" label="Discard draft" onPress={() => discard(run.id)} />
      )}
      <IconButton icon="download-outline" label="Downloads" onPress={onDownloads} />
    </>
  );
}
