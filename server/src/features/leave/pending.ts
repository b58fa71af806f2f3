import { sql } from '../../db/sql';

/**
 * A table of the requests that wait for a decision. `ask` is `leave`, `withdraw` or `shorten`, and
 * `new_end` is the last day that a shortening asks for.
 */
export const PENDING_LEAVE = sql`(
  select r.id, r.institution_id, r.employee_id, r.starts_on, r.ends_on, r.half, r.days,
    (select name from leave_types where id = r.type_id) as type_name,
    case when r.state = 'pending' then 'leave' when r.change_end is null then 'withdraw' else 'shorten' end as ask,
    r.change_end as new_end, coalesce(r.change_reason, r.reason) as reason,
    coalesce(r.change_asked_at, r.created_at) as asked_at
  from leave_requests r where r.state = 'pending' or r.change_state = 'pending')`;
