import { stringify } from 'csv-stringify/sync';
import type { Download } from '@school-hr/core/contract/fields';

/** A string is always text, even "007" or "=1+1". An amount is a decimal string, written as a number. */
export type Cell = string | number | { amount: string } | null;

export interface Table {
  /** The file's name without its extension, in ASCII. */
  name: string;
  headings: readonly string[];
  rows: readonly (readonly Cell[])[];
}

/** Text that starts like this gets an apostrophe in front, so that no spreadsheet runs it. */
export const FORMULA_START = /^'*[=+\-@\t\r]/;

export function csvFile({ name, headings, rows }: Table): Download {
  // The library's own guard against formulas would also spoil negative amounts.
  const body = stringify([headings, ...rows], {
    bom: true,
    record_delimiter: 'windows',
    quoted_match: /[\r\n;]/,
    cast: {
      string: text => (FORMULA_START.test(text) ? `'${text}` : text),
      object: cell => String(cell.amount),
    },
  });
  return { fileName: `${name}.csv`, contentType: 'text/csv', body };
}
