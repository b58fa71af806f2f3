import { STAGE_NAMES, type Cycle, type Stage } from '@school-hr/core/contract/cycles';
import type { ScoreSheet } from '@school-hr/core/contract/evaluations';
import { formatDate } from '@school-hr/core/rules/format';
import type { Tone } from '../../theme';
import type { BadgeLook } from '../common/Badge';

const STAGE_TONES: Record<Stage, Tone> = {
  missing: 'grey',
  scored: 'blue',
  released: 'amber',
  acknowledged: 'emerald',
};

export const UNSUBMITTED: BadgeLook = { label: 'Not submitted', tone: 'amber' };

export function stageLook(stage: Stage): BadgeLook {
  return { label: STAGE_NAMES[stage], tone: STAGE_TONES[stage] };
}

export function cycleLook({ state, dueDate }: Cycle, today: string): BadgeLook {
  if (state === 'released') {
    return { label: 'Released', tone: 'emerald' };
  }
  return dueDate && dueDate < today
    ? { label: 'Overdue', tone: 'red' }
    : { label: 'Open', tone: 'blue' };
}

export function dueText({ dueDate }: Pick<Cycle, 'dueDate'>): string | null {
  return dueDate && `Due ${formatDate(dueDate)}`;
}

export function postOf({ designation, department }: ScoreSheet['person']): string {
  return [designation, department].filter(Boolean).join(' · ');
}
