import fc from 'fast-check';
import { expect, test } from 'vitest';
import { raised } from './rises';

test.each([
  [3_000_000, 20, 1, 3_600_000],
  [3_333_333, 3.5, 1, 3_450_000],
  [1_999_900, 2.5, 1, 2_049_898],
  [1_999_900, 2.5, 100, 2_049_900],
  [4_825_000, 5, 10_000, 5_070_000],
  [1_004_000, 0.01, 10_000, 1_004_000],
])('%i raised by %d per cent in steps of %i is %i', (gross, rise, step, expected) => {
  expect(raised(gross, rise, step)).toBe(expected);
});

test('a rise never lowers a salary, and lands within a step of the exact figure', () => {
  const steps = fc.constantFrom(1, 100, 10_000);
  fc.assert(
    fc.property(fc.nat(1e9), fc.integer({ min: 1, max: 100 }), steps, (gross, rise, step) => {
      const salary = raised(gross, rise, step);
      expect(salary).toBeGreaterThanOrEqual(gross);
      expect(Math.abs(salary - gross * (1 + rise / 100))).toBeLessThan(step);
    }),
    { seed: 1 },
  );
});
