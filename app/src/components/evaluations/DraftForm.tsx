import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { ScoreSheet } from '@school-hr/core/contract/evaluations';
import { formatRange } from '@school-hr/core/rules/format';
import { showBanner } from '../../platform/banner';
import { saveEvaluation } from '../../services/evaluations';
import { useIsWide } from '../../theme';
import Avatar from '../common/Avatar';
import Button from '../common/Button';
import Callout from '../common/Callout';
import ListRow from '../common/ListRow';
import Screen from '../common/Screen';
import SaveFailure from '../form/SaveFailure';
import { useSavingForm } from '../form/useSavingForm';
import Background from './Background';
import LiveTotal from './LiveTotal';
import { postOf } from './looks';
import ScoreFields from './ScoreFields';
import { submission, valuesOf, type ScoreForm } from './scoreForm';
import { useSelfSaving, type SelfSaving } from './useSelfSaving';

function savingNote({ isSaved, failure }: SelfSaving, { evaluation }: ScoreSheet): string {
  if (!isSaved) {
    return failure ? 'Draft not saved. Trying again.' : 'Saving…';
  }
  return evaluation?.scores.length || evaluation?.comment ? 'Draft saved' : 'Saves as you go';
}

/** A whole screen: the user's unsubmitted form about one person. */
export default function DraftForm({ sheet }: { sheet: ScoreSheet }): ReactElement {
  const { cycle, person, isSelf, evaluation, nextEmployeeId } = sheet;
  const navigation = useNavigation();
  const isWide = useIsWide();
  const form: ScoreForm = useSavingForm({
    schema: submission,
    defaults: valuesOf(cycle.criteria, evaluation),
    async save() {
      await draft.submit();
      showBanner({ title: isSelf ? 'Self-review submitted' : `Submitted for ${person.name}` });
      navigation.dispatch(
        nextEmployeeId
          ? StackActions.replace('Score', { cycleId: cycle.id, employeeId: nextEmployeeId })
          : StackActions.pop(),
      );
    },
  });
  const draft: SelfSaving = useSelfSaving(form.watch(), (values, submitted) =>
    saveEvaluation({ ...values, cycleId: cycle.id, employeeId: person.id, submitted }),
  );
  const background = (sheet.attendance || sheet.lastResult) && <Background sheet={sheet} />;

  const footer = (
    <>
      <SaveFailure failure={form.failure ?? draft.failure} />
      <LiveTotal form={form} criteria={cycle.criteria} note={savingNote(draft, sheet)} />
      <Button
        label={nextEmployeeId ? 'Submit and next' : 'Submit'}
        busy={form.isSaving}
        onPress={form.submit}
      />
    </>
  );
  return (
    <Screen
      title={isSelf ? 'Self-review' : person.name}
      footer={footer}
      pane={isWide && background}
    >
      <ListRow
        title={postOf(person) || person.name}
        details={[cycle.name, formatRange(cycle.periodStart, cycle.periodEnd)]}
        leading={<Avatar name={person.name} />}
      />
      {evaluation?.returnReason ? (
        <Callout tone="amber" title="Returned to you" text={evaluation.returnReason} />
      ) : null}
      {!isWide && background}
      <ScoreFields form={form} criteria={cycle.criteria} />
    </Screen>
  );
}
