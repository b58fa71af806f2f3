import { useState, type ReactElement } from 'react';
import Button from '../../components/common/Button';
import Screen from '../../components/common/Screen';
import EnterLeaveSheet from '../../components/leave/EnterLeaveSheet';
import LeaveOverview from '../../components/leave/LeaveOverview';
import { usePerson } from '../../services/people';
import { useProfile } from '../../store/profile';

export default function EmployeeLeaveScreen({ employeeId }: { employeeId: string }): ReactElement {
  const { today } = useProfile();
  const [isEntering, setEntering] = useState(false);
  const person = usePerson({ id: employeeId }).data;
  return (
    <Screen title={person ? `Leave of ${person.name}` : 'Leave'} fixed>
      <LeaveOverview
        employeeId={employeeId}
        action={
          person && (
            <Button label="Enter leave" icon="add" size="small" onPress={() => setEntering(true)} />
          )
        }
      />
      {isEntering && (
        <EnterLeaveSheet employeeId={employeeId} date={today} onClose={() => setEntering(false)} />
      )}
    </Screen>
  );
}
