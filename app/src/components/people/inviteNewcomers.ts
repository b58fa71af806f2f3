import { plural } from '@school-hr/core/rules/format';
import { showBanner } from '../../platform/banner';
import { ask } from '../../platform/dialog';
import { invite } from '../../services/people';

export async function inviteNewcomers(count: number, branchId?: string): Promise<void> {
  const title = `Invite ${plural(count, 'person', 'people')}?`;
  const message = 'Everyone who has never signed in gets an e-mail that says how.';
  if (await ask({ title, message, action: 'Send' })) {
    const { invited } = await invite({ branchId });
    showBanner({ title: `${plural(invited, 'invitation')} on the way` });
  }
}
