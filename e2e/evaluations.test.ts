import { startCycle } from '../server/test/evaluations';
import { button, choose, expect, fill, openTab, press, seen, test, WIDE } from './support/fixtures';
import { withPatience } from './support/patience';
import { give } from './support/scores';

test('from a self-review and “Submit and next” to the teacher’s acknowledgement', async ({
  school,
  signIn,
}) => {
  const { principal, teacher, cycle, path } = await startCycle(school, { selfReview: true });
  const hers = await signIn(teacher);
  await openTab(hers, 'More');
  await press(hers, 'My evaluations');
  await press(hers, /1 evaluation form to fill/);
  await press(hers, /Your self-review Teacher/);
  await give(hers, { Teaching: 3, Conduct: 3 });
  await press(hers, 'Submit');
  await expect(seen(hers, '1 of 1 submitted')).toBeVisible();

  const his = await signIn(principal);
  await his.goto(`/scoring/${cycle.id}`);
  await press(his, /Harini/);
  await give(his, { Teaching: 3, Conduct: 4 });
  await press(his, 'Submit and next');
  await expect(his.getByRole('heading', { name: 'Meera' })).toBeVisible();
  await give(his, { Teaching: 4, Conduct: 5 });
  await press(his, 'Add a comment on Teaching');
  await press(his, 'Add a goal');
  await fill(his, { 'Comment on Teaching': 'Clear lessons', 'Goal 1': 'Lead the science fair' });
  await press(his, 'Submit');
  await expect(seen(his, '2 of 3 submitted')).toBeVisible();
  await hers.goto('/evaluations');
  await expect(seen(hers, 'No results yet')).toBeVisible();

  await his.goto(path);
  await withPatience(hers);
  await press(his, 'Release branch');
  await press(his, 'Release');
  await seen(hers, 'Your result for Spring review is ready.').click();
  await expect(hers.getByRole('img', { name: 'Total 4.4 out of 5' })).toBeVisible();
  await expect(seen(hers, '“Clear lessons”')).toBeVisible();
  await expect(seen(hers, 'Lead the science fair')).toBeVisible();
  await press(hers, 'Acknowledge');
  await fill(hers, { 'Your reply (optional)': 'Glad to.' });
  await press(hers, 'Confirm');
  await expect(seen(hers, 'Acknowledged 31 Jan 2027')).toBeVisible();

  await press(his, '1 Acknowledged');
  await press(his, /Meera.*Replied/);
  await press(his, /^Daniel/);
  await expect(seen(his, 'Glad to.')).toBeVisible();
});

test('a draft saves itself, and neither a blank nor a failure loses what was entered', async ({
  school,
  server,
  signIn,
}) => {
  const { admin, teacher, cycle } = await startCycle(school);
  const page = await signIn(admin);
  await page.goto(`/scoring/${cycle.id}`);
  await press(page, /Meera/);
  await give(page, { Teaching: 4 });
  await press(page, 'Back');
  await press(page, /Meera.*Draft/);
  await fill(page, { 'Overall comment': 'A good term' });
  await expect(seen(page, 'Draft saved')).toBeVisible();
  await page.reload();
  await expect(page.getByLabel('Overall comment')).toHaveValue('A good term');
  await press(page, 'Submit and next');
  await expect(seen(page, 'Choose a score')).toBeVisible();

  server.faults.push({ on: 'POST /evaluations', status: 500, message: 'The disk is full.' });
  await give(page, { Conduct: 5 });
  await press(page, 'Submit and next');
  await expect(seen(page, 'The disk is full.')).toBeVisible();
  await press(page, 'Back');
  await expect(seen(page, 'Leave without saving?')).toBeVisible();
  await press(page, 'Cancel');
  server.faults.length = 0;
  await press(page, 'Submit and next');
  await expect(page.getByRole('heading', { name: 'Daniel' })).toBeVisible();
  expect((await admin.get(`/evaluations?employeeId=${teacher.id}`)).items).toMatchObject([
    { total: 4.4, comment: 'A good term', submitted: true },
  ]);
});

