import type { ReactElement } from 'react';
import { MOST_SLABS, type PayRuleDraft } from '@school-hr/core/contract/payRules';
import { usePaySettings } from '../../services/paySetup';
import Columns from '../common/Columns';
import AmountField from '../form/AmountField';
import ChoiceField from '../form/ChoiceField';
import NumberField from '../form/NumberField';
import RowsField from '../form/RowsField';
import ToggleField from '../form/ToggleField';
import type { SavingForm } from '../form/useSavingForm';

interface Props {
  form: SavingForm<PayRuleDraft>;
}

const BLANK_SLAB = { from: '', amount: '' };

/** The fields of every type at once, so that trying another type loses nothing. */
export const BLANK_FORMULA = {
  type: 'fixed' as const,
  amount: '',
  prorated: false,
  partId: null,
  cap: null,
  ceiling: null,
  rounding: 'exact' as const,
  slabs: [BLANK_SLAB],
};

const TYPES = [
  { value: 'fixed', label: 'Fixed' },
  { value: 'percent', label: 'Percent' },
  { value: 'slab', label: 'Slabs' },
  { value: 'yearly', label: 'Yearly' },
];

const ROUNDINGS = [
  { value: 'exact', label: 'None' },
  { value: 'nearest', label: 'Nearest' },
  { value: 'up', label: 'Up' },
  { value: 'down', label: 'Down' },
];

function FixedFields({ form }: Props): ReactElement {
  return (
    <>
      <AmountField form={form} name="formula.amount" label="Amount a month" />
      <ToggleField
        form={form}
        name="formula.prorated"
        label="Follows paid days"
        hint="Shrinks with unpaid days and in a part month."
      />
    </>
  );
}

function PercentFields({ form }: Props): ReactElement {
  const parts = usePaySettings({}).data?.split ?? [];
  const bases = [
    { value: null, label: 'All pay' },
    ...parts.map(part => ({ value: part.id, label: part.name })),
  ];
  return (
    <>
      <NumberField form={form} name="formula.percent" label="Percentage" />
      <ChoiceField form={form} name="formula.partId" label="Of earned" options={bases} />
      <Columns>
        <AmountField
          form={form}
          name="formula.cap"
          label="Cap"
          hint="The most in a month."
          optional
        />
        <AmountField
          form={form}
          name="formula.ceiling"
          label="Salary ceiling"
          hint="Skips higher salaries."
          optional
        />
      </Columns>
      <ChoiceField
        form={form}
        name="formula.rounding"
        label="Rounding to a whole amount"
        options={ROUNDINGS}
        layout="equal"
      />
    </>
  );
}

function SlabFields({ form }: Props): ReactElement {
  return (
    <RowsField
      form={form}
      name="formula.slabs"
      thing="slab"
      most={MOST_SLABS}
      blank={() => BLANK_SLAB}
    >
      {index => (
        <Columns least={100}>
          <AmountField form={form} name={`formula.slabs.${index}.from`} label="Pay from" />
          <AmountField form={form} name={`formula.slabs.${index}.amount`} label="Amount" />
        </Columns>
      )}
    </RowsField>
  );
}

function YearlyFields({ form }: Props): ReactElement {
  return (
    <AmountField
      form={form}
      name="formula.amount"
      label="Amount a year"
      hint="What is left of it is spread over the financial year’s remaining months."
    />
  );
}

const FIELDS = {
  fixed: FixedFields,
  percent: PercentFields,
  slab: SlabFields,
  yearly: YearlyFields,
};

export default function FormulaFields({ form }: Props): ReactElement {
  const Fields = FIELDS[form.watch('formula.type')];
  return (
    <>
      <ChoiceField
        form={form}
        name="formula.type"
        label="Worked out as"
        options={TYPES}
        layout="equal"
      />
      <Fields form={form} />
    </>
  );
}
