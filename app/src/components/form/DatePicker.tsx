import { useState, type ReactElement } from 'react';
import { date } from '@school-hr/core/contract/fields';
import type { IsoDate } from '@school-hr/core/rules/dates';
import { formatDate } from '@school-hr/core/rules/format';
import MomentInput from '../../platform/MomentInput';
import Field from './Field';

interface Props {
  label: string;
  value?: IsoDate;
  max?: IsoDate;
  onChange(date: IsoDate): void;
}

/** A date outside any form. One that is half typed or out of range is not passed on. */
export default function DatePicker({ label, value = '', max, onChange }: Props): ReactElement {
  const [unfit, setUnfit] = useState<{ typed: string; error: string }>();
  function type(typed: string): void {
    const tooLate = max && typed > max ? `Choose ${formatDate(max)} or earlier` : undefined;
    const error = date.safeParse(typed).error?.issues[0]?.message ?? tooLate;
    setUnfit(error ? { typed, error } : undefined);
    if (!error) {
      onChange(typed);
    }
  }
  return (
    <Field label={label} error={unfit?.error} boxed>
      <MomentInput
        mode="date"
        label={label}
        value={unfit?.typed ?? value}
        max={max}
        onChange={type}
      />
    </Field>
  );
}
