import { IMPORT_LIMITS } from '@school-hr/core/contract/imports';
import { formatCount } from '@school-hr/core/rules/format';
import type { SheetCell } from '@school-hr/core/rules/sheets/text';
import { Refusal } from '../../../errors';

export interface SheetRow {
  /** As a spreadsheet numbers it, counting titles and empty rows. */
  number: number;
  cells: SheetCell[];
}

export interface Sheet {
  name: string;
  rows: SheetRow[];
  /** For the preview. */
  note?: string;
}

/** How far down a sheet its headings may be. */
export const ROWS_ABOVE_DATA = 30;

export function overLimit(limit: number, unit: string): Refusal {
  const message = `That is over the limit of ${formatCount(limit)} ${unit}. Divide the file.`;
  return new Refusal(413, 'too_large', message);
}

export function assertWithinLimits(rows: number, columns: number): void {
  if (rows > IMPORT_LIMITS.rows) {
    throw overLimit(IMPORT_LIMITS.rows, 'rows');
  }
  if (columns > IMPORT_LIMITS.columns) {
    throw overLimit(IMPORT_LIMITS.columns, 'columns');
  }
}

export const hasContent = ({ cells }: SheetRow): boolean => cells.some(cell => cell !== '');
