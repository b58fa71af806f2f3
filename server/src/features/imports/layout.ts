import type { ImportOptions } from '@school-hr/core/contract/imports';
import { plural } from '@school-hr/core/rules/format';
import { columnFinder } from '@school-hr/core/rules/sheets/headings';
import { invalid } from '../../errors';
import type { Work } from '../../work/work';
import { assertWithinLimits, ROWS_ABOVE_DATA, type Sheet, type SheetRow } from './files/sheet';
import type { AnyFields } from './importer';

/** Where a file's table is, and which column holds each field. */
export interface Layout {
  sheet: string;
  headings: string[];
  /** More than one column for a field means that the user has to choose. */
  columns: Map<string, number[]>;
  rows: SheetRow[];
  notes: string[];
}

function isTotal({ cells }: SheetRow): boolean {
  return /^(?:grand |sub ?-?)?totals? ?:?$/i.test(String(cells.find(cell => cell !== '')));
}

/** The user's choices replace the matching, and take their columns away from other fields. */
function applyChoices(
  matched: Layout['columns'],
  fields: AnyFields,
  { columns = {}, values = {} }: ImportOptions,
): Layout['columns'] {
  const chosen = Object.keys({ ...columns, ...values });
  const unknown = chosen.find(name => !Object.hasOwn(fields, name));
  if (unknown !== undefined) {
    const option = unknown in columns ? 'columns' : 'values';
    throw invalid(option, `Name only these fields: ${Object.keys(fields).join(', ')}.`);
  }
  const taken = Object.values(columns);
  const result: Layout['columns'] = new Map();
  for (const name of Object.keys(fields).filter(each => !(each in values))) {
    const candidates =
      name in columns
        ? [columns[name] ?? []].flat()
        : (matched.get(name) ?? []).filter(column => !taken.includes(column));
    if (candidates.length > 0) {
      result.set(name, candidates);
    }
  }
  return result;
}

/** The headings are the row that names the most fields; if none names any, the fullest row. */
export function findLayout(
  { institution }: Work,
  sheets: readonly Sheet[],
  fields: AnyFields,
  options: ImportOptions,
): Layout {
  const findColumns = columnFinder(
    Object.fromEntries(
      Object.entries(fields).map(([name, { label, headings }]) => [name, [label, ...headings]]),
    ),
    institution.currency.code,
  );
  const candidates = sheets
    .filter(({ name }) => name === (options.sheet ?? name))
    .flatMap(sheet =>
      sheet.rows.slice(0, ROWS_ABOVE_DATA).map(({ cells }, index) => {
        const headings = cells.map(String);
        const width = headings.filter(Boolean).length;
        return { sheet, index, headings, width, matched: findColumns(headings) };
      }),
    );
  // A single hit may be a value, such as the designation "Class", and is no sign of headings.
  const score = ({ matched }: (typeof candidates)[number]): number => Math.max(matched.size, 1);
  const [best] = candidates.sort(
    (a, b) => score(b) - score(a) || (score(a) > 1 ? 0 : b.width - a.width),
  );
  if (!best) {
    throw sheets.length > 0
      ? invalid('sheet', `The file has nothing under “${options.sheet}”.`)
      : invalid('file', 'That file is empty.');
  }
  const { sheet, index, headings, matched } = best;
  // A printed list repeats its headings on every page.
  const below = sheet.rows
    .slice(index + 1)
    .filter(({ cells }) => cells.some((cell, column) => cell !== headings[column]));
  assertWithinLimits(below.length, 0);
  if (below.length === 0) {
    throw invalid('file', 'That file has no rows below its headings.');
  }
  const totals = below.filter(isTotal).length;
  return {
    sheet: sheet.name,
    headings,
    columns: applyChoices(matched, fields, options),
    rows: below.filter(row => !isTotal(row)),
    notes: [
      sheet.note ?? [],
      totals > 0 ? `Left out: ${plural(totals, 'row')} of totals.` : [],
    ].flat(),
  };
}
