import type { ReactElement } from 'react';
import type { LeaveRequest } from '@school-hr/core/contract/leave';
import { formatDate, plural } from '@school-hr/core/rules/format';
import { useLeaveEvidence, useLeaveRequest } from '../../services/leave';
import Callout from '../common/Callout';
import Loaded from '../common/Loaded';
import Section from '../common/Section';
import Text from '../common/Text';
import AbsenteeRow from './AbsenteeRow';
import EffectFacts from './EffectFacts';
import RequestCard from './RequestCard';

function ChangeNote({ change }: { change: NonNullable<LeaveRequest['change']> }): ReactElement {
  const { state, end, reason, comment } = change;
  const wish = end ? `end this leave on ${formatDate(end)}` : 'withdraw this leave';
  const looks = {
    pending: { tone: 'amber', title: `Asked to ${wish}` },
    approved: {
      tone: 'blue',
      title: end ? 'This leave was shortened' : 'This leave was withdrawn',
    },
    rejected: { tone: 'red', title: `The request to ${wish} was rejected` },
  } as const;
  return <Callout {...looks[state]} text={comment ? `${reason}\nApprover: ${comment}` : reason} />;
}

/** A request and the facts for deciding it: its days, the balance, and who else is away. */
export default function LeaveEvidence({ id }: { id: string }): ReactElement {
  const evidence = useLeaveEvidence({ id });

  function drawFacts({ state, change }: LeaveRequest): ReactElement {
    const isWaiting = state === 'pending' || change?.state === 'pending';
    return (
      <Loaded query={evidence}>
        {({ othersAway, ...effect }) => (
          <>
            <Section title={isWaiting ? 'If approved' : 'What it counts as'}>
              <EffectFacts effect={effect} />
            </Section>
            {othersAway && (
              <Section
                title="Also away in the branch"
                aside={
                  <Text kind="label">
                    {othersAway.people ? plural(othersAway.people, 'person', 'people') : 'Nobody'}
                  </Text>
                }
              >
                {othersAway.first.map(absentee => (
                  <AbsenteeRow key={absentee.id} absentee={absentee} />
                ))}
              </Section>
            )}
          </>
        )}
      </Loaded>
    );
  }

  return (
    <Loaded query={useLeaveRequest({ id })}>
      {request => (
        <>
          <RequestCard request={request} />
          {request.change && <ChangeNote change={request.change} />}
          {(request.state === 'pending' || request.state === 'approved') && drawFacts(request)}
        </>
      )}
    </Loaded>
  );
}
