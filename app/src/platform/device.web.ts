export const IS_PHONE_APP = false;

export const OWN_SERVER = window.location.origin;

export const SETUP_KEY =
  window.location.pathname === '/setup' ? window.location.hash.slice(1) : null;

/** So that the next user does not land on the last one's screen. */
export function forgetAddress(): void {
  window.history.replaceState(null, '', '/');
}
