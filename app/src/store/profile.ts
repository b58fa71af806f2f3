import { createContext, useContext } from 'react';
import type { Profile } from '@school-hr/core/contract/accounts';
import type { Action, Reach } from '@school-hr/core/contract/actions';
import { formatMoney } from '@school-hr/core/rules/format';
import type { Currency } from '@school-hr/core/rules/money';

export const ProfileContext = createContext<Profile | null>(null);

/** The signed-in user. `today` is the institution's date: never ask the device for it. */
export function useProfile(): Profile {
  const profile = useContext(ProfileContext);
  if (!profile) {
    throw new Error('Nobody is signed in');
  }
  return profile;
}

/** How far the user may take an action, if at all. The server decides; this only tidies screens. */
export function useReach(action: Action): Reach | undefined {
  return useProfile().can[action];
}

export function useCurrency(): Currency {
  const { currency, currencyDigits } = useProfile().institution;
  return { code: currency, digits: currencyDigits };
}

/** Formats the API's decimal strings in the institution's currency. */
export function useMoney(): (decimal: string) => string {
  const { currency } = useProfile().institution;
  return decimal => formatMoney(decimal, currency);
}
