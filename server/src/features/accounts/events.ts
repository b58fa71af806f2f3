import { DomainEvent } from '../../work/events';

/** `work.institution` and its first Admin have just been inserted. */
export const institutionFounded = new DomainEvent<void>();
