import type { Reading } from '@school-hr/core/contract/attendance';
import type { LocationFault } from './types';

// Android would otherwise answer with a position of any age.
const FRESH = { enableHighAccuracy: true, maximumAge: 0, timeout: 20_000 };
const FAULT_BY_CODE: Record<number, LocationFault> = { 1: 'denied', 2: 'off' };

interface Locator {
  getCurrentPosition(
    found: (position: {
      coords: { latitude: number; longitude: number; accuracy: number };
      mocked?: boolean;
    }) => void,
    failed: (error: { code: number }) => void,
    options: typeof FRESH,
  ): void;
}

export function readFrom(
  locator: Locator,
  options?: Partial<typeof FRESH>,
): Promise<Reading | LocationFault> {
  return new Promise(resolve =>
    locator.getCurrentPosition(
      ({ coords, mocked }) =>
        resolve({
          lat: coords.latitude,
          lng: coords.longitude,
          accuracyM: coords.accuracy,
          mocked,
        }),
      ({ code }) => resolve(FAULT_BY_CODE[code] ?? 'weak'),
      { ...FRESH, ...options },
    ),
  );
}
