import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { Branch } from '@school-hr/core/contract/branches';
import { date } from '@school-hr/core/contract/fields';
import {
  HOLIDAY_KINDS,
  holidayFields,
  rangeProblem,
  type Holiday,
  type HolidayFields,
  type HolidayKind,
} from '@school-hr/core/contract/holidays';
import { kindAfterMove, usualKind } from '@school-hr/core/rules/calendar';
import { BEGINNING } from '@school-hr/core/rules/dates';
import { useBranches } from '../../services/branches';
import { addHoliday, editHoliday, removeHoliday } from '../../services/holidays';
import { newId } from '../../utils/newId';
import Columns from '../common/Columns';
import DeleteButton from '../common/DeleteButton';
import Pills from '../common/Pills';
import Field from '../form/Field';
import FormSheet from '../form/FormSheet';
import MomentField from '../form/MomentField';
import TextField from '../form/TextField';
import { useSavingForm } from '../form/useSavingForm';
import BranchField from './BranchField';
import { HOLIDAY_LOOKS } from './holidayKinds';

interface Props {
  holiday?: Holiday;
  /** Suggested for a new entry. */
  branchId?: string;
  onClose(saved?: Holiday): void;
}

const KIND_OPTIONS = HOLIDAY_KINDS.map(value => ({ value, label: HOLIDAY_LOOKS[value].label }));

const holidayForm = holidayFields
  .extend({ end: date.nullish() })
  .transform(fields => ({ ...fields, end: fields.end ?? fields.start }))
  .superRefine((fields, context) => {
    const message = rangeProblem(fields);
    if (message) {
      context.addIssue({ code: 'custom', path: ['end'], message });
    }
  });

/** The kind follows the dates until the admin picks one. */
function kindFor(
  { kind, start, end, branchId = null }: HolidayFields,
  branches: readonly Branch[],
  edited?: Holiday,
): HolidayKind {
  const termsByBranch = new Map(
    branches.map(branch => [branch.id, [{ ...branch, startsOn: BEGINNING }]]),
  );
  const calendar = { termsByBranch, entries: [] };
  const span = { start, end, branchId };
  return kind ?? (edited ? kindAfterMove(calendar, edited, span) : usualKind(calendar, span));
}

export default function HolidaySheet({ holiday, branchId, onClose }: Props): ReactElement {
  const [id] = useState(holiday?.id ?? newId());
  const { data: branches = [] } = useBranches();
  const form = useSavingForm({
    schema: holidayForm,
    defaults: holiday
      ? { ...holiday, kind: undefined, end: holiday.end === holiday.start ? null : holiday.end }
      : { name: '', start: '', end: null, branchId: branchId ?? null },
    save: fields =>
      (holiday ? editHoliday : addHoliday)({
        ...fields,
        id,
        kind: kindFor(fields, branches, holiday),
      }).then(onClose),
  });
  const values = useWatch({ control: form.control });
  const dated = holidayForm.safeParse({ ...values, name: 'Any' }).data;
  const kind = dated ? kindFor(dated, branches, holiday) : (values.kind ?? 'holiday');

  return (
    <FormSheet
      title={holiday ? 'Edit entry' : 'Add to the calendar'}
      form={form}
      onClose={() => onClose()}
    >
      <TextField form={form} name="name" kind="name" label="Name" />
      <Columns>
        <MomentField form={form} name="start" label="First day" />
        <MomentField
          form={form}
          name="end"
          label="Last day"
          hint="Not needed for one day."
          min={values.start || undefined}
        />
      </Columns>
      <Field label="Kind" hint={HOLIDAY_LOOKS[kind].meaning}>
        <Pills
          label="Kind"
          layout="equal"
          options={KIND_OPTIONS}
          value={kind}
          onChange={chosen => form.setValue('kind', chosen, { shouldDirty: true })}
        />
      </Field>
      <BranchField form={form} name="branchId" orAll />
      {holiday && (
        <DeleteButton
          thing={holiday.name}
          consequence="Its dates become ordinary days again, for attendance, leave and pay."
          onDelete={() => removeHoliday({ id }).then(() => onClose())}
        />
      )}
    </FormSheet>
  );
}
