import { useState, type ReactElement } from 'react';
import type { Correction } from '@school-hr/core/contract/corrections';
import { formatDay } from '@school-hr/core/rules/format';
import { STATE_LOOKS, WITHDRAWN } from '../../components/approvals/states';
import DaySheet from '../../components/attendance/DaySheet';
import Badge from '../../components/common/Badge';
import ListRow from '../../components/common/ListRow';
import PagedList from '../../components/common/PagedList';
import Pills from '../../components/common/Pills';
import Screen from '../../components/common/Screen';
import { useSetParams } from '../../navigation/go';
import { useCorrections } from '../../services/attendance';

interface Params {
  employeeId?: string;
  show?: Correction['state'];
}

const LOOKS = { ...STATE_LOOKS, cancelled: WITHDRAWN };

const FILTERS = [
  { value: undefined, label: 'All' },
  ...(['pending', 'approved', 'rejected', 'cancelled'] as const).map(value => ({
    value,
    label: LOOKS[value].label,
  })),
];

export default function CorrectionsScreen({ employeeId, show }: Params): ReactElement {
  const setParams = useSetParams<Params>();
  const [open, setOpen] = useState<Correction>();
  return (
    <Screen title="Corrections" fixed>
      <PagedList
        list={useCorrections({ employeeId, state: show })}
        header={
          <Pills
            label="State"
            options={FILTERS}
            value={show}
            onChange={chosen => setParams({ show: chosen })}
          />
        }
        empty={{
          icon: 'create-outline',
          title: 'No corrections',
          hint: 'To ask for one, open the day in My attendance.',
        }}
        renderRow={correction => (
          <ListRow
            title={employeeId ? formatDay(correction.date) : correction.employeeName}
            details={[!employeeId && formatDay(correction.date), correction.reason]}
            trailing={<Badge {...LOOKS[correction.state]} />}
            onPress={() => setOpen(correction)}
          />
        )}
      />
      {open && (
        <DaySheet
          employeeId={open.employeeId}
          date={open.date}
          onClose={() => setOpen(undefined)}
        />
      )}
    </Screen>
  );
}
