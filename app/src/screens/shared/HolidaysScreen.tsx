import { useState, type ReactElement } from 'react';
import type { Holiday } from '@school-hr/core/contract/holidays';
import { formatDays } from '@school-hr/core/rules/format';
import BranchFilter from '../../components/calendar/BranchFilter';
import { HOLIDAY_LOOKS } from '../../components/calendar/holidayKinds';
import HolidaySheet from '../../components/calendar/HolidaySheet';
import Badge from '../../components/common/Badge';
import Button from '../../components/common/Button';
import IconDisc from '../../components/common/IconDisc';
import ListRow from '../../components/common/ListRow';
import PagedList from '../../components/common/PagedList';
import Row from '../../components/common/Row';
import Screen from '../../components/common/Screen';
import Stepper from '../../components/common/Stepper';
import { go, useSetParams } from '../../navigation/go';
import { useShownMonth } from '../../navigation/useShownMonth';
import { useHolidays } from '../../services/holidays';
import { useProfile, useReach } from '../../store/profile';

interface Params {
  year?: string;
  branchId?: string;
}

export default function HolidaysScreen({ year: askedYear, branchId }: Params): ReactElement {
  const { today } = useProfile();
  const setParams = useSetParams<Params>();
  const mayAdd = useReach('branches.manage');
  const [sheet, setSheet] = useState<{ holiday?: Holiday }>();
  const year = useShownMonth(`${askedYear}-01`).slice(0, 4);
  const list = useHolidays({ from: `${year}-01-01`, to: `${year}-12-31`, branchId });
  const next = today.startsWith(year) ? list.data?.find(({ end }) => end >= today) : undefined;
  const step = (years: number): void => setParams({ year: String(Number(year) + years) });

  function closeSheet(saved?: Holiday): void {
    setSheet(undefined);
    if (saved && !saved.end.startsWith(year)) {
      setParams({ year: saved.start.slice(0, 4) });
    }
  }
  function renderRow(holiday: Holiday): ReactElement {
    const { name, start, end, branchName } = holiday;
    const { label, icon, tone } = HOLIDAY_LOOKS[holiday.kind];
    return (
      <ListRow
        title={name}
        details={[formatDays(start, end), label, branchName && `${branchName} only`]}
        leading={<IconDisc icon={icon} tone={end < today ? 'grey' : tone} />}
        trailing={
          holiday === next ? (
            <Badge label={start > today ? 'Next' : 'Now'} tone="blue" />
          ) : undefined
        }
        onPress={holiday.mayEdit ? () => setSheet({ holiday }) : undefined}
      />
    );
  }

  const header = (
    <>
      <Row gap="sm" wrap>
        <Row grow>
          <Stepper unit="year" shown={year} onStep={step} />
        </Row>
        {mayAdd && (
          <>
            <Button
              label="Import"
              look="tinted"
              size="small"
              onPress={() => go('Import', { kind: 'holidays' })}
            />
            <Button label="Add" icon="add" size="small" onPress={() => setSheet({})} />
          </>
        )}
      </Row>
      <BranchFilter value={branchId} onChange={chosen => setParams({ branchId: chosen })} />
    </>
  );
  return (
    <Screen title="Holidays" fixed>
      <PagedList
        list={list}
        header={header}
        renderRow={renderRow}
        empty={{
          icon: 'flag-outline',
          title: `No holidays in ${year}`,
          hint: mayAdd
            ? 'Add them one by one or import a calendar, so that nobody is marked absent on a day off.'
            : 'They appear here once the office has entered them.',
        }}
      />
      {sheet && <HolidaySheet {...sheet} branchId={branchId} onClose={closeSheet} />}
    </Screen>
  );
}