test('an Admin names an evaluator, returns their form, releases, amends and exports', async ({
  school,
  signIn,
}) => {
  const { admin, head, teacher, path, score } = await startCycle(school);
  const page = await signIn(admin, WIDE);
  await page.goto(path);
  await press(page, 'Name evaluator');
  await page.getByRole('searchbox').fill('harini');
  await press(page, /Harini/);
  await withPatience(page);
  await choose(page, 'Science');
  await press(page, 'Name evaluator');
  await expect(seen(page, 'Named for 1 person')).toBeVisible();

  const form = `/evaluations/${(await score(head, teacher, [2, 2])).id}`;
  await page.goto(form);
  await press(page, 'Return');
  await fill(page, { 'What should change?': 'Look again at teaching' });
  await press(page, 'Return');
  await expect(seen(page, 'Not submitted')).toBeVisible();
  const heads = await signIn(head);
  await heads.goto(form);
  await expect(seen(heads, 'Look again at teaching')).toBeVisible();
  await give(heads, { Teaching: 4 });
  await withPatience(heads);
  await press(heads, 'Submit');
  await expect(seen(heads, 'Submitted for Meera')).toBeVisible();

  await page.goto(path);
  await press(page, 'Release cycle');
  await press(page, 'Release');
  await expect(button(page, 'Reopen')).toBeVisible();
  const download = page.waitForEvent('download');
  await press(page, 'Export CSV');
  expect((await download).suggestedFilename()).toBe('evaluations-2027-03-31.csv');

  await page.goto(form);
  await press(page, 'Amend');
  await give(page, { Conduct: 5 });
  await press(page, 'Save');
  await expect(seen(page, 'Give a reason')).toBeVisible();
  await fill(page, { Reason: 'The complaint was withdrawn' });
  await press(page, 'Save');
  await expect(button(page, 'It was 3.2 before')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Total 4.4 out of 5' })).toBeVisible();
});

test('a Branch Admin who opens their own unreleased evaluation by link is denied', async ({
  school,
  signIn,
}) => {
  const { admin, principal, score } = await startCycle(school);
  const { id } = await score(admin, principal, [2, 2]);
  const page = await signIn(principal);
  await page.goto(`/evaluations/${id}`);
  await expect(seen(page, 'Access denied')).toBeVisible();
});

test('a cycle starts from an earlier one, for one department, and is edited and deleted', async ({
  school,
  signIn,
}) => {
  const { admin } = await startCycle(school);
  const page = await signIn(admin);
  await page.goto('/cycles');
  await press(page, 'New cycle');
  await choose(page, 'Teaching staff');
  await expect(page.getByLabel('Criterion 5', { exact: true })).toHaveValue('Professional conduct');
  await choose(page, 'Spring review');
  await press(page, 'Remove criterion 1');
  await press(page, 'Add a criterion');
  await press(page, 'What 1 to 5 mean');
  await fill(page, { Name: 'Labs', 'Criterion 2': 'Safety', '5 · Outstanding': 'No accidents' });
  await page.getByRole('switch', { name: 'Every department' }).click();
  await page.getByRole('checkbox', { name: 'Science' }).click();
  await press(page, 'Save');
  await expect(seen(page, '0 of 2 scored')).toBeVisible();
  const path = new URL(page.url()).pathname;
  expect((await admin.get(path)).criteria).toEqual([
    { name: 'Conduct', weight: 40 },
    { name: 'Safety', weight: 60, levels: ['', '', '', '', 'No accidents'] },
  ]);

  await press(page, 'Edit cycle');
  await fill(page, { Name: 'Lab review' });
  await press(page, 'Save');
  await expect(seen(page, 'Lab review')).toBeVisible();
  await press(page, 'Edit cycle');
  await press(page, 'Delete');
  await page.getByRole('dialog', { name: /\?$/ }).getByRole('button', { name: 'Delete' }).click();
  await expect(button(page, 'New cycle')).toBeVisible();
  expect((await admin.try.get(path)).status).toBe(404);
});
