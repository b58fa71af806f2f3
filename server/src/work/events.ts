import type { Work } from './work';

type Hear<Payload> = (work: Work, payload: Payload) => Promise<void>;

export interface Listener {
  event: object;
  hear: Hear<never>;
}

/**
 * How a later feature hears of an earlier one's change, inside the same transaction. Listeners run
 * in the order of the features, and one that throws undoes the change.
 */
export class DomainEvent<Payload> {
  listener(hear: Hear<Payload>): Listener {
    return { event: this, hear };
  }

  async emit(work: Work, payload: Payload): Promise<void> {
    for (const { event, hear } of work.runtime.features.flatMap(
      feature => feature.listeners ?? [],
    )) {
      if (event === this) {
        await (hear as Hear<Payload>)(work, payload);
      }
    }
  }
}
