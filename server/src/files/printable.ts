/** A document for paper, which `htmlPage` and `pdfFile` draw alike. Every string is plain text. */
export interface Printable {
  /** The file's name without its extension, in ASCII. */
  name: string;
  /** The institution, at the head of the page. */
  issuer: string;
  title: string;
  subtitle: string;
  blocks: readonly Block[];
  /** Shrinks the PDF's type, as far as stays legible, before taking a second page. */
  onePage?: boolean;
}

export type Block = FactsBlock | TableBlock | FigureBlock | TextBlock;

/** Labelled values in a grid. One without a value is left out. */
export interface FactsBlock {
  kind: 'facts';
  title?: string;
  facts: readonly { label: string; value?: string | null }[];
}

export interface TableBlock {
  kind: 'table';
  /** `flex` is a column's share of the width; by default 1. */
  columns: readonly { title: string; flex?: number; align?: 'right' }[];
  /** A `note` is small print under the first cell. */
  rows: readonly { cells: readonly string[]; note?: string; isTotal?: boolean }[];
}

/** The one result that the document is about, in a tinted band. */
export interface FigureBlock {
  kind: 'figure';
  label: string;
  value: string;
}

/** Prose, which keeps its line breaks. Without a title it is small print. */
export interface TextBlock {
  kind: 'text';
  title?: string;
  text: string;
}

export const FACTS_PER_ROW = 4;

export const INK = {
  text: '#111827',
  quiet: '#4b5563',
  accent: '#065f46',
  rule: '#e5e7eb',
  band: '#f3f4f6',
  accentBand: '#e7f8f2',
} as const;

export function columnShares({ columns }: TableBlock): number[] {
  const whole = columns.reduce((total, { flex = 1 }) => total + flex, 0);
  return columns.map(({ flex = 1 }) => flex / whole);
}
