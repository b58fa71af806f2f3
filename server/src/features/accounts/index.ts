import { conflict } from '../../errors';
import type { Feature } from '../../feature';
import { forgetExpired } from './housekeeping';
import { endpoints } from './routes';

export { signInAs } from './delivery';
export { institutionFounded } from './events';
export { addInstitution, issueSetupLink } from './setup';
export { beginSignIn } from './signIns';

export const accounts: Feature = {
  endpoints,
  dailyJobs: [forgetExpired],
  constraints: {
    users_email_key: conflict('That e-mail address is already in use.', 'email'),
    passkeys_credential_id_key: conflict('That passkey has already been added.'),
  },
};
