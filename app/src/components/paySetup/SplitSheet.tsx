import type { ReactElement } from 'react';
import * as z from 'zod';
import { MOST_SALARY_PARTS, salarySplit, totalPercent } from '@school-hr/core/contract/paySetup';
import type { SalarySplit } from '@school-hr/core/rules/payroll/salary';
import { editPaySettings } from '../../services/paySetup';
import { newId } from '../../utils/newId';
import Meter from '../charts/Meter';
import Columns from '../common/Columns';
import Text from '../common/Text';
import FormSheet from '../form/FormSheet';
import NumberField from '../form/NumberField';
import RowsField from '../form/RowsField';
import TextField from '../form/TextField';
import { useSavingForm } from '../form/useSavingForm';

const schema = z.object({ split: salarySplit });

export default function SplitSheet({
  split,
  onClose,
}: {
  split: SalarySplit;
  onClose(): void;
}): ReactElement {
  const form = useSavingForm({
    schema,
    defaults: { split: [...split] },
    save: settings => editPaySettings(settings).then(onClose),
  });
  const parts = form.watch('split');
  const total = totalPercent(parts);
  const summary = parts.length > 0 && (
    <Meter
      label="Of gross"
      figure={`${total}%`}
      filled={total / 100}
      tone={total === 100 ? 'emerald' : 'amber'}
    />
  );
  const rest = Math.max(0, Number((100 - total).toFixed(4)));
  return (
    <FormSheet title="Salary split" form={form} summary={summary} onClose={onClose}>
      <Text tone="quiet">
        Payslips show gross as these parts, such as basic and house rent, and a rule can take a
        percentage of one. Finalized runs keep the split that they had.
      </Text>
      <RowsField
        form={form}
        name="split"
        thing="part"
        most={MOST_SALARY_PARTS}
        blank={() => ({ id: newId(), name: '', percent: rest })}
      >
        {index => (
          <Columns least={100}>
            <TextField form={form} name={`split.${index}.name`} label="Part" />
            <NumberField form={form} name={`split.${index}.percent`} label="% of gross" />
          </Columns>
        )}
      </RowsField>
    </FormSheet>
  );
}
