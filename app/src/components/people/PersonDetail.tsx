import type { ReactElement } from 'react';
import { formatDate } from '@school-hr/core/rules/format';
import { go } from '../../navigation/go';
import { mayOpen } from '../../navigation/screen';
import { SCREEN_NAMES, screens } from '../../navigation/screens';
import { usePerson } from '../../services/people';
import { useMoney, useProfile } from '../../store/profile';
import Card from '../common/Card';
import Fact from '../common/Fact';
import Loaded from '../common/Loaded';
import Identity from '../shared/Identity';
import MenuCard from '../shared/MenuCard';
import EmploymentBadge from './EmploymentBadge';
import PersonActions from './PersonActions';

export default function PersonDetail({
  id,
  onDeleted,
}: {
  id: string;
  onDeleted(): void;
}): ReactElement {
  const money = useMoney();
  const profile = useProfile();
  const records = SCREEN_NAMES.flatMap(name => {
    const entry = screens[name];
    return entry.ofEmployee && mayOpen(entry, profile) ? [{ name, ...entry.ofEmployee }] : [];
  });
  return (
    <Loaded query={usePerson({ id })}>
      {person => (
        <>
          <Card>
            <Identity name={person.name} role={person.role}>
              <EmploymentBadge person={person} />
            </Identity>
            <Fact label="Code" value={person.code} />
            <Fact label="E-mail" value={person.email ?? 'Does not use the app'} />
            <Fact label="Designation" value={person.designation} />
            <Fact label="Department" value={person.department} />
            <Fact label="Branch" value={person.branchName} />
            <Fact label="Joined" value={formatDate(person.joinDate)} />
            <Fact label="Exit date" value={person.exitDate && formatDate(person.exitDate)} />
            <Fact label="Check-in" value={person.checkInRequired ? 'Required' : 'Not required'} />
            <Fact
              label="Signed in"
              value={person.email && !person.hasSignedIn ? 'Never' : null}
              tone="amber"
            />
            <Fact
              label="Monthly gross"
              value={person.grossMonthly && money(person.grossMonthly)}
              tone="emerald"
            />
          </Card>
          <PersonActions person={person} onDeleted={onDeleted} />
          <MenuCard lines={records} onOpen={name => go(name, { employeeId: id })} />
        </>
      )}
    </Loaded>
  );
}
