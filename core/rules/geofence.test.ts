import fc from 'fast-check';
import { expect, test } from 'vitest';
import { distanceBetween, parsePoint } from './geofence';

test.each([
  [{ lat: 24, lng: 72 }, { lat: 24.0018, lng: 72 }, 200],
  [{ lat: 24, lng: 72 }, { lat: 24.00181, lng: 72 }, 201],
  [{ lat: 0, lng: 179.9995 }, { lat: 0, lng: -179.9995 }, 111],
])('%o to %o is %i m', (from, to, metres) => {
  expect(distanceBetween(from, to)).toBe(metres);
});

test('a distance is the same both ways and at most half the globe', () => {
  const degrees = max => fc.double({ min: -max, max, noNaN: true });
  const point = fc.record({ lat: degrees(90), lng: degrees(180) });
  fc.assert(
    fc.property(point, point, (a, b) => {
      expect(distanceBetween(a, b)).toBe(distanceBetween(b, a));
      expect(distanceBetween(a, b)).toBeLessThanOrEqual(20_015_087);
    }),
    { seed: 1 },
  );
});

test.each([
  ['13.08, 80.27', { lat: 13.08, lng: 80.27 }],
  [' (-33.9 18.4) ', { lat: -33.9, lng: 18.4 }],
  ['51.5° N, 0.12° W', { lat: 51.5, lng: -0.12 }],
  ['95, 80', null],
  ['Chennai', null],
])('%j reads as %o', (text, point) => {
  expect(parsePoint(text)).toEqual(point);
});
