import { sql } from '../../../db/sql';
import type { Work } from '../../../work/work';
import type { Row } from '../importer';
import type { Review } from '../review';

interface WithEmail {
  email: string | null;
}

/** Makes a check that a row's e-mail is in no earlier row, and is nobody's but `userId`'s. */
export async function emailCheck(
  { db }: Work,
  rows: readonly Row<WithEmail>[],
  review: Pick<Review<WithEmail>, 'isFirst' | 'problem'>,
): Promise<(row: Row<WithEmail>, userId?: string | null) => void> {
  const emails = rows.flatMap(({ values }) => values.email ?? []);
  const users = await db.all<{ id: string; email: string }>(
    sql`select id, email from users join unnest(${emails}::text[]) as given(email) using (email)`,
  );
  const holders = new Map(users.map(user => [user.email, user.id]));
  return (row, userId) => {
    const { email } = row.values;
    if (email && review.isFirst(row, 'email', email) && (holders.get(email) ?? userId) !== userId) {
      review.problem(row, 'email', 'Someone else already has that e-mail address.');
    }
  };
}
