import { useState, type ReactElement } from 'react';
import type { DatedPosting } from '@school-hr/core/contract/schedules';
import { POSTING_ASPECTS, SERVICE_ASPECT, type Aspect } from '../../components/calendar/aspects';
import DatedSettings from '../../components/calendar/DatedSettings';
import PostingSheet from '../../components/calendar/PostingSheet';
import WorkingMonthCard from '../../components/calendar/WorkingMonthCard';
import Callout from '../../components/common/Callout';
import Loaded from '../../components/common/Loaded';
import Screen from '../../components/common/Screen';
import Identity from '../../components/shared/Identity';
import { useShownMonth } from '../../navigation/useShownMonth';
import { useBranches } from '../../services/branches';
import { editPerson, usePerson } from '../../services/people';
import { useEmployeeMonth, usePostings } from '../../services/schedules';

export default function ScheduleScreen({
  employeeId: id,
  month,
}: {
  employeeId: string;
  month?: string;
}): ReactElement {
  const person = usePerson({ id }).data;
  const { data: branches = [] } = useBranches();
  const shownMonth = useShownMonth(month);
  const days = useEmployeeMonth({ id, month: shownMonth });
  const [aspect, setAspect] = useState<Aspect<DatedPosting>>();

  /** A transfer needs somewhere to go, and nobody checks in without the app. */
  const hasChoice = (candidate: Aspect<DatedPosting>): boolean =>
    candidate !== SERVICE_ASPECT &&
    (candidate !== POSTING_ASPECTS.branch || branches.length > 1) &&
    (candidate !== POSTING_ASPECTS.checkIn || Boolean(person?.email));

  return (
    <Screen title="Schedule and branch">
      {person && <Identity name={person.name} role={person.role} size={48} />}
      <Loaded query={usePostings({ id })}>
        {({ timeline, mayEdit }) => (
          <>
            {!mayEdit && <Callout text="You cannot change this schedule. Ask an Admin." />}
            <DatedSettings
              timeline={timeline}
              aspects={[
                ...Object.values(POSTING_ASPECTS),
                ...(timeline.some(posting => posting.onBreak) ? [SERVICE_ASPECT] : []),
              ]}
              mayEdit={candidate => mayEdit && hasChoice(candidate)}
              onEdit={setAspect}
              save={change => editPerson({ ...change, id })}
            />
            <WorkingMonthCard month={shownMonth} query={days} />
          </>
        )}
      </Loaded>
      {person && aspect && (
        <PostingSheet
          person={person}
          branch={branches.find(branch => branch.id === person.branchId)}
          aspect={aspect}
          onClose={() => setAspect(undefined)}
        />
      )}
    </Screen>
  );
}
