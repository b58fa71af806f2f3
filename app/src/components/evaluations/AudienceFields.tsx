import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useHeadcount } from '../../services/people';
import BranchField from '../calendar/BranchField';
import CheckRow from '../common/CheckRow';
import Section from '../common/Section';
import Toggle from '../common/Toggle';
import ToggleField from '../form/ToggleField';
import type { CycleForm } from './cycleForm';

export default function AudienceFields({ form }: { form: CycleForm }): ReactElement {
  const { field } = useController({ control: form.control, name: 'departments' });
  const branchId = useWatch({ control: form.control, name: 'branchId' }) ?? undefined;
  const chosen = field.value ?? [];
  const staffed = useHeadcount({ branchId }).data?.departments ?? [];
  const [isForAll, setForAll] = useState(chosen.length === 0);

  function toggleAll(forAll: boolean): void {
    setForAll(forAll);
    field.onChange([]);
  }

  return (
    <Section title="Who takes part">
      <BranchField form={form} name="branchId" orAll />
      <Toggle
        label="Every department"
        hint={isForAll || chosen.length ? undefined : 'Until you tick one, all take part.'}
        value={isForAll}
        onChange={toggleAll}
      />
      {!isForAll &&
        [...new Set([...staffed, ...chosen])].map(name => (
          <CheckRow
            key={name}
            title={name}
            checked={chosen.includes(name)}
            onChange={on =>
              field.onChange(on ? [...chosen, name] : chosen.filter(each => each !== name))
            }
          />
        ))}
      <ToggleField
        form={form}
        name="selfReview"
        label="Ask for a self-review"
        hint="It stands beside the total and never counts in it."
      />
    </Section>
  );
}
