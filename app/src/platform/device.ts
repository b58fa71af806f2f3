export const IS_PHONE_APP: boolean = true;

/** A phone has to be told which server is its school's. */
export const OWN_SERVER: string | null = null;

/** The key of the one-time set-up link that opened the app. Only a browser is opened by one. */
export const SETUP_KEY: string | null = null;

export function forgetAddress(): void {
  // A phone has no address bar.
}
