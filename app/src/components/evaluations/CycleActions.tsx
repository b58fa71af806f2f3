import { useState, type ReactElement } from 'react';
import type { Cycle, Overview } from '@school-hr/core/contract/cycles';
import { plural } from '@school-hr/core/rules/format';
import { showBanner } from '../../platform/banner';
import { ask } from '../../platform/dialog';
import {
  exportResults,
  releaseCycle,
  remindEvaluators,
  reopenCycle,
} from '../../services/evaluations';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import DownloadButton from '../common/DownloadButton';
import NameEvaluatorSheet from './NameEvaluatorSheet';

interface Props {
  cycle: Cycle;
  overview: Overview;
  branchId?: string;
}

function releaseWarning({ stages: { missing }, drafts }: Overview): string {
  return [
    'Each person is notified and can read their scores and comments. A later change shows as an amendment.',
    missing > 0 &&
      `${plural(missing, 'person has', 'people have')} no score yet, and will get no result.`,
    drafts > 0 && `${plural(drafts, 'unsubmitted form')} will be left out.`,
  ]
    .filter(Boolean)
    .join('\n\n');
}

export default function CycleActions({ cycle, overview, branchId }: Props): ReactElement {
  const [isNaming, setNaming] = useState(false);
  const part = { id: cycle.id, branchId };
  const isOpen = cycle.state === 'open';
  const isWhole = cycle.may.edit && !branchId;
  const { scored } = overview.stages;

  async function release(): Promise<void> {
    const title = isWhole ? `Release ${cycle.name}?` : 'Release this branch’s results?';
    if (await ask({ title, message: releaseWarning(overview), action: 'Release' })) {
      const { released } = await releaseCycle(part);
      showBanner({ title: `${plural(released, 'result')} released` });
    }
  }
  async function remind(): Promise<void> {
    const message = 'Everyone else who still has a form to submit is notified.';
    if (await ask({ title: 'Send a reminder?', message, action: 'Send' })) {
      const { reminded } = await remindEvaluators(part);
      showBanner({
        title: reminded ? `${plural(reminded, 'person', 'people')} reminded` : 'Nobody to remind',
      });
    }
  }
  async function reopen(): Promise<void> {
    const message =
      'People without a result can then be scored. Released results stay as they are.';
    if (await ask({ title: `Reopen ${cycle.name}?`, message, action: 'Reopen' })) {
      await reopenCycle({ id: cycle.id });
    }
  }

  const minor = { look: 'tinted', size: 'small' } as const;
  return (
    <>
      <ButtonRow>
        {isOpen && (
          <Button
            {...minor}
            label="Name evaluator"
            icon="person-add-outline"
            onPress={() => setNaming(true)}
          />
        )}
        {isOpen && (
          <Button {...minor} label="Remind" icon="notifications-outline" onPress={remind} />
        )}
        {!isOpen && cycle.may.edit && (
          <Button {...minor} label="Reopen" icon="lock-open-outline" onPress={reopen} />
        )}
        <DownloadButton label="Export CSV" onPress={() => exportResults(part)} />
        {isOpen && (
          <Button
            label={isWhole ? 'Release cycle' : 'Release branch'}
            icon="paper-plane-outline"
            size="small"
            look={scored ? 'solid' : 'tinted'}
            disabled={!scored && !isWhole}
            onPress={release}
          />
        )}
      </ButtonRow>
      {isNaming && (
        <NameEvaluatorSheet
          cycleId={cycle.id}
          branchId={branchId}
          onClose={() => setNaming(false)}
        />
      )}
    </>
  );
}
