import type * as z from 'zod';
import type { ImportField } from '@school-hr/core/contract/imports';
import type { ScopedWork } from '../../access/scope';
import type { Review } from './review';

export interface Choice<Value> {
  value: Value;
  label: string;
  /** Other ways of writing it. */
  also?: readonly string[];
}

export interface Field<Value = unknown> extends Pick<ImportField, 'label' | 'type' | 'otherwise'> {
  /** Other headings for its column, the surest first. */
  headings: readonly string[];
  /** The form's rule for the value. */
  schema?: z.ZodType<Value>;
  choices?: readonly Choice<Value>[];
  /** Rewrites a cell before it is looked for among the choices. */
  respell?(text: string): string;
  /** Fields whose columns together can stand in for its own. */
  parts?: readonly string[];
  /** A preview shows only its last four characters. */
  masked?: boolean;
  /** The value of an empty cell. */
  fallback?: Value;
  /** Read where a file has it, but left out of templates and exports. */
  readOnly?: boolean;
}

export type Fields<Values> = { [Name in keyof Values]-?: Field<NonNullable<Values[Name]>> };
export type AnyFields = Readonly<Record<string, Field>>;

/** An empty or faulty cell gives no value. */
export interface Row<Values> {
  number: number;
  values: { [Name in keyof Values]?: NonNullable<Values[Name]> };
}

/** What is particular to one kind of import. */
export interface Importer<Values extends object> {
  /** Those that it fills. */
  tables: string;
  fields(work: ScopedWork): Promise<Fields<Values>>;
  /** Tells `review` what each row would do, and answers with the function that does it. */
  plan(
    work: ScopedWork,
    rows: readonly Row<Values>[],
    review: Review<Values>,
  ): Promise<() => Promise<unknown>>;
  /** The rows that the template starts with. */
  starter?(work: ScopedWork): Promise<object[]>;
}
