import type { ReactElement } from 'react';
import type { BalancesRow, LeaveBalance } from '@school-hr/core/contract/leaveBalances';
import BranchFilter from '../../components/calendar/BranchFilter';
import Avatar from '../../components/common/Avatar';
import Button from '../../components/common/Button';
import Columns from '../../components/common/Columns';
import DownloadButton from '../../components/common/DownloadButton';
import ListHeading from '../../components/common/ListHeading';
import ListRow from '../../components/common/ListRow';
import NameCell from '../../components/common/NameCell';
import PagedList from '../../components/common/PagedList';
import Screen from '../../components/common/Screen';
import Stack from '../../components/common/Stack';
import type { Column } from '../../components/common/TableRow';
import Text from '../../components/common/Text';
import { describeUse } from '../../components/leave/wording';
import YearStepper from '../../components/leave/YearStepper';
import StaffSearch from '../../components/people/StaffSearch';
import { go, useSetParams } from '../../navigation/go';
import { downloadBalances, useBalancesReport } from '../../services/leave';

interface Params {
  /** Picks the leave year. */
  date?: string;
  branchId?: string;
  q?: string;
}

const offered = (row?: BalancesRow): LeaveBalance[] =>
  row?.balances.filter(({ archived }) => !archived) ?? [];
const open = ({ id }: BalancesRow): void => go('EmployeeLeave', { employeeId: id });

const NAME_COLUMN: Column<BalancesRow> = {
  title: 'Employee',
  flex: 2,
  cell: ({ name, code, branchName }) => <NameCell name={name} detail={`${code} · ${branchName}`} />,
};

function columnFor({ typeId, typeName }: LeaveBalance): Column<BalancesRow> {
  return {
    title: typeName,
    align: 'right',
    cell(row) {
      const balance = row.balances.find(candidate => candidate.typeId === typeId);
      return (
        balance && (
          <Stack gap="none">
            <Text kind="row" align="right">
              {balance.paid ? `${balance.remaining} left` : `${balance.unpaid} taken`}
            </Text>
            <Text kind="caption" tone="quiet" align="right">
              {describeUse(balance)}
            </Text>
          </Stack>
        )
      );
    },
  };
}

export default function LeaveBalancesScreen({ date, branchId, q }: Params): ReactElement {
  const setParams = useSetParams<Params>();
  const report = useBalancesReport({ date, branchId, q });
  const header = (
    <>
      <ListHeading title="Days left">
        <Button
          label="Import"
          icon="cloud-upload-outline"
          look="tinted"
          size="small"
          onPress={() => go('Import', { kind: 'leave-balances' })}
        />
        <DownloadButton label="CSV" onPress={() => downloadBalances({ date, branchId, q })} />
      </ListHeading>
      <Columns least={280}>
        <YearStepper date={date} onChange={chosen => setParams({ date: chosen })} />
        <StaffSearch q={q} />
      </Columns>
      <BranchFilter value={branchId} onChange={chosen => setParams({ branchId: chosen })} />
    </>
  );
  return (
    <Screen title="Leave balances" fixed broad>
      <PagedList
        list={report}
        header={header}
        empty={{
          icon: 'people-outline',
          title: 'Nobody here',
          hint: 'Try another name, branch or leave year.',
        }}
        table={{
          columns: [NAME_COLUMN, ...offered(report.data?.[0]).map(columnFor)],
          onPress: open,
        }}
        renderRow={row => (
          <ListRow
            title={row.name}
            details={offered(row).map(
              ({ paid, typeName, remaining }) => paid && `${typeName} ${remaining}`,
            )}
            leading={<Avatar name={row.name} />}
            onPress={() => open(row)}
          />
        )}
      />
    </Screen>
  );
}
