import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Dashboard } from '@school-hr/core/contract/dashboard';
import { formatCount, formatDay, plural, wholePercent } from '@school-hr/core/rules/format';
import { go } from '../../navigation/go';
import Ring from '../charts/Ring';
import Callout from '../common/Callout';
import Card from '../common/Card';
import Figure from '../common/Figure';
import Row from '../common/Row';
import Stack from '../common/Stack';
import Text from '../common/Text';
import { STANDING_LOOKS } from './standings';

const FIGURES = [
  { label: 'Present', count: 'present', standing: 'present' },
  { label: 'Absent', count: 'absent', standing: 'absent' },
  { label: 'On leave', count: 'onLeave', standing: 'on_leave' },
  { label: 'Outside', count: 'outside', standing: 'outside' },
] as const;

function Turnout({ present, late, outside, absent }: Dashboard): ReactElement | null {
  const expected = present + outside + absent;
  const headline = `${formatCount(present)} of ${formatCount(expected)} on campus`;
  return expected === 0 ? null : (
    <Row gap="lg" style={styles.turnout}>
      <Ring
        parts={[
          { value: present - late, tone: 'emerald' },
          { value: late, tone: 'amber' },
        ]}
        whole={expected}
        figure={`${wholePercent(present, expected)}%`}
        label={headline}
      />
      <Stack gap="xs" grow>
        <Text kind="cardTitle">{headline}</Text>
        <Text kind="label" tone="emerald">{`${formatCount(present - late)} on time`}</Text>
        <Text kind="label" tone="amber">{`${formatCount(late)} late`}</Text>
      </Stack>
    </Row>
  );
}

export default function TodayCounts({
  counts,
  branchId,
}: {
  counts: Dashboard;
  branchId?: string;
}): ReactElement {
  return (
    <Card
      tone="blue"
      title="Today"
      aside={
        <Text kind="label" tone="quiet">
          {formatDay(counts.date)}
        </Text>
      }
    >
      {counts.dayOff ? (
        <Callout
          icon="cafe-outline"
          title={counts.dayOff}
          text={`${plural(counts.off, 'person is', 'people are')} off today.`}
        />
      ) : (
        <Turnout {...counts} />
      )}
      <Row gap="xs">
        {FIGURES.map(({ label, count, standing }) => (
          <Figure
            key={label}
            label={label}
            tone={STANDING_LOOKS[standing].tone}
            value={counts[count]}
            onPress={() => go('Board', { branchId, standing })}
          />
        ))}
      </Row>
    </Card>
  );
}

// Beside the taller trend, the spare height goes around the ring.
const styles = StyleSheet.create({ turnout: { flexGrow: 1 } });
