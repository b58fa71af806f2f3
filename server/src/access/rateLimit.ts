import { MINUTE_MS } from '@school-hr/core/rules/dates';
import { sql, type Queryable } from '../db/sql';
import { Refusal } from '../errors';

/** At most `most` hits per key in a window, counted in the database so that processes share it. */
export class RateLimit {
  constructor(
    private readonly name: string,
    private readonly most: number,
    private readonly minutes: number,
  ) {}

  /** Counts a hit, and says whether it was within the limit. */
  async allows(db: Queryable, key: string, now: Date): Promise<boolean> {
    const resetsAt = new Date(now.getTime() + this.minutes * MINUTE_MS);
    const { hits } = await db.one<{ hits: number }>(sql`
      insert into rate_limits as r values (${`${this.name}:${key}`}, 1, ${resetsAt})
      on conflict (key) do update set
        hits = case when r.resets_at > ${now} then r.hits + 1 else 1 end,
        resets_at = case when r.resets_at > ${now} then r.resets_at else excluded.resets_at end
      returning hits`);
    return hits <= this.most;
  }

  async enforce(db: Queryable, key: string, now: Date): Promise<void> {
    if (!(await this.allows(db, key, now))) {
      throw new Refusal(
        429,
        'too_many',
        `Too many tries. Wait ${this.minutes} minutes and try again.`,
      );
    }
  }

  /** Takes back a hit that came to nothing. */
  async refund(db: Queryable, key: string): Promise<void> {
    await db.run(sql`update rate_limits set hits = hits - 1 where key = ${`${this.name}:${key}`}`);
  }

  async forget(db: Queryable, key: string): Promise<void> {
    await db.run(sql`delete from rate_limits where key = ${`${this.name}:${key}`}`);
  }
}
