import type { ReactElement } from 'react';
import { addMonths, type IsoMonth } from '@school-hr/core/rules/dates';
import { formatMonth } from '@school-hr/core/rules/format';
import IconButton from './IconButton';
import Row from './Row';
import Text from './Text';

interface Props {
  month: IsoMonth;
  max?: IsoMonth;
  onChange(month: IsoMonth): void;
}

export default function MonthStepper({ month, max, onChange }: Props): ReactElement {
  return (
    <Row>
      <IconButton
        icon="chevron-back"
        label="Previous month"
        onPress={() => onChange(addMonths(month, -1))}
      />
      <Text kind="cardTitle" align="center" aria-live="polite" grow>
        {formatMonth(month)}
      </Text>
      <IconButton
        icon="chevron-forward"
        label="Next month"
        disabled={max !== undefined && month >= max}
        onPress={() => onChange(addMonths(month, 1))}
      />
    </Row>
  );
}
