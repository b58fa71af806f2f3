import type { ReactElement } from 'react';
import { paySettings, type PaySettings } from '@school-hr/core/contract/paySetup';
import { MONTH_NAMES } from '@school-hr/core/rules/format';
import { editPaySettings } from '../../services/paySetup';
import ChoiceField from '../form/ChoiceField';
import FormSheet from '../form/FormSheet';
import ToggleField from '../form/ToggleField';
import { useSavingForm } from '../form/useSavingForm';

const schema = paySettings.omit({ split: true });
const MONTHS = MONTH_NAMES.map((name, index) => ({ value: index + 1, label: name.slice(0, 3) }));

export default function PolicySheet({
  settings,
  onClose,
}: {
  settings: PaySettings;
  onClose(): void;
}): ReactElement {
  const form = useSavingForm({
    schema,
    defaults: settings,
    save: policy => editPaySettings(policy).then(onClose),
  });
  return (
    <FormSheet title="Financial year and absence" form={form} onClose={onClose}>
      <ChoiceField
        form={form}
        name="financialYearStart"
        label="The financial year starts in"
        hint="Year to date and yearly amounts count from this month."
        options={MONTHS}
      />
      <ToggleField
        form={form}
        name="deductAbsence"
        label="Deduct pay for absence"
        hint="Unpaid leave is deducted either way. Finalized runs stay as they are."
      />
    </FormSheet>
  );
}
