import { useState, type ReactElement } from 'react';
import { bankFields } from '@school-hr/core/contract/paySetup';
import { formatDate } from '@school-hr/core/rules/format';
import { removeBankDetails, saveBankDetails } from '../../services/paySetup';
import Card from '../common/Card';
import DeleteButton from '../common/DeleteButton';
import Fact from '../common/Fact';
import Text from '../common/Text';
import FormSheet from '../form/FormSheet';
import TextField from '../form/TextField';
import { useSavingForm } from '../form/useSavingForm';
import PaySection, { type OfPay, type PaySheetProps } from './PaySection';

function BankSheet({ pay: { id, name, bank }, onClose }: PaySheetProps): ReactElement {
  const { accountHolder = name, bankCode = '', bankName = '' } = bank ?? {};
  const form = useSavingForm({
    schema: bankFields,
    defaults: { accountHolder, accountNumber: '', bankCode, bankName },
    save: details => saveBankDetails({ id, ...details }).then(onClose),
  });
  return (
    <FormSheet title="Bank details" form={form} onClose={onClose}>
      <TextField form={form} name="accountHolder" label="Account holder" kind="name" />
      <TextField
        form={form}
        name="accountNumber"
        label="Account number or IBAN"
        kind="code"
        autoComplete="off"
        hint={
          bank
            ? `Enter it in full. The present one ends in ${bank.accountEnding}.`
            : 'Once saved, only its last four characters are shown.'
        }
      />
      <TextField
        form={form}
        name="bankCode"
        label="Bank code"
        kind="code"
        hint="IFSC, sort code, routing number or BIC, if the bank needs one."
      />
      <TextField form={form} name="bankName" label="Bank name" kind="name" />
      {bank && (
        <DeleteButton
          thing="these bank details"
          consequence={`Bank transfer files will leave ${name} out.`}
          onDelete={() => removeBankDetails({ id }).then(onClose)}
        />
      )}
    </FormSheet>
  );
}

export default function BankSection({ pay }: OfPay): ReactElement {
  const [isEditing, setEditing] = useState(false);
  const { bank } = pay;
  const action = bank ? 'Change account' : 'Add account';
  return (
    <PaySection pay={pay} title="Bank details" action={action} onAction={() => setEditing(true)}>
      {bank ? (
        <Card>
          <Fact label="Account" value={`•••• ${bank.accountEnding}`} />
          <Fact label="Holder" value={bank.accountHolder} />
          <Fact label="Bank" value={bank.bankName} />
          <Fact label="Bank code" value={bank.bankCode} />
          <Fact label="Last changed" value={formatDate(bank.changedOn)} />
        </Card>
      ) : (
        <Text tone="quiet">None, so this pay is left out of bank transfer files.</Text>
      )}
      {isEditing && <BankSheet pay={pay} onClose={() => setEditing(false)} />}
    </PaySection>
  );
}
