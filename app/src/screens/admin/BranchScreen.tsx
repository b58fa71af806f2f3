import { useState, type ReactElement } from 'react';
import type { DatedTerms } from '@school-hr/core/contract/schedules';
import { BRANCH_ASPECTS, type Aspect } from '../../components/calendar/aspects';
import BranchSheet from '../../components/calendar/BranchSheet';
import DatedSettings from '../../components/calendar/DatedSettings';
import WorkingMonthCard from '../../components/calendar/WorkingMonthCard';
import Button from '../../components/common/Button';
import Loaded from '../../components/common/Loaded';
import Screen from '../../components/common/Screen';
import { go } from '../../navigation/go';
import { useShownMonth } from '../../navigation/useShownMonth';
import { editBranch, useBranch } from '../../services/branches';
import { useBranchMonth, useBranchTerms } from '../../services/schedules';

export default function BranchScreen({ id, month }: { id: string; month?: string }): ReactElement {
  const branch = useBranch({ id }).data;
  const shownMonth = useShownMonth(month);
  const days = useBranchMonth({ id, month: shownMonth });
  const [aspect, setAspect] = useState<Aspect<DatedTerms>>();
  return (
    <Screen title={branch?.name ?? 'Branch'}>
      <Loaded query={useBranchTerms({ id })}>
        {({ timeline }) => (
          <>
            <DatedSettings
              timeline={timeline}
              aspects={Object.values(BRANCH_ASPECTS)}
              onEdit={setAspect}
              save={change => editBranch({ ...change, id })}
            />
            <WorkingMonthCard month={shownMonth} query={days} />
            <Button
              label="Holidays and vacations"
              icon="flag-outline"
              look="tinted"
              onPress={() => go('Holidays', { branchId: id })}
            />
          </>
        )}
      </Loaded>
      {branch && aspect && (
        <BranchSheet editing={{ branch, aspect }} onClose={() => setAspect(undefined)} />
      )}
    </Screen>
  );
}
