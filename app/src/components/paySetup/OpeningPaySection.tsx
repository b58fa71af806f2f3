import { useState, type ReactElement } from 'react';
import { openingPayFields } from '@school-hr/core/contract/paySetup';
import { addMonths, monthOf } from '@school-hr/core/rules/dates';
import { formatMonth } from '@school-hr/core/rules/format';
import { TOTALS } from '@school-hr/core/rules/payslipSections';
import { removeOpeningPay, saveOpeningPay } from '../../services/paySetup';
import { useMoney, useProfile } from '../../store/profile';
import Card from '../common/Card';
import DeleteButton from '../common/DeleteButton';
import Fact from '../common/Fact';
import Text from '../common/Text';
import AmountField from '../form/AmountField';
import FormSheet from '../form/FormSheet';
import MonthField from '../form/MonthField';
import { useSavingForm } from '../form/useSavingForm';
import TotalFacts from '../payslips/TotalFacts';
import PaySection, { type OfPay, type PaySheetProps } from './PaySection';

const PURPOSE =
  'What an earlier system paid in this financial year. It counts towards year to date.';

function OpeningPaySheet({ pay: { id, opening }, onClose }: PaySheetProps): ReactElement {
  const { today } = useProfile();
  const form = useSavingForm({
    schema: openingPayFields,
    defaults: opening ?? {
      throughMonth: addMonths(monthOf(today), -1),
      gross: '',
      allowances: '0',
      lopDeduction: '0',
      otherDeductions: '0',
      employerContributions: '0',
    },
    save: totals => saveOpeningPay({ id, ...totals }).then(onClose),
  });
  return (
    <FormSheet title="Opening pay" form={form} onClose={onClose}>
      <Text tone="quiet">{PURPOSE}</Text>
      <MonthField form={form} name="throughMonth" label="Up to and including" />
      {TOTALS.map(
        ({ field, label }) =>
          field !== 'net' && <AmountField key={field} form={form} name={field} label={label} />,
      )}
      {opening && (
        <DeleteButton
          thing="this opening pay"
          onDelete={() => removeOpeningPay({ id }).then(onClose)}
        />
      )}
    </FormSheet>
  );
}

export default function OpeningPaySection({ pay }: OfPay): ReactElement {
  const money = useMoney();
  const [isEditing, setEditing] = useState(false);
  const { opening } = pay;
  const action = opening ? 'Change figures' : 'Enter figures';
  return (
    <PaySection pay={pay} title="Opening pay" action={action} onAction={() => setEditing(true)}>
      {opening ? (
        <Card>
          <Fact label="Up to" value={formatMonth(opening.throughMonth)} />
          <TotalFacts totals={opening} />
          <Fact label="Net pay" value={money(opening.net)} tone="emerald" />
        </Card>
      ) : (
        <Text tone="quiet">{PURPOSE}</Text>
      )}
      {isEditing && <OpeningPaySheet pay={pay} onClose={() => setEditing(false)} />}
    </PaySection>
  );
}
