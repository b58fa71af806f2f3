import type * as z from 'zod';
import type {
  ImportOptions,
  ImportProblem,
  ImportQuestion,
  ImportRow,
} from '@school-hr/core/contract/imports';
import { formatDate, formatMoney, plural } from '@school-hr/core/rules/format';
import { excerpt, tidy } from '@school-hr/core/rules/sheets/text';
import { Refusal } from '../../errors';
import type { Field, Fields, Row } from './importer';
import type { Layout } from './layout';

export const MOST_ROWS_LISTED = 500;
const MOST_PROBLEMS_LISTED = 200;

type Numbered = { number: number };
type Name<Values> = keyof Values & string;

/** Gathers what an import would do, and all that stands in its way. */
export class Review<Values> {
  readonly counts = { added: 0, changed: 0, unchanged: 0, skipped: 0 };
  readonly rows: ImportRow[] = [];
  readonly notes = new Set<string>();
  readonly questions = new Map<ImportQuestion['option'], ImportQuestion>();
  /** By row and field. Null for a cell that waits for the answer to a question. */
  private readonly faults = new Map<string, ImportProblem | null>();
  private readonly firstRows = new Map<string, number>();

  constructor(
    readonly fields: Fields<Values>,
    readonly options: ImportOptions,
    private readonly layout: Layout,
    private readonly currency: string,
  ) {}

  private place(row: Numbered | null, field: Name<Values>, message: string): ImportProblem {
    const [column = -1] = this.layout.columns.get(field) ?? [];
    const heading = excerpt(this.layout.headings[column] ?? '') || this.fields[field].label;
    // A value that was given for every row is wrong once, not on each of them.
    const number = row && !this.options.values?.[field] ? row.number : null;
    return { row: number, field, column: heading, message };
  }

  /** Only a cell's first problem is kept, since later ones follow from it. */
  problem(row: Numbered | null, field: Name<Values>, message: string): void {
    const problem = this.place(row, field, message);
    const key = `${problem.row} ${field}`;
    if (![key, `${row?.number} ${field}`, `null ${field}`].some(each => this.faults.has(each))) {
      this.faults.set(key, problem);
    }
  }

  isGiven(field: Name<Values>): boolean {
    return this.layout.columns.has(field) || this.options.values?.[field] !== undefined;
  }

  /** Holds a value that was put together from several cells to the form's rule. */
  validate(row: Numbered, field: Name<Values>, schema: z.ZodType, value: unknown): void {
    const issue = value === undefined ? undefined : schema.safeParse(value).error?.issues[0];
    if (issue) {
      this.problem(row, field, issue.message);
    }
  }

  /** Reports the named values that the row lacks, and says whether it has them all. */
  has<Given extends Row<Values>['values'], Needed extends Name<Values>>(
    row: Numbered,
    values: Given,
    ...needed: Needed[]
  ): values is Given & { [Each in Needed]: NonNullable<Values[Each]> } {
    const lacking = needed.filter(field => values[field] === undefined);
    for (const field of lacking) {
      const sources = [field, ...(this.fields[field].parts ?? [])];
      if (sources.some(source => this.layout.columns.has(source))) {
        this.problem(row, field, 'Required');
      } else if (!this.faults.has(`${row.number} ${field}`)) {
        this.problem(
          null,
          field,
          'No column was found. Choose one, or give one value for every row.',
        );
      }
    }
    return lacking.length === 0;
  }

  /** Says whether this is the first row with that key, and reports it if not. */
  isFirst(row: Numbered, field: Name<Values>, key: string): boolean {
    const scopedKey = `${field} ${key.toLowerCase()}`;
    const first = this.firstRows.get(scopedKey);
    if (first === undefined) {
      this.firstRows.set(scopedKey, row.number);
    } else {
      this.problem(row, field, `Repeats row ${first}.`);
    }
    return first === undefined;
  }

  /** Runs one of the forms' checks, and reports its refusal against a cell. */
  async check(row: Numbered, field: Name<Values>, assert: () => unknown): Promise<void> {
    try {
      await assert();
    } catch (error) {
      if (!(error instanceof Refusal)) {
        throw error;
      }
      this.problem(row, field, error.message);
    }
  }

  /** The user's answer, if they have given one. The first cell that raises a question stands for all. */
  ask<Option extends ImportQuestion['option']>(
    option: Option,
    row: Numbered,
    field: Name<Values>,
    message: string,
  ): ImportOptions[Option] {
    if (!this.questions.has(option)) {
      this.questions.set(option, { ...this.place(row, field, message), option });
    }
    const key = `${row.number} ${field}`;
    if (!this.options[option] && !this.faults.has(key)) {
      this.faults.set(key, null);
    }
    return this.options[option];
  }

  private show(field: Field, value: unknown): string {
    if (value === undefined || value === null || value === '') {
      return 'none';
    }
    if (field.masked) {
      return `•••• ${String(value).slice(-4)}`;
    }
    switch (field.type) {
      case 'date':
        return formatDate(String(value));
      case 'amount':
        return formatMoney(String(value), this.currency);
      case 'days':
        return plural(Number(value), 'day');
      default:
        return field.choices?.find(choice => choice.value === value)?.label ?? String(value);
    }
  }

  /** Counts a row, and lists it with the values that it brings and those that they replace. */
  list(
    row: Numbered,
    outcome: ImportRow['outcome'],
    title: string,
    values: Partial<Values> = {},
    before?: Partial<Values>,
  ): void {
    this.counts[outcome] += 1;
    if (this.counts[outcome] > MOST_ROWS_LISTED) {
      return;
    }
    const shown = (Object.keys(this.fields) as Name<Values>[])
      .filter(name => values[name] !== undefined && (before || values[name] !== title))
      .map(name => ({
        label: this.fields[name].label,
        from: before && this.show(this.fields[name], before[name]),
        to: this.show(this.fields[name], values[name]),
      }));
    this.rows.push({ row: row.number, outcome, title, values: shown });
  }

  /** Lists a row as changed or unchanged, and answers with the values that differ. */
  compare<Wanted extends Partial<Values>>(
    row: Numbered,
    title: string,
    before: Partial<Values>,
    wanted: Wanted,
  ): Partial<Wanted> {
    const differing = Object.entries(wanted).filter(([name, value]) => {
      const stored = before[name as Name<Values>];
      // Cells are tidied when read, so a stored double space is no difference.
      return value !== undefined && value !== stored && value !== tidy(String(stored));
    });
    const change = Object.fromEntries(differing) as Partial<Wanted> & Partial<Values>;
    this.list(row, differing.length > 0 ? 'changed' : 'unchanged', title, change, before);
    return change;
  }

  /** Those of whole columns first, then by row. */
  problems(): { problems: ImportProblem[]; problemCount: number } {
    const all = [...this.faults.values()].filter(fault => fault !== null);
    all.sort((a, b) => (a.row ?? 0) - (b.row ?? 0));
    return { problems: all.slice(0, MOST_PROBLEMS_LISTED), problemCount: all.length };
  }
}
