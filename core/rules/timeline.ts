import { isSame } from './changes';
import type { IsoDate } from './dates';

/** One entry of a timeline: oldest first, each in force until the next starts. */
export interface Dated {
  startsOn: IsoDate;
}

export function inForce<T extends Dated>(timeline: readonly T[], date: IsoDate): T {
  for (let index = timeline.length - 1; index >= 0; index--) {
    const entry = timeline[index];
    if (entry && entry.startsOn <= date) {
      return entry;
    }
  }
  throw new RangeError(`Nothing is in force on ${date}`);
}

/**
 * Applies a change from a date and leaves earlier days as they were. Each field holds until a
 * later entry changes that same field, so a new week survives a transfer planned earlier.
 */
export function changeFrom<T extends Dated>(
  timeline: readonly T[],
  from: IsoDate,
  change: Partial<NoInfer<T>>,
): T[] {
  const replaced = inForce(timeline, from);
  const onward = [
    { ...replaced, startsOn: from },
    ...timeline.filter(entry => entry.startsOn > from).map(entry => ({ ...entry })),
  ];
  for (const key of Object.keys(change) as (keyof T)[]) {
    for (const entry of onward) {
      if (!isSame(entry[key], replaced[key])) {
        break;
      }
      Object.assign(entry, { [key]: change[key] });
    }
  }
  return [...timeline.filter(entry => entry.startsOn < from), ...onward];
}
