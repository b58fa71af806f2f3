import type { ReactElement } from 'react';
import { addDays, type IsoDate } from '@school-hr/core/rules/dates';
import { formatRange } from '@school-hr/core/rules/format';
import { leaveYearOf } from '@school-hr/core/rules/leave/years';
import { date as dateField } from '@school-hr/core/contract/fields';
import { useLeaveYear } from '../../services/leave';
import { useProfile } from '../../store/profile';
import IconButton from '../common/IconButton';
import Row from '../common/Row';
import Text from '../common/Text';

interface Props {
  /** Any date of the leave year; by default today. */
  date?: IsoDate;
  /** Called with the first date of the year before or after. */
  onChange(date: IsoDate): void;
}

export default function YearStepper({ date, onChange }: Props): ReactElement | null {
  const { today } = useProfile();
  const starts = useLeaveYear({}).data?.starts;
  if (!starts) {
    return null;
  }
  const { start, end } = leaveYearOf(starts, dateField.catch(today).parse(date));
  const moveTo = (within: IsoDate): void => onChange(leaveYearOf(starts, within).start);
  return (
    <Row>
      <IconButton
        icon="chevron-back"
        label="Previous leave year"
        onPress={() => moveTo(addDays(start, -1))}
      />
      <Text kind="cardTitle" align="center" aria-live="polite" grow>
        {formatRange(start, end)}
      </Text>
      <IconButton
        icon="chevron-forward"
        label="Next leave year"
        onPress={() => moveTo(addDays(end, 1))}
      />
    </Row>
  );
}
