import { useEffect, useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { cycleFields, type Cycle } from '@school-hr/core/contract/cycles';
import { addMonths, firstDayOf, lastDayOf, monthOf } from '@school-hr/core/rules/dates';
import { FULL_WEIGHT, weightOf } from '@school-hr/core/rules/evaluation';
import { go, goBack } from '../../navigation/go';
import { addCycle, editCycle, removeCycle } from '../../services/evaluations';
import { useProfile } from '../../store/profile';
import { newId } from '../../utils/newId';
import Badge from '../common/Badge';
import Columns from '../common/Columns';
import DeleteButton from '../common/DeleteButton';
import Row from '../common/Row';
import Text from '../common/Text';
import FormSheet from '../form/FormSheet';
import MomentField from '../form/MomentField';
import TextField from '../form/TextField';
import { useSavingForm } from '../form/useSavingForm';
import AudienceFields from './AudienceFields';
import CriteriaField, { BLANK_CRITERIA } from './CriteriaField';
import type { CycleForm } from './cycleForm';

function WeightSum({ form }: { form: CycleForm }): ReactElement {
  const sum = weightOf(useWatch({ control: form.control, name: 'criteria' }));
  const isRight = sum === FULL_WEIGHT;
  const { trigger } = form;
  const { isSubmitted } = form.formState;
  // Typing rechecks only that one weight, which would leave an old complaint about the sum.
  useEffect(() => {
    if (isSubmitted) {
      trigger('criteria');
    }
  }, [sum, isSubmitted, trigger]);
  return (
    <Row aria-live="polite">
      <Text kind="label" tone={isRight ? 'quiet' : 'red'} grow>
        {isRight ? 'Sum of weights' : `The weights must sum to ${FULL_WEIGHT}`}
      </Text>
      <Badge
        label={`${sum} of ${FULL_WEIGHT}`}
        tone={isRight ? 'emerald' : 'red'}
        icon={isRight ? 'checkmark' : 'alert'}
      />
    </Row>
  );
}

interface Props {
  cycle?: Cycle;
  mayDelete?: boolean;
  onClose(): void;
}

export default function CycleSheet({ cycle, mayDelete, onClose }: Props): ReactElement {
  const [id] = useState(cycle?.id ?? newId());
  const month = monthOf(useProfile().today);
  const form = useSavingForm({
    schema: cycleFields,
    defaults: cycle ?? {
      name: '',
      periodStart: firstDayOf(addMonths(month, -2)),
      periodEnd: lastDayOf(month),
      dueDate: null,
      criteria: BLANK_CRITERIA,
      selfReview: false,
      branchId: null,
      departments: [],
    },
    async save(fields) {
      await (cycle ? editCycle : addCycle)({ ...fields, id });
      onClose();
      if (!cycle) {
        go('Cycle', { id });
      }
    },
  });
  return (
    <FormSheet
      title={cycle ? 'Edit cycle' : 'New cycle'}
      form={form}
      summary={<WeightSum form={form} />}
      onClose={onClose}
    >
      <TextField form={form} name="name" label="Name" placeholder="Such as Spring term review" />
      <Columns>
        <MomentField form={form} name="periodStart" label="Period starts" />
        <MomentField form={form} name="periodEnd" label="Period ends" />
      </Columns>
      <MomentField form={form} name="dueDate" label="Forms due (optional)" clearable />
      <CriteriaField form={form} isNew={!cycle} frozen={cycle?.frozen ?? false} />
      <AudienceFields form={form} />
      {cycle && mayDelete && (
        <DeleteButton
          thing={cycle.name}
          consequence="Every form in it is deleted too, for good."
          onDelete={() => removeCycle({ id }).then(goBack)}
        />
      )}
    </FormSheet>
  );
}
