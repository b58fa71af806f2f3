import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { Criterion } from '@school-hr/core/contract/cycles';
import { MOST_GOALS } from '@school-hr/core/contract/evaluations';
import Button from '../common/Button';
import Section from '../common/Section';
import TextField from '../form/TextField';
import CriterionScore from './CriterionScore';
import type { ScoreForm } from './scoreForm';

export default function ScoreFields({
  form,
  criteria,
}: {
  form: ScoreForm;
  criteria: Criterion[];
}): ReactElement {
  const goals = useWatch({ control: form.control, name: 'goals' }) ?? [];
  return (
    <>
      {criteria.map((criterion, index) => (
        <CriterionScore key={criterion.name} form={form} criterion={criterion} index={index} />
      ))}
      <TextField form={form} name="comment" kind="prose" label="Overall comment" />
      <Section title="Goals for the next cycle">
        {goals.map((_, index) => (
          <TextField key={index} form={form} name={`goals.${index}`} label={`Goal ${index + 1}`} />
        ))}
        {goals.length < MOST_GOALS && (
          <Button
            label="Add a goal"
            icon="add"
            look="tinted"
            size="small"
            onPress={() => form.setValue('goals', [...goals, ''])}
          />
        )}
      </Section>
    </>
  );
}
