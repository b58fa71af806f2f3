import type { IsoMonth } from '../dates';
import { minorUnits, subtract, type Currency, type Money } from '../money';
import type { PayLine } from './lines';
import { figure } from './wording';

export interface Advance {
  id: string;
  amount: Money;
  instalment: Money;
  firstMonth: IsoMonth;
  /** By finalized runs. */
  recovered: Money;
}

export function instalmentLine(advance: Advance, currency: Currency): PayLine {
  const owed = subtract(advance.amount, advance.recovered);
  return {
    kind: 'deduction',
    source: 'advance',
    label: 'Advance recovery',
    amount: minorUnits(Math.min(advance.instalment, owed)),
    working: `${figure(advance.amount, currency)} at ${figure(advance.instalment, currency)} a month, with ${figure(owed, currency)} owed before this month`,
    refId: advance.id,
  };
}

/** Takes each recovery in turn from what is `available`, shrinking those that do not fit. */
export function fitRecoveries(
  recoveries: readonly PayLine[],
  available: Money,
  currency: Currency,
): PayLine[] {
  let room = Math.max(available, 0);
  return recoveries.flatMap(line => {
    const amount = minorUnits(Math.min(line.amount, room));
    room -= amount;
    if (amount === 0) {
      return [];
    }
    const rest = subtract(line.amount, amount);
    const note = rest ? `. Pay does not cover it all, so ${figure(rest, currency)} carries on` : '';
    return { ...line, amount, working: line.working + note };
  });
}
