import type {
  ImportKind,
  ImportOptions,
  ImportProblem,
  ImportReport,
} from '@school-hr/core/contract/imports';
import { plural } from '@school-hr/core/rules/format';
import { excerpt } from '@school-hr/core/rules/sheets/text';
import type { ScopedWork } from '../../access/scope';
import { lock } from '../../db/sql';
import { Refusal } from '../../errors';
import { audit } from '../../work/audit';
import { transact } from '../../work/work';
import type { Sheet } from './files/sheet';
import type { AnyFields, Importer } from './importer';
import { findLayout, type Layout } from './layout';
import { Review } from './review';
import { readRows } from './rows';

const ANSWERS = {
  dateOrder: 'dateOrder=dmy or dateOrder=mdy',
  decimalMark: 'decimalMark=point or decimalMark=comma',
  salaryFrom: 'salaryFrom=YYYY-MM-DD',
};
const ROWS_THAT_CHANGE_PLANS = 200;
const PROBLEMS_IN_A_MESSAGE = 5;

function assertReady(
  { problems, problemCount, questions }: ImportReport,
  options: ImportOptions,
): void {
  const unanswered = questions
    .filter(({ option }) => !options[option])
    .map(question => ({
      ...question,
      message: `${question.message} Answer with ${ANSWERS[question.option]}.`,
    }));
  const placeOf = ({ row, column }: ImportProblem): string =>
    row === null ? column : `Row ${row}, ${column}`;
  const all = [...problems, ...unanswered].map(problem => [placeOf(problem), problem.message]);
  if (all.length === 0) {
    return;
  }
  const lines = all.slice(0, PROBLEMS_IN_A_MESSAGE).map(parts => parts.join(': '));
  const more = problemCount + unanswered.length - lines.length;
  const message = [...lines, ...(more > 0 ? [`And ${plural(more, 'more problem')}.`] : [])].join(
    '\n',
  );
  throw new Refusal(422, 'invalid', message, Object.fromEntries(all));
}

function describeLayout(
  layout: Layout,
  fields: AnyFields,
): Pick<ImportReport, 'sheet' | 'fields' | 'columns'> {
  const firstRows = layout.rows.slice(0, 20);
  return {
    sheet: layout.sheet,
    fields: Object.entries(fields).map(([name, field]) => ({
      ...field,
      name,
      choices: field.choices?.map(({ label }) => label) ?? [],
      column: layout.columns.get(name)?.[0] ?? null,
    })),
    columns: layout.headings.map((heading, column) => ({
      heading: excerpt(heading) || `Column ${column + 1}`,
      example: excerpt(firstRows.find(({ cells }) => cells[column])?.cells[column] ?? ''),
    })),
  };
}

/** Previews a file or, with `commit`, saves all of it or none. */
export async function runImport<Values extends object>(
  outer: ScopedWork,
  kind: ImportKind,
  importer: Importer<Values>,
  sheets: readonly Sheet[],
  options: ImportOptions,
): Promise<ImportReport> {
  async function run(work: ScopedWork): Promise<ImportReport> {
    const fields = await importer.fields(work);
    const layout = findLayout(work, sheets, fields, options);
    const review = new Review(fields, options, layout, work.institution.currency.code);
    const save = await importer.plan(work, readRows(work, layout, review), review);
    const report: ImportReport = {
      ...review.counts,
      ...review.problems(),
      ...describeLayout(layout, fields),
      committed: options.commit,
      rows: review.rows.sort((a, b) => a.row - b.row),
      notes: [...layout.notes, ...review.notes],
      questions: [...review.questions.values()],
      sheets: sheets.map(({ name }) => name).sort(),
    };
    if (options.commit || !options.review) {
      assertReady(report, options);
    }
    if (options.commit && report.added + report.changed > 0) {
      await save();
      const { added, changed } = report;
      audit(work, {
        action: 'file.imported',
        recordId: work.institution.id,
        after: { kind, added, changed },
      });
    }
    return report;
  }

  if (!options.commit) {
    return run(outer);
  }
  const saved = await transact(outer, async work => {
    // A file that is sent twice at once is planned the second time against what the first saved.
    await lock(work.db, `imports:${work.institution.id}`);
    return run(work);
  });
  if (saved.added + saved.changed >= ROWS_THAT_CHANGE_PLANS) {
    // Otherwise the first payroll after it is planned as if the tables were still empty.
    await outer.db.script(`analyze ${importer.tables}`);
  }
  return saved;
}
