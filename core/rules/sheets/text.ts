/** A number comes only from a workbook, where it is exact whatever the way it is shown. */
export type SheetCell = string | number;

// Joiners (U+200C, U+200D) are left, since Indic and Persian spelling needs them.
const INVISIBLE = /[\u200b\u200e\u200f\u202a-\u202e\ufeff]/g;
const ALREADY_TIDY = /^(?:[!-~]+(?: [!-~]+)*)?$/;

/** Text as it looks: composed accents, single spaces, and nothing invisible. */
export function tidy(text: string): string {
  return text.length < 200 && ALREADY_TIDY.test(text)
    ? text
    : text.normalize('NFC').replace(INVISIBLE, '').replace(/\s+/g, ' ').trim();
}

/** The start of a cell, fit to show: no control characters, and no half of an emoji. */
export function excerpt(cell: SheetCell, length: number = 60): string {
  return String(cell)
    .slice(0, length)
    .replace(/[\p{Cc}\p{Cs}]/gu, '\ufffd');
}

/** Lower-case words without Latin accents or punctuation. */
export function wordsOf(text: string): string[] {
  return (
    text
      .normalize('NFKD')
      .replace(/[\u0300-\u036f]/g, '')
      .toLowerCase()
      .match(/[\p{L}\p{M}\p{N}]+/gu) ?? []
  );
}

/** What people type in a cell to say that it has no value. */
export function saysNothing(text: string): boolean {
  return /^(?:[-–—]+|n\/a|null)$/i.test(text);
}

/** What a spreadsheet leaves of a code that it takes for a number. */
export function withoutZeros(code: string): string {
  return code.replace(/^0+(?=\d+$)/, '');
}

interface NameParts {
  name?: string;
  firstName?: string;
  middleName?: string;
  lastName?: string;
}

function contains(whole: string, part: string): boolean {
  return wordsOf(part).every(word => wordsOf(whole).includes(word));
}

/** Beside only a first name or only a surname, a column headed "Name" may hold the other. */
export function fullName({ name, firstName, middleName, lastName }: NameParts): string | undefined {
  if (name && contains(name, firstName ?? lastName ?? '')) {
    return name;
  }
  const parts = [firstName ?? name, middleName, lastName ?? name];
  return parts.filter(part => part && !saysNothing(part)).join(' ') || undefined;
}
