import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { runState, type PayrollRun } from '@school-hr/core/contract/payroll';
import { formatDayMonth, formatMonth, plural } from '@school-hr/core/rules/format';
import { RADIUS, themed } from '../../theme';
import Row from '../common/Row';
import Stack from '../common/Stack';
import Text from '../common/Text';
import MoneyCard from '../payslips/MoneyCard';
import { RUN_LOOKS, scopeOf } from './runLooks';

function Progress({ run }: { run: PayrollRun }): ReactElement {
  const styles = useStyles();
  const reached = {
    draft: `${formatDayMonth(run.calculatedOn)}, ${run.calculatedTime}`,
    finalized: run.finalizedOn && formatDayMonth(run.finalizedOn),
    published: run.publishedOn && formatDayMonth(run.publishedOn),
  };
  return (
    <Row gap="sm" align="flex-start" style={styles.steps}>
      {runState.options.map(state => (
        <Stack key={state} gap="none" grow>
          <View style={[styles.bar, reached[state] !== null && styles.reached]} />
          <Text kind="label">{RUN_LOOKS[state].label}</Text>
          <Text kind="caption" tone="quiet">
            {reached[state] ?? 'Not yet'}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

/** A run's net pay, and how far it has come from draft to published. */
export default function RunCard({
  run,
  onPress,
  children,
}: PropsWithChildren<{ run: PayrollRun; onPress?(): void }>): ReactElement {
  return (
    <MoneyCard
      label={`Net pay for ${formatMonth(run.month)}`}
      amount={run.totals.net}
      hint={`${scopeOf(run)} · ${plural(run.headcount, 'payslip')}`}
      onPress={onPress}
    >
      {children}
      <Progress run={run} />
    </MoneyCard>
  );
}

const useStyles = themed(palette => ({
  steps: { marginTop: 'auto' },
  bar: { height: 4, marginVertical: 6, borderRadius: RADIUS.bar, backgroundColor: palette.border },
  reached: { backgroundColor: palette.text },
}));
