import { plural } from '@school-hr/core/rules/format';
import { forgetAddress } from '../../platform/device';
import { ask } from '../../platform/dialog';
import { signOut } from '../../services/account';
import { store } from '../../store';

function warning(): string {
  const { typed, queue } = store.getState().drafts;
  const unsent = new Set([
    ...Object.keys(typed),
    ...queue.filter(({ state }) => state !== 'sent').map(({ key }) => key),
  ]);
  return unsent.size > 0
    ? `You will lose ${plural(unsent.size, 'unsent draft')} on this device.`
    : 'What this device has stored for you will be removed.';
}

export async function confirmSignOut(): Promise<void> {
  if (
    await ask({ title: 'Sign out?', message: warning(), action: 'Sign out', destructive: true })
  ) {
    await signOut();
    forgetAddress();
  }
}
