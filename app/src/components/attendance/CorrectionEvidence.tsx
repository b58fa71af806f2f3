import type { ReactElement } from 'react';
import type { CorrectionDetail, Overruling } from '@school-hr/core/contract/corrections';
import { formatDay, formatDistance } from '@school-hr/core/rules/format';
import { useCorrection } from '../../services/attendance';
import Card from '../common/Card';
import Fact from '../common/Fact';
import Loaded from '../common/Loaded';
import Pills from '../common/Pills';
import Text from '../common/Text';
import Field from '../form/Field';
import { STANDING_LOOKS } from './standings';

interface Props {
  id: string;
  /** The approver's choice, to be sent as the approval's `status`. */
  overruling?: Overruling;
  onOverrule?(overruling: Overruling | undefined): void;
}

const CHOICES = (['present', 'late'] as const).map(value => ({ value, ...STANDING_LOOKS[value] }));

const sighting = (time?: string | null, metres?: number | null): string | undefined =>
  time ? `${time}, ${formatDistance(metres ?? 0)} from the centre` : undefined;

function Outcome({
  correction: { statusIfApproved: judged, mayDecide },
  overruling,
  onOverrule,
}: Omit<Props, 'id'> & { correction: CorrectionDetail }): ReactElement {
  const { label, tone } = STANDING_LOOKS[judged];
  if (!onOverrule || !mayDecide || (judged !== 'present' && judged !== 'late')) {
    return <Fact label="If approved" value={label} tone={tone} />;
  }
  return (
    <Field
      label="If approved, the day is"
      hint={`Judged on its times: ${label}. You can overrule that.`}
    >
      <Pills
        label="If approved, the day is"
        layout="equal"
        options={CHOICES}
        value={overruling ?? judged}
        onChange={chosen => onOverrule(chosen === judged ? undefined : chosen)}
      />
    </Field>
  );
}

/** What was asked, beside what the server recorded. */
export default function CorrectionEvidence({ id, ...choice }: Props): ReactElement {
  return (
    <Loaded query={useCorrection({ id })}>
      {correction => {
        const { day, reading } = correction;
        const look = day.state && STANDING_LOOKS[day.state];
        return (
          <>
            <Card title="The request">
              <Text selectable>{correction.reason}</Text>
              <Fact label="Day" value={formatDay(day.date)} />
              <Fact label="Says arrived" value={correction.checkInTime} />
              <Fact label="Says left" value={correction.checkOutTime} />
            </Card>
            <Card title="On record">
              <Fact label="Status" value={look?.label} tone={look?.tone} />
              <Fact
                label="Check-in"
                value={sighting(day.record?.checkInTime, day.record?.distanceM) ?? 'None'}
              />
              <Fact
                label="Seen on campus"
                value={sighting(reading?.time, reading?.distanceM)}
                tone="emerald"
              />
              <Fact label="Check-out" value={day.record?.checkOutTime} />
              <Fact
                label="Work starts"
                value={`${day.workStart}, ${day.campus.graceMin} min grace`}
              />
              <Fact label="Campus radius" value={formatDistance(day.campus.radiusM)} />
            </Card>
            {correction.state === 'pending' && <Outcome correction={correction} {...choice} />}
          </>
        );
      }}
    </Loaded>
  );
}
