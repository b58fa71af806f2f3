import type { ReactElement } from 'react';
import { trailFilter, type TrailFilter } from '@school-hr/core/contract/auditTrail';
import { inWords } from '@school-hr/core/rules/auditWords';
import { useTrailKinds } from '../../services/auditTrail';
import { useProfile } from '../../store/profile';
import Button from '../common/Button';
import Loaded from '../common/Loaded';
import Sheet from '../common/Sheet';
import ChoiceField from '../form/ChoiceField';
import MomentField from '../form/MomentField';
import { useSavingForm } from '../form/useSavingForm';
import EmployeeField from '../people/EmployeeField';

interface Props {
  filter: TrailFilter;
  onChange(filter: TrailFilter): void;
  onClose(): void;
}

export default function FilterSheet({ filter, onChange, onClose }: Props): ReactElement {
  const { today } = useProfile();
  const form = useSavingForm({
    schema: trailFilter,
    defaults: { ...filter, kind: filter.kind ?? null },
    async save(values) {
      onChange(values);
      onClose();
    },
  });
  return (
    <Sheet
      title="Filter"
      footer={<Button label="Show entries" onPress={form.submit} />}
      onClose={onClose}
    >
      <EmployeeField form={form} name="employeeId" label="About" />
      <MomentField form={form} name="until" label="On or before" max={today} clearable />
      <Loaded query={useTrailKinds({})}>
        {({ kinds }) => (
          <ChoiceField
            form={form}
            name="kind"
            label="Kind of record"
            options={[
              { value: null, label: 'Any' },
              ...kinds.map(kind => ({ value: kind, label: inWords(kind) })),
            ]}
          />
        )}
      </Loaded>
    </Sheet>
  );
}
