import { IS_PHONE_APP } from '../platform/device';
import { store } from '../store';

/** Makes the device's copy of a reply, or answers with undefined if there is to be none. */
export type Copier<Data, Input> = (data: Data, input: Input) => Data | undefined;

/**
 * Whether a copy is stored on the device, for use offline. Other people's pay, bank details and
 * scores are `never`; `ownOnPhones` stores a record only if its `employeeId` is the user's.
 */
export type Keep<Data, Input> = 'always' | 'ownOnPhones' | 'never' | Copier<Data, Input>;

/** Browsers get no copy even of the user's own: staff rooms share computers. */
export function ifOwnOnPhone<Data>(data: Data, employeeId: unknown): Data | undefined {
  const isOwn = employeeId === store.getState().account.profile?.employeeId;
  return IS_PHONE_APP && isOwn ? data : undefined;
}

export function copier<Data, Input>(keep: Keep<Data, Input>): Copier<Data, Input> {
  switch (keep) {
    case 'always':
      return data => data;
    case 'ownOnPhones':
      return data => ifOwnOnPhone(data, (data as { employeeId: string }).employeeId);
    case 'never':
      return () => undefined;
    default:
      return keep;
  }
}
