/** Equal for spellings of one class, such as "7 a" and "07 A", and sorted as people count. */
export function classKey(name: string): string {
  return name
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/\d+/g, digits => digits.padStart(6, '0'));
}

/** To one decimal place, of the marked days only: an unmarked day is not an absence. */
export function attendancePercent(present: number, marked: number): number | null {
  return marked === 0 ? null : Math.round((present * 1000) / marked) / 10;
}
