import { useState, type ReactElement } from 'react';
import { payRuleFields, type DatedRule } from '@school-hr/core/contract/payRules';
import { later, monthOf } from '@school-hr/core/rules/dates';
import { addPayRule, editPayRule, removePayRule } from '../../services/paySetup';
import { useProfile } from '../../store/profile';
import { newId } from '../../utils/newId';
import BranchField from '../calendar/BranchField';
import DeleteButton from '../common/DeleteButton';
import Toggle from '../common/Toggle';
import ChoiceField from '../form/ChoiceField';
import FormSheet from '../form/FormSheet';
import MonthField from '../form/MonthField';
import TextField from '../form/TextField';
import { useSavingForm } from '../form/useSavingForm';
import EmployeeField from '../people/EmployeeField';
import ExampleFields from './ExampleFields';
import FormulaFields, { BLANK_FORMULA } from './FormulaFields';
import RuleExample from './RuleExample';
import { ARREARS_HINT, RULE_LOOKS } from './wording';

const KINDS = Object.entries(RULE_LOOKS).map(([value, { label }]) => ({ value, label }));
const personalRuleFields = payRuleFields.refine(rule => rule.employeeId, {
  path: ['employeeId'],
  message: 'Choose an employee',
});

interface Props {
  rule?: DatedRule;
  personal: boolean;
  employeeId?: string;
  onClose(): void;
}

export default function RuleSheet({ rule, personal, employeeId, onClose }: Props): ReactElement {
  const [id] = useState(rule?.id ?? newId);
  const [example, setExample] = useState({ salary: '30000', unpaidDays: 0 });
  const thisMonth = monthOf(useProfile().today);
  const form = useSavingForm({
    schema: personal ? personalRuleFields : payRuleFields,
    defaults: {
      name: '',
      kind: 'deduction',
      branchId: null,
      employeeId,
      lastMonth: null,
      ...rule,
      firstMonth: later(thisMonth, rule?.versions.at(-1)?.firstMonth ?? thisMonth),
      formula: { ...BLANK_FORMULA, ...rule?.formula },
    },
    save: fields =>
      (rule
        ? editPayRule({ ...fields, id, from: fields.firstMonth })
        : addPayRule({ ...fields, id })
      ).then(onClose),
  });
  const values = form.watch();
  const { formula } = values;
  const followsPay = formula.type === 'fixed' ? formula.prorated : formula.type !== 'yearly';
  const setEnds = (ends: boolean): void =>
    form.setValue('lastMonth', ends ? values.firstMonth : null, { shouldDirty: true });

  return (
    <FormSheet
      title={rule ? 'Edit pay rule' : 'New pay rule'}
      form={form}
      summary={<RuleExample rule={values} example={example} />}
      onClose={onClose}
    >
      <TextField form={form} name="name" label="Name on the payslip" />
      {!rule && <ChoiceField form={form} name="kind" label="Kind" options={KINDS} layout="equal" />}
      {!rule && !personal && <BranchField form={form} name="branchId" orAll />}
      {!rule && personal && !employeeId && (
        <EmployeeField form={form} name="employeeId" label="Employee" />
      )}
      <FormulaFields form={form} />
      {followsPay && <ExampleFields example={example} onChange={setExample} />}
      <MonthField
        form={form}
        name="firstMonth"
        label={rule ? 'New figures apply from' : 'First month'}
        hint={ARREARS_HINT}
      />
      <Toggle label="Has a last month" value={Boolean(values.lastMonth)} onChange={setEnds} />
      {values.lastMonth ? <MonthField form={form} name="lastMonth" label="Last month" /> : null}
      {rule && (
        <DeleteButton thing="this rule" onDelete={() => removePayRule({ id }).then(onClose)} />
      )}
    </FormSheet>
  );
}
