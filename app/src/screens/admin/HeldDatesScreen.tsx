import type { ReactElement } from 'react';
import { MOST_DATES_DECIDED, type HeldDate } from '@school-hr/core/contract/register';
import { monthOf } from '@school-hr/core/rules/dates';
import { formatDay, plural } from '@school-hr/core/rules/format';
import { someNames } from '../../components/attendance/someNames';
import BranchFilter from '../../components/calendar/BranchFilter';
import Badge from '../../components/common/Badge';
import Button from '../../components/common/Button';
import ButtonRow from '../../components/common/ButtonRow';
import Card from '../../components/common/Card';
import ListHeading from '../../components/common/ListHeading';
import ListRow from '../../components/common/ListRow';
import PagedList from '../../components/common/PagedList';
import Screen from '../../components/common/Screen';
import Text from '../../components/common/Text';
import { go, useSetParams } from '../../navigation/go';
import { showBanner } from '../../platform/banner';
import { ask } from '../../platform/dialog';
import { decideHeld, useHeldDates } from '../../services/register';

interface Params {
  branchId?: string;
}

const CAUSES: Record<HeldDate['cause'], string> = {
  low_turnout:
    'Over half of those expected had no check-in. The campus may have been closed, or its network down.',
  before_first_sign_in: 'They had not yet signed in to the app, so they could not check in.',
};

const DECISIONS = {
  excuse: { action: 'Excuse', done: 'excused', message: 'Nobody loses pay or leave.' },
  confirm: {
    action: 'Confirm',
    done: 'confirmed',
    message:
      'Each counts as an absence in payroll. Everyone is told, and can request a correction.',
    destructive: true,
  },
};

async function decide(
  decision: keyof typeof DECISIONS,
  held: HeldDate[],
  branchId?: string,
): Promise<void> {
  const { done, ...question } = DECISIONS[decision];
  const absences = held.reduce((sum, { count }) => sum + count, 0);
  if (await ask({ ...question, title: `${question.action} ${plural(absences, 'absence')}?` })) {
    const { changed } = await decideHeld({
      decision,
      branchId,
      dates: held.map(({ date }) => date),
    });
    showBanner({ title: `${plural(changed, 'absence')} ${done}` });
  }
}

function renderDate(held: HeldDate): ReactElement {
  const { date, branchId, branchName, cause, names, count } = held;
  return (
    <Card
      title={formatDay(date)}
      aside={<Badge label={plural(count, 'absence')} tone="amber" icon="pause" />}
    >
      <Text tone="quiet">{CAUSES[cause]}</Text>
      <ListRow
        title={branchName}
        details={[someNames(names, count)]}
        onPress={() => go('AttendanceRegister', { branchId, month: monthOf(date) })}
      />
      <ButtonRow>
        <Button
          label="Confirm absent"
          tone="red"
          look="tinted"
          onPress={() => decide('confirm', [held], branchId)}
        />
        <Button label="Excuse" onPress={() => decide('excuse', [held], branchId)} />
      </ButtonRow>
    </Card>
  );
}

export default function HeldDatesScreen({ branchId }: Params): ReactElement {
  const setParams = useSetParams<Params>();
  const list = useHeldDates({ branchId });
  const shown = list.data?.slice(0, MOST_DATES_DECIDED) ?? [];
  const header = (
    <>
      {shown.length > 1 && (
        <ListHeading title={`${shown.length}${list.hasMore ? '+' : ''} dates to decide`}>
          <Button
            label="Excuse all"
            look="tinted"
            size="small"
            onPress={() => decide('excuse', shown, branchId)}
          />
        </ListHeading>
      )}
      <BranchFilter value={branchId} onChange={chosen => setParams({ branchId: chosen })} />
    </>
  );
  return (
    <Screen title="Held absences" fixed>
      <PagedList
        list={list}
        header={header}
        empty={{
          icon: 'checkmark-done-outline',
          title: 'Nothing on hold',
          hint: 'When most of a branch has no check-in, or someone has yet to sign in, the absences wait here and cost nothing.',
        }}
        renderRow={renderDate}
      />
    </Screen>
  );
}
