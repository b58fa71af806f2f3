import { useState, type ReactElement } from 'react';
import CheckInButton from '../../components/attendance/CheckInButton';
import CorrectionSheet from '../../components/attendance/CorrectionSheet';
import TodayCard from '../../components/attendance/TodayCard';
import Button from '../../components/common/Button';
import Callout from '../../components/common/Callout';
import Loaded from '../../components/common/Loaded';
import Screen from '../../components/common/Screen';
import { useMyDay } from '../../services/attendance';

export default function HomeScreen(): ReactElement {
  const [isCorrecting, setCorrecting] = useState(false);
  return (
    <Screen title="Home">
      <Loaded query={useMyDay({})}>
        {day => (
          <>
            <TodayCard day={day} />
            {day.correctionPending && (
              <Callout
                icon="hourglass-outline"
                title="Correction requested"
                text="You will be told when it is decided."
              />
            )}
            {day.record?.status === 'outside' && !day.correctionPending && (
              <Callout
                tone="orange"
                text="A check-in from outside the campus needs an approver’s consent."
              >
                <Button
                  label="Request a correction"
                  tone="orange"
                  size="small"
                  onPress={() => setCorrecting(true)}
                />
              </Callout>
            )}
            <CheckInButton day={day} />
            {isCorrecting && (
              <CorrectionSheet date={day.date} onClose={() => setCorrecting(false)} />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
