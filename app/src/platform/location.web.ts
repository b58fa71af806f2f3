import type { Reading } from '@school-hr/core/contract/attendance';
import { ask } from './dialog';
import { readFrom } from './position';
import type { LocationFault } from './types';

// A browser does not say that it was given only an approximate position, but this much blur shows it.
const BLURRED_M = 1500;

export async function locate(): Promise<Reading | LocationFault> {
  const reading = window.isSecureContext ? await readFrom(navigator.geolocation) : 'insecure';
  return typeof reading !== 'string' && reading.accuracyM >= BLURRED_M ? 'approximate' : reading;
}

export const HOW_TO_ALLOW = 'Select the icon beside the address bar and allow Location.';

/** A page cannot open the browser's settings, so this says where they are. */
export function openLocationSettings(): Promise<unknown> {
  return ask({
    title: 'Location settings',
    message: [
      'Chrome, Edge and Firefox: select the icon to the left of the address, then allow Location.',
      'Safari on iPhone: open the page menu, then Website Settings, Location, Allow.',
      'In the device’s own settings, switch Location on and give the browser precise location.',
    ].join('\n\n'),
  });
}
