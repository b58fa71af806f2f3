import type { ReactElement } from 'react';
import * as z from 'zod';
import { givenValue, type ImportField, type ImportReport } from '@school-hr/core/contract/imports';
import type { Answers } from '../../services/imports';
import ChoiceField from '../form/ChoiceField';
import FormSheet from '../form/FormSheet';
import MomentField from '../form/MomentField';
import TextField from '../form/TextField';
import { useSavingForm } from '../form/useSavingForm';

const sourceForm = z.discriminatedUnion('from', [
  z.object({ from: z.literal('column'), column: z.number('Choose a column') }),
  z.object({ from: z.literal('value'), value: givenValue }),
  z.object({ from: z.literal('nowhere') }),
]);

const SOURCES = [
  { value: 'column', label: 'A column' },
  { value: 'value', label: 'One value' },
  { value: 'nowhere', label: 'Leave out' },
];
const KEYBOARDS = { text: 'line', code: 'code', amount: 'amount', days: 'amount' } as const;

interface Props {
  field: ImportField;
  columns: ImportReport['columns'];
  answers: Answers;
  onAnswer(answers: Answers): void;
  onClose(): void;
}

export default function FieldSourceSheet({
  field,
  columns,
  answers,
  onAnswer,
  onClose,
}: Props): ReactElement {
  const { name, label, type, choices } = field;
  const { [name]: value, ...otherValues } = answers.values ?? {};
  const form = useSavingForm({
    schema: sourceForm,
    defaults: value
      ? { from: 'value', value }
      : { from: 'column', column: field.column ?? undefined },
    async save(source) {
      onAnswer({
        columns: { ...answers.columns, [name]: source.from === 'column' ? source.column : null },
        values: source.from === 'value' ? { ...otherValues, [name]: source.value } : otherValues,
      });
      onClose();
    },
  });
  const example = columns[form.watch('column')]?.example;

  function drawValue(): ReactElement {
    const input = { form, name: 'value', label: 'For every row' } as const;
    if (type === 'choice') {
      return (
        <ChoiceField
          {...input}
          options={choices.map(choice => ({ value: choice, label: choice }))}
        />
      );
    }
    return type === 'date' ? (
      <MomentField {...input} />
    ) : (
      <TextField {...input} kind={KEYBOARDS[type]} />
    );
  }

  return (
    <FormSheet title={label} form={form} action="Apply" onClose={onClose}>
      <ChoiceField form={form} name="from" label="Take it from" layout="equal" options={SOURCES} />
      {form.watch('from') === 'column' && (
        <ChoiceField
          form={form}
          name="column"
          label="Column"
          options={columns.map(({ heading }, index) => ({ value: index, label: heading }))}
          hint={example && `For example: ${example}`}
        />
      )}
      {form.watch('from') === 'value' && drawValue()}
    </FormSheet>
  );
}
