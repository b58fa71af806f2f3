import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { MOST_PEOPLE_MARKED, type RegisterRow } from '@school-hr/core/contract/register';
import { type IsoDate } from '@school-hr/core/rules/dates';
import DaySheet from '../../components/attendance/DaySheet';
import Legend from '../../components/attendance/Legend';
import MarkSheet from '../../components/attendance/MarkSheet';
import RegisterCard from '../../components/attendance/RegisterCard';
import RegisterLine, { RegisterHeading } from '../../components/attendance/RegisterLine';
import RegisterTick from '../../components/attendance/RegisterTick';
import BranchFilter from '../../components/calendar/BranchFilter';
import Button from '../../components/common/Button';
import Columns from '../../components/common/Columns';
import DownloadButton from '../../components/common/DownloadButton';
import IconButton from '../../components/common/IconButton';
import ListHeading from '../../components/common/ListHeading';
import MonthStepper from '../../components/common/MonthStepper';
import PagedList from '../../components/common/PagedList';
import Row from '../../components/common/Row';
import Screen from '../../components/common/Screen';
import Stack from '../../components/common/Stack';
import StaffSearch from '../../components/people/StaffSearch';
import { go, useSetParams } from '../../navigation/go';
import { useShownMonth } from '../../navigation/useShownMonth';
import { downloadRegister, useRegister } from '../../services/register';
import { SPACE } from '../../theme';

interface Params {
  month?: string;
  branchId?: string;
  q?: string;
}

// Below this, a month's columns beside the sidebar are too narrow to click.
const GRID_FROM_WIDTH = 1180;

export default function RegisterScreen({ month: asked, branchId, q }: Params): ReactElement {
  const setParams = useSetParams<Params>();
  const month = useShownMonth(asked);
  const isGrid = useWindowDimensions().width >= GRID_FROM_WIDTH;
  const list = useRegister({ month, branchId, q });
  const [chosen, setChosen] = useState<RegisterRow[]>([]);
  const [isMarking, setMarking] = useState(false);
  const [open, setOpen] = useState<{ employeeId: string; date: IsoDate }>();
  const isChosen = (row: RegisterRow): boolean => chosen.some(({ id }) => id === row.id);
  const choose = (rows: RegisterRow[] = []): void =>
    setChosen(
      [...chosen, ...rows.filter(row => row.mayMark && !isChosen(row))].slice(
        0,
        MOST_PEOPLE_MARKED,
      ),
    );

  function renderRow(row: RegisterRow): ReactElement {
    const tick = (
      <RegisterTick
        name={row.name}
        checked={isChosen(row)}
        disabled={!row.mayMark}
        onPress={() =>
          isChosen(row) ? setChosen(chosen.filter(({ id }) => id !== row.id)) : choose([row])
        }
      />
    );
    return isGrid ? (
      <RegisterLine
        row={row}
        month={month}
        tick={tick}
        onOpen={date => setOpen({ employeeId: row.id, date })}
      />
    ) : (
      <RegisterCard row={row} month={month} tick={tick} />
    );
  }

  const filters = (
    <>
      <Columns least={280}>
        <Row>
          <Stack grow>
            <MonthStepper month={month} onChange={value => setParams({ month: value })} />
          </Stack>
          <DownloadButton label="CSV" onPress={() => downloadRegister({ month, branchId, q })} />
        </Row>
        <StaffSearch q={q} />
      </Columns>
      <BranchFilter value={branchId} onChange={value => setParams({ branchId: value })} />
      <Legend states={list.data?.flatMap(row => row.states) ?? []} />
    </>
  );
  const footer = chosen.length > 0 && (
    <ListHeading title={`${chosen.length} selected`}>
      <Button label="Clear" look="link" size="small" onPress={() => setChosen([])} />
      <Button label="All" look="link" size="small" onPress={() => choose(list.data)} />
      <Button label="Correct" size="small" onPress={() => setMarking(true)} />
    </ListHeading>
  );
  return (
    <Screen
      title="Attendance register"
      actions={
        <IconButton
          icon="create-outline"
          label="All corrections"
          onPress={() => go('Corrections')}
        />
      }
      fixed
      broad
      footer={footer}
    >
      {isGrid && (
        <Stack style={styles.pinned}>
          {filters}
          <RegisterHeading month={month} />
        </Stack>
      )}
      <PagedList
        list={list}
        header={!isGrid && filters}
        empty={{
          icon: 'grid-outline',
          title: 'Nobody here',
          hint: 'Try another month, name or branch.',
        }}
        renderRow={renderRow}
      />
      {open && <DaySheet {...open} onClose={() => setOpen(undefined)} />}
      {isMarking && (
        <MarkSheet
          people={chosen}
          onSaved={() => setChosen([])}
          onClose={() => setMarking(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ pinned: { padding: SPACE.lg, paddingBottom: 0 } });
