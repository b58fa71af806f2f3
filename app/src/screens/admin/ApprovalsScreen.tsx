import { useState, type ReactElement } from 'react';
import type { Approval, ApprovalKind } from '@school-hr/core/contract/approvals';
import { formatCount } from '@school-hr/core/rules/format';
import ApprovalCard from '../../components/approvals/ApprovalCard';
import ApproveTogether from '../../components/approvals/ApproveTogether';
import { approvalColumns } from '../../components/approvals/columns';
import DecisionSheet from '../../components/approvals/DecisionSheet';
import { askLook, describeDates } from '../../components/approvals/wording';
import BranchFilter from '../../components/calendar/BranchFilter';
import Badge from '../../components/common/Badge';
import Button from '../../components/common/Button';
import CheckRow from '../../components/common/CheckRow';
import FilterRow from '../../components/common/FilterRow';
import ListHeading from '../../components/common/ListHeading';
import PagedList from '../../components/common/PagedList';
import Pills from '../../components/common/Pills';
import Screen from '../../components/common/Screen';
import { useSetParams } from '../../navigation/go';
import { useApprovalCounts, useApprovals } from '../../services/approvals';
import { useProfile } from '../../store/profile';

interface Params {
  kind?: ApprovalKind;
  branchId?: string;
  /** The request that the sheet shows, and its kind where the list has both. */
  id?: string;
  of?: ApprovalKind;
}

export default function ApprovalsScreen({ kind, branchId, id, of = kind }: Params): ReactElement {
  const { today } = useProfile();
  const setParams = useSetParams<Params>();
  const list = useApprovals({ kind, branchId });
  const counts = useApprovalCounts(branchId);
  const [tickedIds, setTickedIds] = useState<string[]>();
  const listed = list.data ?? [];
  const open = (approval: Approval): void => setParams({ id: approval.id, of: approval.kind });

  function renderRow(approval: Approval): ReactElement {
    if (!tickedIds) {
      return <ApprovalCard approval={approval} onPress={() => open(approval)} />;
    }
    const others = tickedIds.filter(ticked => ticked !== approval.id);
    return (
      <CheckRow
        title={approval.employeeName}
        details={[describeDates(approval), approval.reason]}
        trailing={<Badge {...askLook(approval)} icon={undefined} />}
        checked={others.length < tickedIds.length}
        onChange={checked => setTickedIds(checked ? [...others, approval.id] : others)}
      />
    );
  }

  const kinds = [
    { value: undefined, label: 'All', count: counts?.all },
    { value: 'leave', label: 'Leave', icon: 'airplane-outline', count: counts?.leave },
    {
      value: 'correction',
      label: 'Corrections',
      icon: 'create-outline',
      count: counts?.correction,
    },
  ] as const;
  const header = (
    <>
      <ListHeading title={counts?.all ? `${formatCount(counts.all)} waiting` : 'Requests'}>
        {(tickedIds || listed.length > 1) && (
          <Button
            label={tickedIds ? 'Done' : 'Select'}
            look="tinted"
            size="small"
            onPress={() => setTickedIds(tickedIds ? undefined : [])}
          />
        )}
      </ListHeading>
      <FilterRow>
        <Pills
          label="Kind"
          options={kinds}
          value={kind}
          onChange={chosen => setParams({ kind: chosen })}
        />
        <BranchFilter value={branchId} onChange={chosen => setParams({ branchId: chosen })} />
      </FilterRow>
    </>
  );
  return (
    <Screen
      title="Approvals"
      fixed
      broad
      footer={
        tickedIds && (
          <ApproveTogether listed={listed} tickedIds={tickedIds} onChange={setTickedIds} />
        )
      }
    >
      <PagedList
        list={list}
        header={header}
        renderRow={renderRow}
        table={
          tickedIds ? undefined : { columns: approvalColumns(today), selectedId: id, onPress: open }
        }
        empty={{
          icon: 'checkmark-done-circle-outline',
          tone: 'emerald',
          title: 'Nothing is waiting',
          hint: 'New leave requests and corrections appear here as they are sent.',
        }}
      />
      {id && of && (
        <DecisionSheet
          key={id}
          kind={of}
          id={id}
          onClose={() => setParams({ id: undefined, of: undefined })}
        />
      )}
    </Screen>
  );
}
