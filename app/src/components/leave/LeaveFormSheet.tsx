import { useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { leavePlan, type leaveRoutes } from '@school-hr/core/contract/leave';
import type { LeaveBalance } from '@school-hr/core/contract/leaveBalances';
import type { RequestOf } from '@school-hr/core/contract/route';
import type { IsoDate } from '@school-hr/core/rules/dates';
import { IS_PHONE_APP } from '../../platform/device';
import { useLeavePreview } from '../../services/leave';
import { skipToken, type Query } from '../../services/queries';
import Callout from '../common/Callout';
import Columns from '../common/Columns';
import Loaded from '../common/Loaded';
import ChoiceField from '../form/ChoiceField';
import FormSheet from '../form/FormSheet';
import MomentField from '../form/MomentField';
import TextField from '../form/TextField';
import ToggleField from '../form/ToggleField';
import type { SavingForm } from '../form/useSavingForm';
import CostSummary from './CostSummary';
import EffectFacts from './EffectFacts';

export type LeaveValues = RequestOf<typeof leaveRoutes.apply>;

export function blankLeave(date: IsoDate): Partial<LeaveValues> {
  return { start: date, end: date, halfDay: false, half: 'first', reason: '' };
}

// iOS unfolds its calendar in place, which needs the sheet's whole width.
const DATE_WIDTH = IS_PHONE_APP ? 300 : 150;

const HALVES = [
  { value: 'first', label: 'First half' },
  { value: 'second', label: 'Second half' },
];

interface Props {
  title: string;
  action: string;
  form: SavingForm<LeaveValues>;
  /** Null until it is known whose leave this is. */
  balances: Query<LeaveBalance[]> | null;
  onClose(): void;
}

/** The leave form, which shows what the request would do as it is filled in. */
export default function LeaveFormSheet({
  form,
  balances,
  children,
  ...sheet
}: PropsWithChildren<Props>): ReactElement {
  const values = form.watch();
  const { typeId, start, halfDay } = values;
  const preview = useLeavePreview((balances && leavePlan.safeParse(values).data) ?? skipToken);
  // The last answer stays while the next is on its way, so that the sheet does not jump.
  const shown = useRef(preview.data);
  shown.current = preview.data ?? (preview.isFetching ? shown.current : undefined);
  const obstacle = shown.current?.obstacle;
  const effect = obstacle ? undefined : shown.current;
  const balance = balances?.data?.find(candidate => candidate.typeId === typeId);

  const { getValues, setValue } = form;
  useEffect(() => {
    const end = getValues('end') ?? '';
    if (start && end !== start && (halfDay || end < start)) {
      setValue('end', start);
    }
  }, [start, halfDay, getValues, setValue]);

  return (
    <FormSheet
      {...sheet}
      form={form}
      summary={balance && <CostSummary balance={balance} effect={effect} />}
    >
      {children}
      {balances && (
        <Loaded query={balances}>
          {all => (
            <ChoiceField
              form={form}
              name="typeId"
              label="Leave type"
              options={all
                .filter(type => !type.archived)
                .map(type => ({
                  value: type.typeId,
                  label: type.typeName,
                  count: type.paid ? type.remaining : undefined,
                }))}
            />
          )}
        </Loaded>
      )}
      <Columns least={DATE_WIDTH}>
        <MomentField form={form} name="start" label="Start date" />
        {!halfDay && <MomentField form={form} name="end" label="End date" min={start} />}
      </Columns>
      <ToggleField form={form} name="halfDay" label="Half day" />
      {halfDay ? (
        <ChoiceField form={form} name="half" label="Which half" options={HALVES} layout="equal" />
      ) : null}
      {obstacle && obstacle !== form.failure?.message ? (
        <Callout tone="amber" text={obstacle} />
      ) : null}
      <TextField form={form} name="reason" kind="prose" label="Reason" />
      {effect && <EffectFacts effect={effect} />}
      {preview.failure && !effect ? (
        <Callout text="The working days cannot be counted just now. They are counted when the request arrives." />
      ) : null}
    </FormSheet>
  );
}
