import { addDays, earlier, FOREVER, later, type IsoDate } from './dates';

export interface Tenure {
  exitDate: IsoDate | null;
  /** The last date on which the person can sign in and is expected to check in. */
  activeUntil: IsoDate;
}

export const STAYING: Tenure = { exitDate: null, activeUntil: FOREVER };

interface TenureChange {
  joinDate: IsoDate;
  exitDate?: IsoDate | null;
  status?: 'active' | 'inactive';
}

/**
 * An exit today or earlier ends sign-in at once, so that today is paid but never marked absent.
 * A later exit leaves the person active through their last day.
 */
export function changeTenure(current: Tenure, change: TenureChange, today: IsoDate): Tenure {
  const isActive = current.activeUntil >= today;
  let exitDate = change.exitDate === undefined ? current.exitDate : change.exitDate;
  if (change.status === 'inactive' && !change.exitDate) {
    if (!isActive) {
      return { exitDate: current.exitDate, activeUntil: current.activeUntil };
    }
    return { exitDate: later(today, change.joinDate), activeUntil: addDays(today, -1) };
  }
  if (change.status === 'active' && !isActive && exitDate === current.exitDate) {
    exitDate = null;
  }
  if (exitDate === null) {
    return STAYING;
  }
  if (exitDate === current.exitDate && change.status !== 'inactive') {
    return { exitDate, activeUntil: current.activeUntil };
  }
  return {
    exitDate,
    activeUntil: exitDate > today ? exitDate : earlier(exitDate, addDays(today, -1)),
  };
}
