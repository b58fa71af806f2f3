import { randomUUID } from 'node:crypto';
import { describe, expect, test, vi } from 'vitest';
import { API_PREFIX } from '@school-hr/core/contract/route';
import { newSchool, server } from '../../../test/harness';
import { foundSchool, type School } from '../../../test/school';
import { startServer } from '../../../test/server';
import { sql } from '../../db/sql';
import { EVERYONE, notify } from '../../work/notifications';
import { beginWork, INSTITUTION, transact, type Institution, type Work } from '../../work/work';
import { beginSignIn } from '../accounts';

async function inTransaction(school: School, change: (work: Work) => unknown) {
  const { institution } = await server.db.one<{ institution: Institution }>(
    sql`select ${INSTITUTION} as institution from institutions i where id = ${school.id}`,
  );
  await transact(beginWork(server.runtime, institution), async work => change(work));
}

const notice = (text: string, userIds: string[]) =>
  ({ kind: 'notice_posted', refId: randomUUID(), text, userIds }) as const;

async function schoolWithTeacher() {
  const school = await newSchool();
  const teacher = await school.hire({ checkInRequired: false });
  const tell = (...texts: string[]) =>
    inTransaction(school, work => texts.map(text => notify(work, notice(text, [teacher.userId]))));
  return { school, teacher, tell };
}

const textsOf = (page: { items: { text: string }[] }) => page.items.map(item => item.text);

const pollsHeld = (userId: string, count: number, { runtime } = server) =>
  vi.waitFor(() => expect(runtime.doorbell.listenerCount(userId)).toBe(count), 20_000);

describe('the list', () => {
  test('is the user’s own, newest first, on the school’s clock', async () => {
    const { school, teacher, tell } = await schoolWithTeacher();
    await tell('first', 'second');

    const { items } = await teacher.get('/notifications');

    expect(items).toMatchObject([
      { text: 'second', userId: teacher.userId, read: false, date: '2027-01-31', time: '08:00' },
      { text: 'first', kind: 'notice_posted', createdAt: '2027-01-31T02:30:00.000Z' },
    ]);
    expect((await school.admin.get('/notifications')).items).toEqual([]);
  });

  test('gives exactly what is newer for the cursor of an empty, a full or a partial reply', async () => {
    const { teacher, tell } = await schoolWithTeacher();
    const since = (page: { nextCursor: string }) =>
      teacher.get(`/notifications?since=${page.nextCursor}`);
    const empty = await teacher.get('/notifications');
    await tell('a', 'b');
    const full = await teacher.get('/notifications');
    const partial = await teacher.get('/notifications?limit=1');
    const nothingNew = await since(full);
    await tell('c');

    expect(nothingNew.items).toEqual([]);
    expect(textsOf(await since(empty))).toEqual(['c', 'b', 'a']);
    for (const page of [full, partial, nothingNew]) {
      expect(textsOf(await since(page))).toEqual(['c']);
    }
  });

  test('catches up a backlog longer than a page without a gap', async () => {
    const { teacher, tell } = await schoolWithTeacher();
    const start = await teacher.get('/notifications');
    await tell('a', 'b', 'c');

    const first = await teacher.get(`/notifications?limit=2&since=${start.nextCursor}`);
    const second = await teacher.get(`/notifications?limit=2&since=${first.nextCursor}`);

    expect([textsOf(first), textsOf(second)]).toEqual([['b', 'a'], ['c']]);
  });

  test.each([
    ['limit=2', 'edcba'],
    ['limit=5', 'edcba'],
    ['limit=2&since=0', 'badce'],
  ])('pages to an end like any other list, with %s', async (query, order) => {
    const { teacher, tell } = await schoolWithTeacher();
    await tell(...'abcde');

    const seen = [];
    for (let cursor = ''; cursor !== null;) {
      const page = await teacher.get(`/notifications?${query}&cursor=${cursor}`);
      seen.push(...textsOf(page));
      cursor = page.nextCursor;
    }

    expect(seen.join('')).toBe(order);
  });

  test('skips nothing and repeats nothing while many transactions commit', async () => {
    const { teacher, tell } = await schoolWithTeacher();
    const sent = Array.from({ length: 100 }, (_, index) => String(index));
    const sending = Promise.all(sent.map(text => tell(text))).then(() => tell('last'));

    const seen: string[] = [];
    for (let since = '0'; !seen.includes('last');) {
      const page = await teacher.get(`/notifications?wait=20&since=${since}`);
      seen.push(...textsOf(page));
      since = page.nextCursor;
    }
    await sending;

    expect(seen.sort()).toEqual([...sent, 'last'].sort());
  });

  test.each(['since=yesterday', 'cursor=1-2-3', 'wait=61', 'wait=-1'])(
    'refuses %s',
    async query => {
      const { admin } = await newSchool();
      const { status, body } = await admin.try.get(`/notifications?${query}`);
      expect([status, Object.keys(body.fields)]).toEqual([422, [query.split('=')[0]]]);
    },
  );
});

