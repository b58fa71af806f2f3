import type { ReactElement } from 'react';
import { groupRevisionFields, type GroupRevision } from '@school-hr/core/contract/paySetup';
import { addMonths, firstDayOf, monthOf } from '@school-hr/core/rules/dates';
import { plural } from '@school-hr/core/rules/format';
import { listed } from '@school-hr/core/rules/payroll/wording';
import { showBanner } from '../../platform/banner';
import { giveRise, useRisePreview } from '../../services/paySetup';
import { skipToken } from '../../services/queries';
import { useMoney, useProfile } from '../../store/profile';
import BranchField from '../calendar/BranchField';
import Callout from '../common/Callout';
import ChoiceField from '../form/ChoiceField';
import FormSheet from '../form/FormSheet';
import MomentField from '../form/MomentField';
import NumberField from '../form/NumberField';
import ToggleField from '../form/ToggleField';
import { useSavingForm } from '../form/useSavingForm';
import DepartmentField from '../people/DepartmentField';
import { ARREARS_HINT } from './wording';

const ROUNDINGS = [0, 1, 10, 100].map(value => ({ value, label: value ? String(value) : 'Exact' }));

function Outcome({ preview }: { preview: GroupRevision }): ReactElement {
  const money = useMoney();
  const { revised, monthlyBefore, monthlyAfter, needAnotherAdmin: others } = preview;
  const sentences = [
    revised > 0 && `From ${money(monthlyBefore)} to ${money(monthlyAfter)} a month.`,
    others.length > 0 && `Left for another admin to decide: ${listed(others)}.`,
  ];
  return (
    <Callout
      tone={revised ? 'emerald' : 'amber'}
      icon="trending-up"
      title={plural(revised, 'salary rises', 'salaries rise')}
      text={sentences.filter(Boolean).join(' ')}
    />
  );
}

export default function RiseSheet({ onClose }: { onClose(): void }): ReactElement {
  const from = firstDayOf(addMonths(monthOf(useProfile().today), 1));
  const form = useSavingForm({
    schema: groupRevisionFields,
    defaults: { from, branchId: null, department: null, roundTo: 1, replace: false },
    async save(rise) {
      const { revised } = await giveRise(rise);
      showBanner({ title: `${plural(revised, 'salary', 'salaries')} revised` });
      onClose();
    },
  });
  const values = form.watch();
  const preview = useRisePreview(groupRevisionFields.safeParse(values).data ?? skipToken).data;
  return (
    <FormSheet
      title="Give a rise"
      form={form}
      action="Give the rise"
      summary={preview && <Outcome preview={preview} />}
      onClose={onClose}
    >
      <NumberField form={form} name="percent" label="Rise (%)" />
      <MomentField form={form} name="from" label="From" hint={ARREARS_HINT} />
      {preview?.alreadyRevised || values.replace ? (
        <ToggleField
          form={form}
          name="replace"
          label="Replace revisions of that date"
          hint="Some of these people already have one. They keep it unless this is on."
        />
      ) : null}
      <BranchField form={form} name="branchId" orAll />
      <DepartmentField form={form} name="department" branchId={values.branchId} />
      <ChoiceField
        form={form}
        name="roundTo"
        label="Round to the nearest"
        options={ROUNDINGS}
        layout="equal"
      />
    </FormSheet>
  );
}
