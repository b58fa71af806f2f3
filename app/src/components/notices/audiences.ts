import type { Audience, Notice } from '@school-hr/core/contract/notices';

export const AUDIENCE_NAMES: Record<Audience, string> = {
  all: 'Everyone',
  branch: 'Whole branch',
  teachers: 'Teachers',
  students: 'Students',
};

export function addressOf({ audience, branchName }: Notice): string {
  const who = AUDIENCE_NAMES[audience === 'branch' ? 'all' : audience];
  return branchName ? `${who} at ${branchName}` : who;
}
