import type { TrailEntry } from '@school-hr/core/contract/auditTrail';

/** "Teacher → Dean", or the one value that the entry has. */
export function showChange({ before, after }: TrailEntry['changes'][number]): string {
  return [...new Set([before, after])].filter(Boolean).join(' → ');
}
