import { Passkey } from 'react-native-passkey';
import type { Authenticator } from './types';

const EXPLANATIONS: Record<string, string> = {
  NoCredentials: 'This phone has no passkey for your school. Sign in with a code, then add one.',
  CredentialAlreadyExists: 'This phone already has a passkey for your account.',
  NoCreateOption: 'Set a screen lock and turn on a password manager first.',
  BadConfiguration: 'This app is not set up for your school’s passkeys. Use a code instead.',
};

// The library rejects with a plain object.
function explain({ error, message }: { error: string; message: string }): null {
  if (error === 'UserCancelled') {
    return null;
  }
  throw new Error(EXPLANATIONS[error] ?? message);
}

export const authenticator: Authenticator = {
  isAvailable: () => Passkey.isSupported(),
  create: options => Passkey.create(options).catch(explain),
  sign: options => Passkey.get(options).catch(explain),
};
