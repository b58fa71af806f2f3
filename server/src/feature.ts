import type { Refusal } from './errors';
import type { Endpoint } from './http/endpoint';
import type { Listener } from './work/events';
import type { Work } from './work/work';

/** What a feature adds to the server. */
export interface Feature {
  endpoints: readonly Endpoint[];
  listeners?: readonly Listener[];
  /**
   * Run for each institution at start and whenever its date changes, each in a transaction and in
   * one process at a time. Each must be safe to repeat, and must catch up on days it missed.
   */
  dailyJobs?: readonly ((work: Work) => Promise<void>)[];
  /** What to answer when the database refuses a write, by the constraint's name. */
  constraints?: Readonly<Record<string, Refusal>>;
}
