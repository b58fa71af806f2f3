import type { School } from '../server/test/school';
import { button, choose, expect, fill, openTab, press, seen, test, WIDE } from './support/fixtures';

/** Two leave requests and a correction, sent in that order. */
async function sendRequests(school: School) {
  const { id: typeId } = await school.admin.post('/leave-types', {
    name: 'Study leave',
    annualQuota: 10,
    paid: true,
  });
  const head = await school.hire({ role: 'branch_admin' });
  const meera = await school.hire({ name: 'Meera Nair' });
  const arjun = await school.hire({ name: 'Arjun Rao' });
  const plan = { typeId, start: '2027-02-08', end: '2027-02-10', reason: 'Exams' };
  const leave = await meera.post('/leave', plan);
  school.setClock('2027-02-01 09:40');
  await arjun.post('/leave', plan);
  await arjun.checkIn(800);
  school.setClock('2027-02-01 09:45');
  await arjun.post('/corrections', { date: '2027-02-01', reason: 'At the annexe' });
  return { head, meera, arjun, leave };
}

test('the tab counts what waits, a rejection needs a comment, and an approver can overrule', async ({
  school,
  signIn,
}) => {
  const { head, meera, arjun, leave } = await sendRequests(school);
  const page = await signIn(head);
  await openTab(page, 'Approvals, 3 waiting');

  await press(page, /^Meera Nair/);
  await press(page, 'Reject');
  await expect(seen(page, 'Give a reason')).toBeInViewport();
  await fill(page, { Comment: 'Inspection week' });
  await press(page, 'Reject');
  await expect(page.getByRole('tab', { name: 'Approvals, 2 waiting' })).toBeVisible();
  expect(await meera.get(`/leave/${leave.id}`)).toMatchObject({
    state: 'rejected',
    comment: 'Inspection week',
  });

  await choose(page, 'Corrections');
  await press(page, /At the annexe/);
  await expect(page).toHaveURL(/id=/);
  await page.reload();
  await choose(page, 'Present');
  await press(page, 'Approve');
  await expect(seen(page, 'Nothing is waiting')).toBeVisible();
  expect((await arjun.get('/attendance/today')).record.status).toBe('present');
});

test('the second of two approvers is told who decided', async ({ school, signIn }) => {
  const { head, leave } = await sendRequests(school);
  const page = await signIn(head, WIDE);
  await expect(button(page, 'Approvals')).toHaveAccessibleDescription('3');
  await press(page, 'Approvals');
  await press(page, /^Meera Nair/);
  await fill(page, { Comment: 'Enjoy it' });

  await school.admin.post(`/leave/${leave.id}/reject`, { comment: 'Not this week' });
  await press(page, 'Approve');

  await expect(seen(page, /Asha Menon.* already rejected/)).toBeVisible();
  await expect(button(page, 'Approve')).toHaveCount(0);
  await press(page, 'Close');
  await expect(seen(page, '2 waiting')).toBeVisible();
});

test('several are approved at once, past one that was cancelled meanwhile', async ({
  school,
  signIn,
}) => {
  const { head, meera, leave } = await sendRequests(school);
  const page = await signIn(head);
  await openTab(page, 'Approvals');
  await press(page, 'Select');
  await press(page, 'Select all');

  await page.context().setOffline(true);
  await press(page, 'Approve 3');
  await expect(seen(page, '0 of 3 approved')).toBeVisible();
  await press(page, 'OK');
  await page.context().setOffline(false);
  await expect(seen(page, /^Last updated/)).toBeVisible();

  await meera.post(`/leave/${leave.id}/cancel`);
  await press(page, 'Approve 3');
  await expect(seen(page, '2 of 3 approved')).toBeVisible();
  await expect(seen(page, /^Meera Nair: .*cancelled/)).toBeVisible();
  await press(page, 'OK');
  await expect(seen(page, 'Nothing is waiting')).toBeVisible();
});
