import { useState, type ReactElement } from 'react';
import { MOST_CRITERIA, type Criterion } from '@school-hr/core/contract/cycles';
import { isSame } from '@school-hr/core/rules/changes';
import { FULL_WEIGHT, weightOf } from '@school-hr/core/rules/evaluation';
import { SUPPORT_CRITERIA, TEACHING_CRITERIA } from '@school-hr/core/rules/evaluationTemplates';
import { ask } from '../../platform/dialog';
import { useCycles } from '../../services/evaluations';
import Callout from '../common/Callout';
import Pills from '../common/Pills';
import Section from '../common/Section';
import Field from '../form/Field';
import RowsField from '../form/RowsField';
import CriterionFields from './CriterionFields';
import type { CycleForm } from './cycleForm';

export const BLANK_CRITERIA: Criterion[] = [
  { name: '', weight: 50 },
  { name: '', weight: 50 },
];

const TEMPLATES = [
  { value: 'blank', label: 'Blank', criteria: BLANK_CRITERIA },
  { value: 'teaching', label: 'Teaching staff', criteria: TEACHING_CRITERIA },
  { value: 'support', label: 'Support staff', criteria: SUPPORT_CRITERIA },
];
const EARLIER_CYCLES_OFFERED = 4;

const REPLACE = {
  title: 'Replace the criteria?',
  message: 'The criteria that you entered will be lost.',
  action: 'Replace',
};

interface Props {
  form: CycleForm;
  isNew: boolean;
  frozen: boolean;
}

export default function CriteriaField({ form, isNew, frozen }: Props): ReactElement {
  const [start, setStart] = useState('blank');
  const earlier = useCycles({}).data?.slice(0, EARLIER_CYCLES_OFFERED) ?? [];
  const starts = [
    ...TEMPLATES,
    ...earlier.map(({ id, name, criteria }) => ({ value: id, label: name, criteria })),
  ];
  const criteriaOf = (chosen: string): Criterion[] =>
    starts.find(({ value }) => value === chosen)?.criteria ?? [];

  async function startFrom(chosen: string): Promise<void> {
    if (isSame(form.getValues('criteria'), criteriaOf(start)) || (await ask(REPLACE))) {
      setStart(chosen);
      form.setValue('criteria', criteriaOf(chosen), { shouldDirty: true });
      form.clearErrors('criteria');
    }
  }
  const blank = (): Criterion => ({
    name: '',
    weight: Math.max(FULL_WEIGHT - weightOf(form.getValues('criteria')), 0),
  });
  const row = (index: number): ReactElement => (
    <CriterionFields key={index} form={form} index={index} frozen={frozen} />
  );

  return (
    <Section title="Criteria">
      {isNew && (
        <Field label="Start from">
          <Pills
            label="Start from"
            layout="wrap"
            options={starts}
            value={start}
            onChange={startFrom}
          />
        </Field>
      )}
      {frozen ? (
        <>
          <Callout
            icon="lock-closed"
            text="Scoring has begun, so only the descriptions can change."
          />
          {form.getValues('criteria').map((_, index) => row(index))}
        </>
      ) : (
        <RowsField form={form} name="criteria" thing="criterion" most={MOST_CRITERIA} blank={blank}>
          {row}
        </RowsField>
      )}
    </Section>
  );
}
