import Papa from 'papaparse';
import { tidy } from '@school-hr/core/rules/sheets/text';
import { invalid } from '../../../errors';
import { FORMULA_START } from '../../../files/tables';
import {
  assertWithinLimits,
  hasContent,
  ROWS_ABOVE_DATA,
  type Sheet,
  type SheetRow,
} from './sheet';

/** Undoes the marks that say a cell is text: '=1+1, ="007", and quotes after a space. */
function asTyped(cell: string): string {
  const text =
    cell.startsWith("'") && FORMULA_START.test(cell)
      ? cell.slice(1)
      : cell.replace(/^[= ]"([^"]*)"$/, '$1');
  return tidy(text);
}

/** Of the first lines, the one with the most cells that start with a letter. */
function headingLine(text: string): string {
  const words = (line: string): number => line.split(/[,;\t|] ?"?\p{L}/u).length;
  return text
    .split('\n', ROWS_ABOVE_DATA)
    .reduce((best, line) => (words(line) >= words(best) ? line : best));
}

export function readCsv(text: string): Sheet {
  // A title above the table would mislead the library's choice of a delimiter.
  const { delimiter } = Papa.parse(headingLine(text)).meta;
  const rows: SheetRow[] = [];
  let number = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    step({ data, errors }) {
      number += 1;
      if (errors.length > 0) {
        throw invalid('file', `Row ${number} has a quotation mark (") that is not closed.`);
      }
      assertWithinLimits(rows.length - ROWS_ABOVE_DATA, data.findLastIndex(Boolean) + 1);
      const row = { number, cells: data.map(asTyped) };
      if (hasContent(row)) {
        rows.push(row);
      }
    },
  });
  return { name: '', rows };
}
