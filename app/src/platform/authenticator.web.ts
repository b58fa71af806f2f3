import type { Authenticator } from './types';

const EXPLANATIONS: Record<string, string> = {
  InvalidStateError: 'This device already has a passkey for your account.',
  SecurityError: 'Passkeys work only at your school’s usual web address. Use a code here.',
};

function explain({ name, message }: Error): null {
  // Browsers do not tell a cancelled prompt from a missing passkey.
  if (name === 'NotAllowedError' || name === 'AbortError') {
    return null;
  }
  throw new Error(EXPLANATIONS[name] ?? message);
}

export const authenticator: Authenticator = {
  isAvailable: () => 'PublicKeyCredential' in window,
  async create(optionsJSON) {
    const { startRegistration } = await import('@simplewebauthn/browser');
    return startRegistration({ optionsJSON }).catch(explain);
  },
  async sign(optionsJSON) {
    const { startAuthentication } = await import('@simplewebauthn/browser');
    return startAuthentication({ optionsJSON }).catch(explain);
  },
};
