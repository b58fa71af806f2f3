import { saysNothing, tidy, type SheetCell } from '@school-hr/core/rules/sheets/text';
import type { Work } from '../../work/work';
import {
  choiceReader,
  dateReader,
  numberReader,
  readCode,
  readText,
  type CellReader,
  type Reading,
} from './cells';
import type { SheetRow } from './files/sheet';
import type { Field, Row } from './importer';
import type { Layout } from './layout';
import type { Review } from './review';

interface Source<Values> {
  name: keyof Values & string;
  field: Field;
  /** One for each row. */
  cells: SheetCell[];
}

function sourcesOf<Values>(layout: Layout, review: Review<Values>): Source<Values>[] {
  return (Object.keys(review.fields) as (keyof Values & string)[]).flatMap(name => {
    const field: Field = review.fields[name];
    const given = tidy(review.options.values?.[name] ?? '');
    const [column, rival] = layout.columns.get(name) ?? [];
    if (column !== undefined && rival !== undefined) {
      review.problem(null, name, `Columns ${column + 1} and ${rival + 1} both fit. Choose one.`);
    }
    if (column === undefined && !given && field.fallback === undefined) {
      return [];
    }
    const cells = layout.rows.map(row =>
      column === undefined ? given : (row.cells[column] ?? ''),
    );
    return { name, field, cells };
  });
}

function readerFor<Values>(
  work: Work,
  review: Review<Values>,
  sources: readonly Source<Values>[],
  field: Field,
): CellReader {
  const alike = (): SheetCell[] => [
    ...new Set(sources.flatMap(source => (source.field.type === field.type ? source.cells : []))),
  ];
  switch (field.type) {
    case 'date':
      return dateReader(work, review, alike());
    case 'amount':
    case 'days':
      return numberReader(work, review, alike(), field.type);
    case 'choice':
      return choiceReader(field);
    case 'code':
      return readCode;
    case 'text':
      return readText;
  }
}

function validated({ schema }: Field, reading: Reading): Reading {
  if (!schema || !('value' in reading)) {
    return reading;
  }
  const { data, error } = schema.safeParse(reading.value);
  return error ? { fault: error.issues[0]?.message ?? error.message } : { value: data };
}

/** Turns cells into the values that the forms take, and reports each that cannot be. */
export function readRows<Values>(
  work: Work,
  layout: Layout,
  review: Review<Values>,
): Row<Values>[] {
  const sources = sourcesOf(layout, review);
  const columns = sources.map(({ name, field, cells }) => {
    const read = readerFor(work, review, sources, field);
    // Most columns repeat a few values, and each is read once.
    const known = new Map<SheetCell, Reading>();

    function valueAt(row: SheetRow, index: number): unknown {
      const cell = cells[index] ?? '';
      if (cell === '' || (field.type !== 'text' && saysNothing(String(cell)))) {
        return field.fallback;
      }
      let reading: Reading | undefined = known.get(cell) ?? validated(field, read(cell));
      known.set(cell, reading);
      if ('question' in reading) {
        const answered =
          reading.values[review.ask(reading.option, row, name, reading.question) ?? ''];
        reading = answered && validated(field, answered);
      }
      if (reading && 'fault' in reading) {
        review.problem(row, name, reading.fault);
      }
      return reading && 'value' in reading ? reading.value : undefined;
    }
    return { name, valueAt };
  });

  const likeliestSplit = sources.find(({ field }) => field.type === 'amount') ?? sources[0];
  return layout.rows.map((row, index) => {
    if (likeliestSplit && row.cells.slice(layout.headings.length).some(Boolean)) {
      review.problem(
        row,
        likeliestSplit.name,
        'The row has more cells than there are headings. Put quotation marks around any value with a comma.',
      );
    }
    const values: Record<string, unknown> = {};
    for (const { name, valueAt } of columns) {
      const value = valueAt(row, index);
      if (value !== undefined) {
        values[name] = value;
      }
    }
    return { number: row.number, values: values as Row<Values>['values'] };
  });
}
