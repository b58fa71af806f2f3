import { uniqueEmail } from '../server/test/school';
import {
  button,
  expect,
  fill,
  goOffline,
  openTab,
  press,
  seen,
  standAt,
  test,
} from './support/fixtures';
import { withPatience } from './support/patience';

test('an address that no institution knows is told so', async ({ signIn }) => {
  const page = await signIn({ email: uniqueEmail('stranger') });
  await expect(seen(page, 'Not registered with any institution')).toBeVisible();
});

test('a slow list shows that it is loading, and a failed one can be tried again', async ({
  school,
  server,
  signIn,
}) => {
  const { name } = await school.hire();
  const page = await signIn(school.admin);
  server.faults.push({
    on: 'GET /people',
    delayMs: 2000,
    status: 500,
    message: 'It broke.',
    times: 1,
  });
  await openTab(page, 'People');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await expect(seen(page, 'It broke.')).toBeVisible();
  await press(page, 'Try again');
  await expect(seen(page, name)).toBeVisible();
});

test('one 401 is mended by a refresh, and a second returns to sign-in', async ({
  school,
  server,
  signIn,
}) => {
  const { name } = await school.hire();
  const page = await signIn(school.admin);
  server.faults.push(
    { on: 'GET /people?', status: 401, times: 1 },
    { on: 'GET /people/', status: 401 },
  );
  await openTab(page, 'People');
  await seen(page, name).click();
  await expect(button(page, 'Send code')).toBeVisible();
  await expect(seen(page, 'Your sign-in has ended')).toBeVisible();
});

test('a 403 shows Access denied', async ({ school, server, signIn }) => {
  server.faults.push({ on: 'GET /dashboard', status: 403 });
  await expect(seen(await signIn(school.admin), 'Access denied')).toBeVisible();
});

for (const status of [403, 409, 500]) {
  test(`a save that meets a ${status} shows the message and keeps the entries`, async ({
    school,
    server,
    signIn,
  }) => {
    const { id } = await school.hire();
    const page = await signIn(school.admin);
    server.faults.push({ on: 'PATCH /people', status, message: 'Not this time.', times: 1 });
    await page.goto(`/people/${id}`);
    await press(page, 'Edit');
    await fill(page, { Designation: 'Dean' });
    await press(page, 'Save');
    await expect(seen(page, 'Not this time.')).toBeVisible();
    await press(page, 'Save');
    await expect(seen(page, 'Dean')).toBeVisible();
  });
}

test('a list outlives the connection, without its salaries, until sign-out', async ({
  school,
  signIn,
}) => {
  const { name } = await school.hire({ grossMonthly: '43210' });
  const page = await signIn(school.admin);
  const stored = () => page.evaluate(() => JSON.stringify(localStorage));
  await openTab(page, 'People');
  await expect.poll(stored).toContain(name);
  expect(await stored()).not.toContain('43210');

  await page.route('**/api/**', route => route.abort());
  await page.reload();
  await expect(seen(page, /No connection · Last updated/)).toBeVisible();
  await expect(seen(page, name)).toBeVisible();

  await page.unrouteAll();
  await press(page, 'Account menu');
  await press(page, 'Sign out');
  await page
    .getByRole('dialog', { name: 'Sign out?' })
    .getByRole('button', { name: 'Sign out' })
    .click();
  await expect(button(page, 'Send code')).toBeVisible();
  await expect(seen(page, 'Your sign-in has ended')).toBeHidden();
  await expect.poll(stored).not.toContain(name);
});

test('a Wi-Fi login page is No connection, and check-in retries until it is past', async ({
  school,
  signIn,
}) => {
  const teacher = await school.hire();
  school.setClock('2027-02-01 09:00');
  const page = await withPatience(await signIn(teacher));
  await standAt(page, 50);
  await page.route('**/check-in', route =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Guest Wi-Fi</h1>' }),
  );
  await press(page, 'Check in');
  await expect(seen(page, 'No connection')).toBeVisible();
  await page.unrouteAll();
  await standAt(page, 60);
  await expect(page.getByRole('dialog', { name: 'Present' })).toBeVisible();
});

test('the web app opens offline, with its cached lists', async ({ school, signIn }) => {
  await school.hire({ name: 'Kavitha Raman' });
  const page = await signIn(school.admin);
  await openTab(page, 'People');
  await expect(seen(page, 'Kavitha Raman')).toBeVisible();

  await goOffline(page);
  await page.reload();

  await expect(seen(page, 'Kavitha Raman')).toBeVisible();
  await expect(seen(page, /No connection/)).toBeVisible();
  await openTab(page, 'More');
  await expect(seen(page, 'Sign out')).toBeVisible();
});
