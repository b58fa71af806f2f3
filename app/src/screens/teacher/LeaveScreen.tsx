import type { ReactElement } from 'react';
import { leaveRoutes } from '@school-hr/core/contract/leave';
import Button from '../../components/common/Button';
import Screen from '../../components/common/Screen';
import ApplySheet, { NEW_LEAVE_KEY } from '../../components/leave/ApplySheet';
import LeaveDrafts from '../../components/leave/LeaveDrafts';
import LeaveOverview from '../../components/leave/LeaveOverview';
import { useSetParams } from '../../navigation/go';
import { useDrafts } from '../../services/drafts';

interface Params {
  /** The key of the form or the refused draft that is open. */
  form?: string;
}

export default function LeaveScreen({ form }: Params): ReactElement {
  const setParams = useSetParams<Params>();
  const drafts = useDrafts(leaveRoutes.apply);
  const open = (key?: string): void => setParams({ form: key });
  return (
    <Screen title="Leave" fixed>
      <LeaveOverview
        action={
          <Button
            label="Apply for leave"
            icon="add"
            size="small"
            onPress={() => open(NEW_LEAVE_KEY)}
          />
        }
      >
        <LeaveDrafts drafts={drafts} onOpen={open} />
      </LeaveOverview>
      {form ? (
        <ApplySheet
          key={form}
          draft={drafts.find(({ key }) => key === form)}
          onClose={() => open()}
        />
      ) : null}
    </Screen>
  );
}
