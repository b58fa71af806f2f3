import type { Page } from '@playwright/test';
import type { School } from '../server/test/school';
import type { TestServer } from '../server/test/server';
import { button, expect, openTab, press, seen, test } from './support/fixtures';
import { withPatience } from './support/patience';

const postNotice = (school: School, title: string) =>
  school.admin.post('/notices', { title, body: `All about ${title}.`, audience: 'all' });

const listening = (server: TestServer, { userId }: { userId: string }) =>
  expect.poll(() => server.runtime.doorbell.listenerCount(userId)).toBe(1);

const banner = (page: Page) => page.getByRole('status').getByRole('button').first();

test('a request reaches the approver’s open list, and the decision reaches the applicant', async ({
  school,
  server,
  signIn,
}) => {
  const { id: typeId } = await school.admin.post('/leave-types', {
    name: 'Study leave',
    annualQuota: 10,
    paid: true,
  });
  const head = await school.hire({ role: 'branch_admin' });
  const teacher = await school.hire({ name: 'Meera Nair' });
  const office = await withPatience(await signIn(head));
  const phone = await withPatience(await signIn(teacher));
  await openTab(office, 'Approvals');
  await listening(server, head);
  await listening(server, teacher);

  const { id } = await teacher.post('/leave', {
    typeId,
    start: '2027-02-08',
    end: '2027-02-08',
    reason: 'Dentist',
  });

  await expect(banner(office)).toContainText('Meera Nair');
  await expect(banner(office)).not.toContainText('Dentist');
  await expect(seen(office, '1 waiting')).toBeVisible();
  await banner(office).click();
  await press(office, 'Approve');

  await banner(phone).click();
  await expect(phone).toHaveURL(new RegExp(`/leave/requests/${id}`));
  await expect.poll(() => teacher.get('/notifications/unread')).toEqual({ unread: 0 });
});

test('the bell counts what is unread, and the center opens a record and marks the rest read', async ({
  school,
  signIn,
}) => {
  const teacher = await school.hire();
  await postNotice(school, 'Sports day');
  await postNotice(school, 'Fire drill');
  const page = await signIn(teacher);

  await press(page, 'Notifications, 2 unread');
  await expect(banner(page)).toHaveCount(0);
  await press(page, /Sports day/);
  await expect(seen(page, 'All about Sports day.')).toBeVisible();
  await page.goBack();
  await expect(seen(page, '1 unread')).toBeVisible();
  await expect(button(page, 'Show more')).toHaveCount(0);

  await press(page, 'Mark all read');
  await press(page, 'Back');
  await expect(button(page, 'Notifications')).toBeVisible();
});

test('a banner leaves the header free, and can be dismissed', async ({
  school,
  server,
  signIn,
}) => {
  const teacher = await school.hire();
  const page = await withPatience(await signIn(teacher));
  const menu = (await button(page, 'Account menu').boundingBox())!;
  await listening(server, teacher);

  await postNotice(school, 'Sports day');

  expect((await banner(page).boundingBox())!.y).toBeGreaterThan(menu.y + menu.height);
  await press(page, 'Dismiss');
  await expect(banner(page)).toHaveCount(0);
  await expect(button(page, 'Notifications, 1 unread')).toBeVisible();
});
