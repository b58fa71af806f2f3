import type { Posting } from './calendar';
import { addDays, earlier, FOREVER, later, type IsoDate } from './dates';
import { changeFrom, inForce } from './timeline';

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
  if (exitDate === current.exitDate && (change.status !== 'inactive' || !isActive)) {
    return { exitDate, activeUntil: current.activeUntil };
  }
  return {
    exitDate,
    activeUntil: exitDate > today ? exitDate : earlier(exitDate, addDays(today, -1)),
  };
}

/** Days between the join and exit dates on which someone is not employed. It may hold none. */
export interface BreakInService {
  start: IsoDate;
  returnsOn: IsoDate;
  /** The exit date, if sign-in ended on it. Coming back must not turn it into an absence. */
  exemptOn?: IsoDate;
}

type Service = Tenure & { joinDate: IsoDate };

const leftBeforeJoining = ({ joinDate, activeUntil }: Service): boolean =>
  activeUntil < addDays(joinDate, -1);

/** The break that a change of dates makes or undoes. A recruit who never starts is all break. */
export function breakInService(
  before: Service,
  after: Service,
  returnsOn: IsoDate | null,
): BreakInService | null {
  if (after.exitDate && leftBeforeJoining(after)) {
    return { start: after.joinDate, returnsOn: addDays(after.exitDate, 1) };
  }
  if (leftBeforeJoining(before)) {
    return { start: before.joinDate, returnsOn: returnsOn ?? before.joinDate };
  }
  const { exitDate, activeUntil } = before;
  if (!exitDate || !returnsOn) {
    return null;
  }
  const exemptOn = activeUntil < exitDate ? exitDate : undefined;
  return { start: addDays(exitDate, 1), returnsOn, exemptOn };
}

/** The postings with this break, which takes the place of any later one. */
export function withBreak(postings: readonly Posting[], gap: BreakInService): Posting[] {
  const { start, returnsOn, exemptOn } = gap;
  return [exemptOn ?? start, start, returnsOn]
    .reduce((timeline, cut) => changeFrom(timeline, cut, {}), postings)
    .map(posting => ({
      ...posting,
      onBreak: posting.startsOn < start ? posting.onBreak : posting.startsOn < returnsOn,
      checkInRequired: posting.checkInRequired && posting.startsOn !== exemptOn,
    }));
}

export function isEmployedOn(
  { joinDate, exitDate }: Pick<Service, 'joinDate' | 'exitDate'>,
  postings: readonly Posting[],
  date: IsoDate,
): boolean {
  return joinDate <= date && date <= (exitDate ?? FOREVER) && !inForce(postings, date).onBreak;
}
