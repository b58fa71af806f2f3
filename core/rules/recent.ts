import { daysBetween, type IsoDate } from './dates';
import { formatDate } from './format';

/** "Today", "Yesterday" or "9 Feb 2027". */
export function formatRecent(date: IsoDate, today: IsoDate): string {
  return ['Today', 'Yesterday'][daysBetween(date, today)] ?? formatDate(date);
}
