import { STAGES, type Stage, type Vacancy } from '@school-hr/core/contract/recruitment';
import type { BadgeLook } from '../common/Badge';

export const STAGE_LOOKS: Record<Stage, BadgeLook> = {
  applied: { label: 'Applied', tone: 'grey' },
  shortlisted: { label: 'Shortlisted', tone: 'blue' },
  interview: { label: 'Interview', tone: 'amber' },
  offered: { label: 'Offered', tone: 'orange' },
  hired: { label: 'Hired', tone: 'emerald' },
  rejected: { label: 'Rejected', tone: 'red' },
};

export const STAGE_OPTIONS = STAGES.map(value => ({ value, label: STAGE_LOOKS[value].label }));

export const VACANCY_STATES = [
  { value: 'open', label: 'Open' },
  { value: 'closed', label: 'Closed' },
] as const;

export function vacancyLook({ isOpen }: Vacancy): BadgeLook {
  return isOpen ? { label: 'Open', tone: 'emerald' } : { label: 'Closed', tone: 'grey' };
}

export function applicantCount({ applicants }: Vacancy): number {
  return Object.values(applicants).reduce((sum, count) => sum + count, 0);
}