describe('a held poll', () => {
  test('holds no database connection, and answers when its user is one of hundreds notified', async () => {
    const { school, teacher } = await schoolWithTeacher();
    const polls = Array.from({ length: 60 }, () => teacher.get('/notifications?since=0&wait=60'));
    await pollsHeld(teacher.userId, 60);

    const crowd = [...Array.from({ length: 500 }, () => randomUUID()), teacher.userId];
    await inTransaction(school, work => notify(work, notice('Sports day', crowd)));

    expect((await Promise.all(polls)).flatMap(textsOf)).toEqual(Array(60).fill('Sports day'));
    await pollsHeld(EVERYONE, 0);
  });

  test('goes on waiting after a ring that brought nothing', async () => {
    const { teacher, tell } = await schoolWithTeacher();
    const held = teacher.get('/notifications?since=0&wait=60');
    await pollsHeld(teacher.userId, 1);

    server.runtime.doorbell.emit(EVERYONE);
    await teacher.get('/me');
    await tell('at last');

    expect(textsOf(await held)).toEqual(['at last']);
  });

  test('ends empty, with the same cursor, when the wait is over', async () => {
    const { teacher } = await schoolWithTeacher();
    expect(await teacher.get('/notifications?since=7&wait=0.05')).toEqual({
      items: [],
      nextCursor: '7',
    });
  });

  test('ends when the client leaves', async () => {
    const { teacher } = await schoolWithTeacher();
    const { accessToken } = await beginSignIn(server.runtime, teacher.email, 'Test');
    const leaving = new AbortController();
    const held = fetch(`${server.url}${API_PREFIX}/notifications?wait=60`, {
      headers: { Authorization: `Bearer ${accessToken}` },
      signal: leaving.signal,
    });
    await pollsHeld(teacher.userId, 1);

    leaving.abort();

    await expect(held).rejects.toThrow();
    await pollsHeld(teacher.userId, 0);
  });

  test('is answered when the server stops', async () => {
    const other = await startServer();
    const teacher = await (await foundSchool(other)).hire();
    const held = teacher.get('/notifications?wait=60');
    await pollsHeld(teacher.userId, 1, other);

    await other.stop();

    expect(await held).toEqual({ items: [], nextCursor: '0' });
  });
});

describe('reading', () => {
  test('one, then all, lowers the unread count', async () => {
    const { teacher, tell } = await schoolWithTeacher();
    await tell('a', 'b', 'c');
    const [{ id }] = (await teacher.get('/notifications')).items;

    expect(await teacher.post(`/notifications/${id}/read`)).toMatchObject({ id, read: true });
    expect(await teacher.get('/notifications/unread')).toEqual({ unread: 2 });
    await teacher.post('/notifications/read');
    expect(await teacher.get('/notifications/unread')).toEqual({ unread: 0 });
  });

  test('someone else’s is 403 even for the Admin, and 404 from another institution', async () => {
    const { school, teacher, tell } = await schoolWithTeacher();
    const stranger = (await newSchool()).admin;
    await tell('private');
    const [{ id }] = (await teacher.get('/notifications')).items;

    expect((await school.admin.try.post(`/notifications/${id}/read`)).status).toBe(403);
    expect((await stranger.try.post(`/notifications/${id}/read`)).status).toBe(404);
    await school.admin.post('/notifications/read');
    expect(await teacher.get('/notifications/unread')).toEqual({ unread: 1 });
  });
});

describe('forgetting', () => {
  test('happens after 90 days', async () => {
    const { school, teacher, tell } = await schoolWithTeacher();
    await tell('January');
    school.setClock('2027-02-02');
    await tell('February');

    await school.advanceTo('2027-05-02');

    expect(textsOf(await teacher.get('/notifications'))).toEqual(['February']);
  });

  test('happens when the employee is deleted', async () => {
    const { school, teacher, tell } = await schoolWithTeacher();
    await tell('Welcome');

    await school.admin.delete(`/people/${teacher.id}`);

    expect(
      await server.db.all(sql`select 1 from notifications where user_id = ${teacher.userId}`),
    ).toEqual([]);
  });
});
