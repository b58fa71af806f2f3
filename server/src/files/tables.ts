import { stringify } from 'csv-stringify/sync';
import type { Cell as SheetCell } from 'write-excel-file/node';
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

function xlsxCell(cell: Cell): SheetCell {
  if (typeof cell === 'string') {
    // The text format keeps "007" as it is even when someone edits the cell.
    return { type: String, value: cell, format: '@' };
  }
  if (cell === null || typeof cell === 'number') {
    return cell;
  }
  const decimals = cell.amount.replace(/^[^.]*/, '').replace(/\d/g, '0');
  return { type: Number, value: Number(cell.amount), format: `#,##0${decimals}` };
}

const COLUMN_WIDTH = { least: 14, most: 40 };

export async function xlsxFile({ name, headings, rows }: Table): Promise<Download> {
  const { default: writeXlsx } = await import('write-excel-file/node');
  const columns = headings.map((heading, index) => {
    const longest = rows.reduce((most, row) => {
      const cell = row[index];
      return typeof cell === 'string' ? Math.max(most, cell.length) : most;
    }, heading.length);
    return { width: Math.min(Math.max(longest + 2, COLUMN_WIDTH.least), COLUMN_WIDTH.most) };
  });
  const titles = headings.map((value): SheetCell => ({ type: String, value, fontWeight: 'bold' }));
  const sheet = writeXlsx([titles, ...rows.map(row => row.map(xlsxCell))], {
    columns,
    stickyRowsCount: 1,
  });
  return {
    fileName: `${name}.xlsx`,
    contentType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    body: await sheet.toBuffer(),
  };
}
