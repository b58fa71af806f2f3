import type { ReactElement } from 'react';
import type { ScoringItem } from '@school-hr/core/contract/evaluations';
import { formatCount } from '@school-hr/core/rules/format';
import Meter from '../../components/charts/Meter';
import Avatar from '../../components/common/Avatar';
import Badge, { type BadgeLook } from '../../components/common/Badge';
import Card from '../../components/common/Card';
import ListRow from '../../components/common/ListRow';
import PagedList from '../../components/common/PagedList';
import Pills from '../../components/common/Pills';
import type { PlaceholderProps } from '../../components/common/Placeholder';
import Screen from '../../components/common/Screen';
import SearchBox from '../../components/common/SearchBox';
import { cycleLook, dueText, postOf } from '../../components/evaluations/looks';
import Standing from '../../components/evaluations/Standing';
import { go, useSetParams } from '../../navigation/go';
import { useScoringList, useScoringProgress } from '../../services/evaluations';
import { useProfile, useReach } from '../../store/profile';

interface Params {
  cycleId: string;
  show?: 'toDo' | 'done';
  q?: string;
}

const PROGRESS_LOOKS: Partial<Record<ScoringItem['progress'], BadgeLook>> = {
  draft: { label: 'Draft', tone: 'blue' },
  returned: { label: 'Returned', tone: 'amber' },
};

const EMPTY = {
  toDo: {
    icon: 'checkmark-done-outline',
    title: 'Nothing left to score',
    hint: 'Your forms are under Submitted.',
  },
  done: {
    icon: 'create-outline',
    title: 'Nothing submitted yet',
    hint: 'Pick someone under To do.',
  },
  searched: { icon: 'search-outline', title: 'Nobody found', hint: 'Try another name.' },
} satisfies Record<string, PlaceholderProps>;

export default function ScoringListScreen({ cycleId, show, q }: Params): ReactElement {
  const setParams = useSetParams<Params>();
  const { today } = useProfile();
  const maySearch = useReach('evaluations.manage');
  const { cycle, toDo, done } = useScoringProgress({ id: cycleId }).data ?? { toDo: 0, done: 0 };
  const shown = show ?? (done && !toDo ? 'done' : 'toDo');

  const header = (
    <>
      {cycle && (
        <Card tone="blue" title={cycle.name} aside={<Badge {...cycleLook(cycle, today)} />}>
          <Meter
            label={dueText(cycle) ?? 'Your forms'}
            figure={`${formatCount(done)} of ${formatCount(done + toDo)} submitted`}
            filled={done / (done + toDo)}
          />
        </Card>
      )}
      {maySearch && (
        <SearchBox
          label="Search name or department"
          initial={q}
          onSearch={text => setParams({ q: text })}
        />
      )}
      <Pills
        label="Forms"
        options={[
          { value: 'toDo', label: 'To do', count: cycle && toDo },
          { value: 'done', label: 'Submitted', count: cycle && done },
        ]}
        value={shown}
        onChange={chosen => setParams({ show: chosen })}
      />
    </>
  );
  function open({ id, evaluationId, progress }: ScoringItem): void {
    if (evaluationId && progress === 'submitted') {
      go('Evaluation', { id: evaluationId });
    } else {
      go('Score', { cycleId, employeeId: id });
    }
  }
  return (
    <Screen title="My forms" fixed>
      <PagedList
        list={useScoringList({ id: cycleId, done: shown === 'done', q })}
        header={header}
        empty={EMPTY[q ? 'searched' : shown]}
        renderRow={item => (
          <ListRow
            title={item.isSelf ? 'Your self-review' : item.name}
            details={[postOf(item)]}
            leading={<Avatar name={item.name} />}
            trailing={
              item.progress === 'blank' ? undefined : (
                <Standing total={item.total} badge={PROGRESS_LOOKS[item.progress]} />
              )
            }
            onPress={() => open(item)}
          />
        )}
      />
    </Screen>
  );
}
