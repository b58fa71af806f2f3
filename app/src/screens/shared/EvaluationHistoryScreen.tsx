import type { ReactElement } from 'react';
import { CYCLES_IN_A_TREND } from '@school-hr/core/rules/evaluation';
import { formatRange } from '@school-hr/core/rules/format';
import IconDisc from '../../components/common/IconDisc';
import ListHeading from '../../components/common/ListHeading';
import ListRow from '../../components/common/ListRow';
import PagedList from '../../components/common/PagedList';
import Screen from '../../components/common/Screen';
import EvaluationTasks from '../../components/evaluations/EvaluationTasks';
import Standing from '../../components/evaluations/Standing';
import Trend from '../../components/evaluations/Trend';
import PersonRow from '../../components/people/PersonRow';
import { go } from '../../navigation/go';
import { useResults } from '../../services/evaluations';
import { usePerson } from '../../services/people';
import { skipToken } from '../../services/queries';

/** An employee's released results; without one, the user's own and the forms that wait for them. */
export default function EvaluationHistoryScreen({
  employeeId,
}: {
  employeeId?: string;
}): ReactElement {
  const results = useResults({ employeeId });
  const person = usePerson(employeeId ? { id: employeeId } : skipToken).data;
  const header = (
    <>
      {person && <PersonRow person={person} />}
      {!employeeId && <EvaluationTasks withFinished />}
      <Trend results={results.data?.slice(0, CYCLES_IN_A_TREND).reverse() ?? []} />
      <ListHeading title="Results" />
    </>
  );
  return (
    <Screen title={employeeId ? 'Evaluations' : 'My evaluations'} fixed>
      <PagedList
        list={results}
        header={header}
        empty={{
          icon: 'ribbon-outline',
          title: 'No results yet',
          hint: 'A result appears here once an admin releases it.',
        }}
        renderRow={({ id, cycleName, periodStart, periodEnd, total, acknowledgedOn }) => (
          <ListRow
            title={cycleName}
            details={[formatRange(periodStart, periodEnd)]}
            leading={<IconDisc icon="ribbon-outline" />}
            trailing={
              <Standing
                total={total}
                badge={acknowledgedOn ? undefined : { label: 'Not acknowledged', tone: 'amber' }}
              />
            }
            onPress={() => go('Evaluation', { id })}
          />
        )}
      />
    </Screen>
  );
}
