import { useState, type ReactElement } from 'react';
import type { Dashboard } from '@school-hr/core/contract/dashboard';
import { go } from '../../navigation/go';
import AddBranchButton from '../calendar/AddBranchButton';
import Button from '../common/Button';
import Card from '../common/Card';
import Text from '../common/Text';
import PersonSheet from '../people/PersonSheet';

/** Leads an empty institution to its first branch and then its first teacher. */
export default function FirstSteps({ hasBranch }: Pick<Dashboard, 'hasBranch'>): ReactElement {
  const [isAdding, setAdding] = useState(false);
  return (
    <>
      {hasBranch ? (
        <Card title="Step 2 of 2: your staff">
          <Text tone="quiet">
            A teacher signs in with their e-mail and can check in straight away.
          </Text>
          <Button
            label="Add the first teacher"
            icon="person-add-outline"
            onPress={() => setAdding(true)}
          />
          <Button
            label="Import staff from a spreadsheet"
            icon="cloud-upload-outline"
            look="tinted"
            onPress={() => go('Import', { kind: 'people' })}
          />
        </Card>
      ) : (
        <Card title="Step 1 of 2: your campus">
          <Text tone="quiet">
            Say where the campus is and when work starts, so that check-ins can be judged.
          </Text>
          <AddBranchButton label="Add the first branch" icon="business-outline" />
        </Card>
      )}
      {isAdding && <PersonSheet onClose={() => setAdding(false)} />}
    </>
  );
}
