import type { ReactElement } from 'react';
import { registerRoutes, type Marking } from '@school-hr/core/contract/register';
import type { IsoDate } from '@school-hr/core/rules/dates';
import { formatDay, plural } from '@school-hr/core/rules/format';
import { showBanner } from '../../platform/banner';
import { markDays } from '../../services/register';
import { useProfile } from '../../store/profile';
import { someNames } from '../../utils/someNames';
import Columns from '../common/Columns';
import Text from '../common/Text';
import ChoiceField from '../form/ChoiceField';
import FormSheet from '../form/FormSheet';
import MomentField from '../form/MomentField';
import TextField from '../form/TextField';
import { useSavingForm } from '../form/useSavingForm';
import { STANDING_LOOKS } from './standings';
import TimeFields from './TimeFields';

interface Props {
  people: readonly { id: string; name: string }[];
  /** Without it, the form asks for a range of dates. */
  date?: IsoDate;
  onSaved?(): void;
  onClose(): void;
}

const CHOICES = [
  ...(['present', 'late', 'absent', 'excused'] as const).map(value => ({
    value,
    ...STANDING_LOOKS[value],
  })),
  { value: 'original', label: 'Undo corrections', icon: 'arrow-undo-outline' } as const,
];

const EFFECTS: Record<Marking['as'], string> = {
  present: 'At work, here or elsewhere: a school trip, exam duty.',
  late: 'At work, but after the start. Lateness costs nothing.',
  absent: 'Counts as an absence in payroll.',
  excused: 'Not at work, with no loss of pay or leave.',
  original: 'Goes back to what the check-in and the nightly close recorded.',
};

export default function MarkSheet({ people, date, onSaved, onClose }: Props): ReactElement {
  const { today } = useProfile();
  const form = useSavingForm({
    schema: registerRoutes.mark.input,
    defaults: {
      employeeIds: people.map(({ id }) => id),
      start: date ?? today,
      end: date ?? today,
      as: 'present',
      checkInTime: null,
      checkOutTime: null,
      reason: '',
    },
    async save(marking) {
      const { changed } = await markDays(marking);
      showBanner({
        title: changed ? `${plural(changed, 'day')} corrected` : 'Nothing needed changing',
      });
      onSaved?.();
      onClose();
    },
  });
  const chosen = form.watch('as');
  const who = someNames(people.map(({ name }) => name));
  return (
    <FormSheet title="Correct attendance" form={form} onClose={onClose}>
      <Text tone="quiet">{date ? `${who} · ${formatDay(date)}` : who}</Text>
      {!date && (
        <Columns>
          <MomentField form={form} name="start" label="From" max={today} />
          <MomentField
            form={form}
            name="end"
            label="To"
            max={today}
            hint="Skips leave and days off"
          />
        </Columns>
      )}
      <ChoiceField form={form} name="as" label="Mark as" options={CHOICES} hint={EFFECTS[chosen]} />
      {(chosen === 'present' || chosen === 'late') && <TimeFields form={form} />}
      <TextField
        form={form}
        name="reason"
        kind="prose"
        label="Reason"
        hint="Shown in the day’s history."
      />
    </FormSheet>
  );
}
