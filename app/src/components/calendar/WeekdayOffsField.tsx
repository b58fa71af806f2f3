import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { WEEKDAY_NAMES } from '@school-hr/core/rules/format';
import { describeOffs, ORDINALS } from '@school-hr/core/rules/weekWords';
import Pills from '../common/Pills';
import Row from '../common/Row';
import Field from '../form/Field';
import type { BranchForm } from './branchForm';
import DayTile from './DayTile';

/** Days off that come round each month, such as the 2nd Saturday. */
export default function WeekdayOffsField({
  form: { control },
}: {
  form: BranchForm;
}): ReactElement | null {
  const { value: offs = [], onChange } = useController({ control, name: 'weekdayOffs' }).field;
  const week = useWatch({ control, name: 'week' });
  const [picked, setPicked] = useState(offs[0]?.weekday);
  const options = WEEKDAY_NAMES.map((name, index) => ({
    name,
    value: index + 1,
    label: name.slice(0, 3),
  })).filter(({ value }) => week?.[value - 1] || offs.some(off => off.weekday === value));
  const shown = options.find(option => option.value === picked) ?? options.at(-1);
  if (!shown) {
    return null;
  }
  return (
    <Field
      label="Monthly days off"
      hint={
        describeOffs(offs) || 'Such as the 2nd Saturday: choose a weekday, then tap which ones.'
      }
    >
      <Pills
        label="Weekday"
        layout="equal"
        options={options}
        value={shown.value}
        onChange={setPicked}
      />
      <Row gap="xs">
        {ORDINALS.map((ordinal, index) => {
          const day = { nth: index + 1, weekday: shown.value };
          const others = offs.filter(off => off.nth !== day.nth || off.weekday !== day.weekday);
          const isOff = others.length < offs.length;
          return (
            <DayTile
              key={ordinal}
              role="checkbox"
              aria-checked={isOff}
              aria-label={`${ordinal} ${shown.name} off`}
              title={`${ordinal} ${shown.label}`}
              caption={isOff ? 'Off' : 'Work'}
              share={isOff ? 0 : (week?.[shown.value - 1] ?? 0)}
              onPress={() => onChange(isOff ? others : [...others, day])}
            />
          );
        })}
      </Row>
    </Field>
  );
}
