import { useState, type ReactElement } from 'react';
import type { AdvanceRecord } from '@school-hr/core/contract/advances';
import Button from '../../components/common/Button';
import PagedList from '../../components/common/PagedList';
import Pills from '../../components/common/Pills';
import Row from '../../components/common/Row';
import Screen from '../../components/common/Screen';
import Stack from '../../components/common/Stack';
import AdvanceCard from '../../components/paySetup/AdvanceCard';
import AdvanceSheet from '../../components/paySetup/AdvanceSheet';
import { useSetParams } from '../../navigation/go';
import { useAdvances } from '../../services/paySetup';

interface Params {
  status?: AdvanceRecord['status'];
}

const STATUSES = [
  { value: 'open', label: 'Owed' },
  { value: 'closed', label: 'Cleared' },
] as const;

export default function AdvancesScreen({ status = 'open' }: Params): ReactElement {
  const setParams = useSetParams<Params>();
  const [sheet, setSheet] = useState<{ advance?: AdvanceRecord }>();
  const header = (
    <Row>
      <Stack grow>
        <Pills
          label="Status"
          options={STATUSES}
          value={status}
          onChange={chosen => setParams({ status: chosen })}
        />
      </Stack>
      <Button label="Add advance" icon="add" size="small" onPress={() => setSheet({})} />
    </Row>
  );
  return (
    <Screen title="Advances" fixed>
      <PagedList
        list={useAdvances({ status })}
        header={header}
        empty={{
          icon: 'hourglass-outline',
          title: status === 'open' ? 'Nothing is owed' : 'None cleared yet',
          hint: 'Add an advance, and each finalized run recovers one instalment of it.',
        }}
        renderRow={advance => (
          <AdvanceCard advance={advance} showsWho onEdit={() => setSheet({ advance })} />
        )}
      />
      {sheet && <AdvanceSheet {...sheet} onClose={() => setSheet(undefined)} />}
    </Screen>
  );
}
