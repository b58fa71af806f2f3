import { forgetAddress } from '../../platform/device';
import { ask } from '../../platform/dialog';
import { signOut } from '../../services/account';

export async function confirmSignOut(): Promise<void> {
  const message = 'What this device has stored for you will be removed.';
  if (await ask({ title: 'Sign out?', message, action: 'Sign out', destructive: true })) {
    await signOut();
    forgetAddress();
  }
}
