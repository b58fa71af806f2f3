import { useState, type ReactElement } from 'react';
import { STAGE_NAMES, STAGES, type Participant, type Stage } from '@school-hr/core/contract/cycles';
import { formatScore } from '@school-hr/core/rules/evaluation';
import BranchFilter from '../../components/calendar/BranchFilter';
import Avatar from '../../components/common/Avatar';
import Badge, { type BadgeLook } from '../../components/common/Badge';
import ListRow from '../../components/common/ListRow';
import NameCell from '../../components/common/NameCell';
import PagedList from '../../components/common/PagedList';
import Pills from '../../components/common/Pills';
import Screen from '../../components/common/Screen';
import SearchBox from '../../components/common/SearchBox';
import Stack from '../../components/common/Stack';
import type { Column } from '../../components/common/TableRow';
import { postOf, stageLook } from '../../components/evaluations/looks';
import ParticipantSheet from '../../components/evaluations/ParticipantSheet';
import Standing from '../../components/evaluations/Standing';
import { useSetParams } from '../../navigation/go';
import { useOverview, useParticipants, useScoringProgress } from '../../services/evaluations';

interface Params {
  id: string;
  branchId?: string;
  stage?: Stage;
  q?: string;
}

function evaluatorsOf({ forms }: Participant): string {
  const names = forms
    .filter(form => !form.isSelf)
    .map(form => `${form.submitted ? 'By' : 'Waiting for'} ${form.evaluatorName}`);
  return names.join(' · ') || 'No evaluator yet';
}

function lookOf({ stage, hasReplied }: Participant): BadgeLook {
  const look = stageLook(stage);
  return hasReplied && stage === 'acknowledged'
    ? { ...look, label: 'Replied', icon: 'chatbox' }
    : look;
}

const COLUMNS: Column<Participant>[] = [
  {
    title: 'Name',
    flex: 2.4,
    cell: person => <NameCell name={person.name} detail={postOf(person)} />,
  },
  { title: 'Evaluators', flex: 2.2, cell: evaluatorsOf },
  { title: 'Status', flex: 1.3, cell: person => <Badge {...lookOf(person)} /> },
  {
    title: 'Self-review',
    align: 'right',
    cell: ({ forms }) => formatScore(forms.find(form => form.isSelf)?.total ?? null),
  },
  { title: 'Total', flex: 0.7, align: 'right', cell: ({ total }) => formatScore(total) },
];

export default function CyclePeopleScreen({ id, branchId, stage, q }: Params): ReactElement {
  const setParams = useSetParams<Params>();
  const [opened, setOpened] = useState<Participant>();
  const cycle = useScoringProgress({ id }).data?.cycle;
  const counts = useOverview({ id, branchId }).data?.stages;
  const stages = STAGES.filter(each => each === stage || counts?.[each] !== 0).map(value => ({
    value,
    label: STAGE_NAMES[value],
    count: counts?.[value],
  }));
  const header = (
    <>
      <SearchBox
        label="Search name or department"
        initial={q}
        onSearch={text => setParams({ q: text })}
      />
      <Stack gap="none">
        <Pills
          label="Status"
          options={[{ value: undefined, label: 'Everyone' }, ...stages]}
          value={stage}
          onChange={chosen => setParams({ stage: chosen })}
        />
        {!cycle?.branchId && (
          <BranchFilter value={branchId} onChange={chosen => setParams({ branchId: chosen })} />
        )}
      </Stack>
    </>
  );
  return (
    <Screen title={cycle?.name ?? 'Cycle'} fixed broad>
      <PagedList<Participant>
        list={useParticipants({ id, branchId, stage, q })}
        header={header}
        empty={{
          icon: 'people-outline',
          title: 'Nobody here',
          hint: 'Change the search or the filters, or edit who takes part in the cycle.',
        }}
        table={{ columns: COLUMNS, onPress: setOpened }}
        renderRow={person => (
          <ListRow
            title={person.name}
            details={[person.department, evaluatorsOf(person)]}
            leading={<Avatar name={person.name} />}
            trailing={<Standing total={person.total} badge={lookOf(person)} />}
            onPress={() => setOpened(person)}
          />
        )}
      />
      {opened && (
        <ParticipantSheet cycleId={id} person={opened} onClose={() => setOpened(undefined)} />
      )}
    </Screen>
  );
}
