import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { Week } from '@school-hr/core/rules/calendar';
import { WEEKDAY_NAMES } from '@school-hr/core/rules/format';
import Row from '../common/Row';
import Field from '../form/Field';
import type { FieldProps } from '../form/useSavingForm';
import DayTile from './DayTile';

const STEPS = {
  1: { caption: 'Full', spoken: 'full day', next: 0.5 },
  0.5: { caption: 'Half', spoken: 'half day', next: 0 },
  0: { caption: 'Off', spoken: 'off', next: 1 },
} as const;

export default function WeekField<Values extends FieldValues>({
  form,
  name,
  label,
}: FieldProps<Values>): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name });
  const week: Week = field.value;
  return (
    <Field
      label={label}
      hint="Tap a day to make it full, half or off."
      error={fieldState.error?.message}
    >
      <Row gap="xs" role="group" aria-label={label}>
        {WEEKDAY_NAMES.map((weekday, index) => {
          const share = week[index] ?? 0;
          const { caption, spoken, next } = STEPS[share];
          return (
            <DayTile
              key={weekday}
              aria-label={`${weekday}, ${spoken}`}
              title={weekday.slice(0, 3)}
              caption={caption}
              share={share}
              hitSlop={2}
              onPress={() => field.onChange(week.map((old, day) => (day === index ? next : old)))}
            />
          );
        })}
      </Row>
    </Field>
  );
}
