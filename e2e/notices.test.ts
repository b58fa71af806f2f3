import { choose, expect, fill, openTab, press, seen, test } from './support/fixtures';
import { withPatience } from './support/patience';

test('a notice shows its reach, arrives as a banner, and can be edited and deleted', async ({
  school,
  signIn,
}) => {
  const teacher = await signIn(await school.hire());
  const admin = await signIn(school.admin);
  await openTab(admin, 'More');
  await press(admin, 'Notices');
  await press(admin, 'New notice');
  await fill(admin, { Title: 'Staff meeting', Message: '<b>Room 4</b> at three.' });
  await choose(admin, 'Teachers');
  await expect(seen(admin, 'Reaches 2 staff and 0 students')).toBeVisible();
  await withPatience(teacher);
  await press(admin, 'Post');

  await seen(teacher, 'Notice: Staff meeting').click();
  await expect(teacher.getByRole('dialog')).toContainText('<b>Room 4</b> at three.');

  await press(admin, 'Edit Staff meeting');
  await fill(admin, { Title: 'Meeting moved' });
  await press(admin, 'Save');
  await press(admin, 'Edit Meeting moved');
  await press(admin, 'Delete');
  await expect(seen(admin, 'Delete this notice?')).toBeVisible();
  await press(admin, 'Delete');
  await expect(seen(admin, 'No notices yet')).toBeVisible();
});
