import type { ReactElement } from 'react';
import {
  manualLinesForm,
  MOST_MANUAL_LINES,
  type ManualLine,
  type RunPayslip,
} from '@school-hr/core/contract/payrollRuns';
import { parseMoney, toDecimal, type Currency } from '@school-hr/core/rules/money';
import { manualLine, netOf } from '@school-hr/core/rules/payroll/lines';
import { editPayslip } from '../../services/payroll';
import { useCurrency, useMoney } from '../../store/profile';
import { SPACE, themed } from '../../theme';
import Columns from '../common/Columns';
import Fact from '../common/Fact';
import Stack from '../common/Stack';
import Text from '../common/Text';
import AmountField from '../form/AmountField';
import ChoiceField from '../form/ChoiceField';
import FormSheet from '../form/FormSheet';
import NumberField from '../form/NumberField';
import RowsField from '../form/RowsField';
import TextField from '../form/TextField';
import { useSavingForm } from '../form/useSavingForm';

const KINDS = [
  { value: 'allowance', label: 'Allowance', icon: 'add' },
  { value: 'deduction', label: 'Deduction', icon: 'remove' },
] as const;

const blank = (): ManualLine => ({ kind: 'allowance', label: '', amount: '', quantity: null });

/** What the lines add to the net, leaving out any that is still being typed. */
function effectOf(typed: readonly ManualLine[], currency: Currency): string {
  const lines = typed.flatMap(entry => {
    const { data } = manualLinesForm.shape.manualLines.element.safeParse({
      ...entry,
      label: 'Line',
    });
    const rate = data && parseMoney(data.amount, currency);
    return rate
      ? manualLine({ ...data, rate, quantity: data.quantity ?? undefined }, currency)
      : [];
  });
  return toDecimal(netOf(lines), currency);
}

interface Props {
  payslip: RunPayslip;
  onSaved(payslip: RunPayslip): void;
  onClose(): void;
}

export default function ManualLinesSheet({ payslip, onSaved, onClose }: Props): ReactElement {
  const styles = useStyles();
  const money = useMoney();
  const currency = useCurrency();
  const existing = payslip.manualLines.map(line => ({ ...blank(), ...line }));
  const form = useSavingForm({
    schema: manualLinesForm,
    defaults: { manualLines: existing.length > 0 ? existing : [blank()] },
    async save(values) {
      onSaved(await editPayslip({ id: payslip.id, ...values }));
      onClose();
    },
  });
  const typed = form.watch('manualLines');
  const summary = <Fact label="These lines come to" value={money(effectOf(typed, currency))} />;
  return (
    <FormSheet title="Edit lines" form={form} summary={summary} onClose={onClose}>
      <Text tone="quiet">{`Allowances and deductions for ${payslip.name}, in this month only.`}</Text>
      <RowsField form={form} name="manualLines" thing="line" most={MOST_MANUAL_LINES} blank={blank}>
        {index => (
          <Stack gap="sm" style={styles.line}>
            <TextField
              form={form}
              name={`manualLines.${index}.label`}
              label="What for"
              placeholder="Extra lectures"
            />
            <ChoiceField
              form={form}
              name={`manualLines.${index}.kind`}
              label="Kind"
              layout="equal"
              options={KINDS}
            />
            <Columns least={110}>
              <AmountField
                form={form}
                name={`manualLines.${index}.amount`}
                label={typed[index]?.quantity ? 'Rate' : 'Amount'}
              />
              <NumberField
                form={form}
                name={`manualLines.${index}.quantity`}
                label="Quantity"
                placeholder="1"
              />
            </Columns>
          </Stack>
        )}
      </RowsField>
    </FormSheet>
  );
}

const useStyles = themed(palette => ({
  line: { paddingBottom: SPACE.lg, borderBottomWidth: 1, borderColor: palette.border },
}));
