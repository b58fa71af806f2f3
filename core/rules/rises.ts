import { minorUnits, type Money } from './money';
import { percent, ratio, rounded, times } from './payroll/exact';

/** A salary raised by a percentage and rounded once, to a multiple of `step` minor units. It never falls. */
export function raised(gross: Money, rise: number, step: number): Money {
  const steps = rounded(times(ratio(gross, step), percent(100 + rise)));
  return minorUnits(Math.max(gross, steps * step));
}
