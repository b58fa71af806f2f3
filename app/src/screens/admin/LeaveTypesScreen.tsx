import { useState, type ReactElement } from 'react';
import type { LeaveType } from '@school-hr/core/contract/leaveTypes';
import { formatRange, plural } from '@school-hr/core/rules/format';
import Badge from '../../components/common/Badge';
import Button from '../../components/common/Button';
import Callout from '../../components/common/Callout';
import Card from '../../components/common/Card';
import Fact from '../../components/common/Fact';
import IconDisc from '../../components/common/IconDisc';
import ListHeading from '../../components/common/ListHeading';
import ListRow from '../../components/common/ListRow';
import PagedList from '../../components/common/PagedList';
import Screen from '../../components/common/Screen';
import LeaveTypeSheet from '../../components/leave/LeaveTypeSheet';
import LeaveYearSheet from '../../components/leave/LeaveYearSheet';
import { useLeaveTypes, useLeaveYear } from '../../services/leave';
import { useReach } from '../../store/profile';

function describeTerms(type: LeaveType): (string | false)[] {
  const { paid, annualQuota, nextYearQuota, accrual, prorated, carryOverCap } = type;
  return paid
    ? [
        `${plural(annualQuota, 'day')} a year`,
        nextYearQuota !== annualQuota && `${nextYearQuota} from next year`,
        accrual === 'monthly' ? 'month by month' : prorated && 'prorated for joiners',
        carryOverCap > 0 && `up to ${carryOverCap} carried over`,
      ]
    : ['Without pay'];
}

export default function LeaveTypesScreen(): ReactElement {
  const mayEdit = Boolean(useReach('institution.manage'));
  const year = useLeaveYear({}).data;
  const [editing, setEditing] = useState<{ type?: LeaveType }>();
  const [isMovingYear, setMovingYear] = useState(false);

  const header = (
    <>
      {!mayEdit && (
        <Callout text="These hold for every branch, so only an Admin can change them." />
      )}
      {year && (
        <Card
          title="Leave year"
          aside={
            mayEdit && (
              <Button
                label="Change"
                look="tinted"
                size="small"
                onPress={() => setMovingYear(true)}
              />
            )
          }
        >
          <Fact label="This year" value={formatRange(year.current.start, year.current.end)} />
          <Fact label="Next year" value={formatRange(year.next.start, year.next.end)} />
        </Card>
      )}
      <ListHeading title="Types and quotas">
        {mayEdit && (
          <Button label="Add type" icon="add" size="small" onPress={() => setEditing({})} />
        )}
      </ListHeading>
    </>
  );
  return (
    <Screen title="Leave types" fixed>
      <PagedList
        list={useLeaveTypes({})}
        header={header}
        empty={{
          icon: 'pricetags-outline',
          title: 'No leave types',
          hint: 'Nobody can apply for leave until an Admin adds one.',
        }}
        renderRow={type => (
          <ListRow
            title={type.name}
            details={describeTerms(type)}
            leading={<IconDisc icon="airplane-outline" tone={type.paid ? 'blue' : 'grey'} />}
            trailing={type.archived ? <Badge label="Archived" tone="grey" /> : undefined}
            onPress={mayEdit ? () => setEditing({ type }) : undefined}
          />
        )}
      />
      {editing && <LeaveTypeSheet type={editing.type} onClose={() => setEditing(undefined)} />}
      {year && isMovingYear && (
        <LeaveYearSheet startMonth={year.startMonth} onClose={() => setMovingYear(false)} />
      )}
    </Screen>
  );
}
