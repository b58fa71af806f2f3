import { lazy, Suspense, useState, type ReactElement } from 'react';
import type { MyDay } from '@school-hr/core/contract/attendance';
import Button from '../common/Button';
import Callout from '../common/Callout';
import { EXPLANATIONS, WAITING } from './standings';

// Most mornings need no form, so Home opens without it.
const CorrectionSheet = lazy(() => import('./CorrectionSheet'));

/** The way forward after a check-in from outside the campus. */
export default function TodaysCorrection({ day }: { day: MyDay }): ReactElement | null {
  const [isCorrecting, setCorrecting] = useState(false);
  if (day.correctionPending) {
    return (
      <Callout
        icon={WAITING.icon}
        title="Correction requested"
        text="You will be told when it is decided."
      />
    );
  }
  return day.state !== 'outside' ? null : (
    <Callout tone="orange" text={EXPLANATIONS.outside}>
      <Button
        label="Request a correction"
        tone="orange"
        size="small"
        onPress={() => setCorrecting(true)}
      />
      <Suspense>
        {isCorrecting && <CorrectionSheet day={day} onClose={() => setCorrecting(false)} />}
      </Suspense>
    </Callout>
  );
}
