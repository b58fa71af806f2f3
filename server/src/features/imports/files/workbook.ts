import { unzipSync } from 'fflate';
import readXlsx from 'read-excel-file/universal';
import { IMPORT_LIMITS } from '@school-hr/core/contract/imports';
import { tidy, type SheetCell } from '@school-hr/core/rules/sheets/text';
import { assertWithinLimits, hasContent, overLimit, ROWS_ABOVE_DATA, type Sheet } from './sheet';

const FAILED_FORMULAS =
  'The workbook has formula errors, such as #REF!. Those cells count as empty.';
const FILLED_CELL = /\sr=["']([A-Z]+)(\d+)["'][^<>/]{0,200}>/g;

function unpack(bytes: Uint8Array): string[] {
  let unpacked = 0;
  const parts = unzipSync(bytes, {
    filter({ name, originalSize }) {
      unpacked += originalSize;
      if (unpacked > IMPORT_LIMITS.unpackedMegabytes * 2 ** 20) {
        throw overLimit(IMPORT_LIMITS.unpackedMegabytes, 'MB unpacked');
      }
      return name.endsWith('.xml');
    },
  });
  return Object.values(parts).map(part => new TextDecoder().decode(part));
}

/** The library fills in every cell up to the farthest one, so a small file can take all memory. */
function assertNoFarCell(parts: readonly string[]): void {
  for (const part of parts) {
    for (const [, letters = '', row] of part.matchAll(FILLED_CELL)) {
      const column = [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);
      assertWithinLimits(Number(row) - ROWS_ABOVE_DATA, column);
    }
  }
}

function asCell(value: unknown): SheetCell {
  if (typeof value === 'number') {
    // Spreadsheets show fifteen digits, which hides what binary fractions leave behind.
    return Number(value.toPrecision(15));
  }
  return value instanceof Date ? value.toISOString().slice(0, 10) : tidy(String(value ?? ''));
}

export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  const parts = unpack(bytes);
  assertNoFarCell(parts);
  const note = parts.some(part => part.includes(' t="e"')) ? FAILED_FORMULAS : undefined;
  return (await readXlsx(bytes)).map(({ sheet, data }) => ({
    name: sheet.trim(),
    note,
    rows: data
      .map((row, index) => ({ number: index + 1, cells: row.map(asCell) }))
      .filter(hasContent),
  }));
}
