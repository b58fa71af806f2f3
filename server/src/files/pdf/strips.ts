import { INK } from '../printable';
import { runsOf } from './fonts';

export type Pdf = PDFKit.PDFDocument;

/** A slice across the page, such as a line of text. A page may end between any two. */
export interface Strip {
  height: number;
  draw(top: number): void;
}

export interface Span {
  left: number;
  width: number;
}

export interface Style {
  size: number;
  weight?: 'bold';
  color?: string;
  align?: 'right';
}

const LINE_HEIGHT = 1.45;
const graphemes = new Intl.Segmenter();

function widthOf(pdf: Pdf, text: string, { size, weight }: Style): number {
  return runsOf(text, weight ?? 'regular').reduce(
    (width, run) => width + pdf.font(run.font, size).widthOfString(run.text),
    0,
  );
}

function wrap(pdf: Pdf, text: string, width: number, style: Style): string[] {
  const pieces = text
    .split(/(?<= )/)
    .flatMap(word =>
      widthOf(pdf, word, style) > width
        ? Array.from(graphemes.segment(word), ({ segment }) => segment)
        : word,
    );
  const lines = [''];
  let used = 0;
  for (const piece of pieces) {
    if (used > 0 && used + widthOf(pdf, piece.trimEnd(), style) > width) {
      lines.push('');
      used = 0;
    }
    lines[lines.length - 1] += piece;
    used += widthOf(pdf, piece, style);
  }
  return lines.map(line => line.trimEnd());
}

export function paragraph(pdf: Pdf, text: string, { left, width }: Span, style: Style): Strip[] {
  const { size, weight, color = INK.text, align } = style;
  return text
    .split(/\r?\n/)
    .flatMap(line => wrap(pdf, line.replace(/\s/g, ' '), width, style))
    .map(line => ({
      height: size * LINE_HEIGHT,
      draw(top) {
        let x = align ? left + width - widthOf(pdf, line, style) : left;
        for (const run of runsOf(line, weight ?? 'regular')) {
          pdf.font(run.font, size).fillColor(color);
          pdf.text(run.text, x, top + size * 1.1, { lineBreak: false, baseline: 'alphabetic' });
          x += pdf.widthOfString(run.text);
        }
      },
    }));
}

export function gap(height: number): Strip {
  return { height, draw() {} };
}

/** Columns side by side, line for line. */
export function abreast(columns: readonly Strip[][]): Strip[] {
  const length = Math.max(0, ...columns.map(column => column.length));
  return Array.from({ length }, (_, index) => {
    const parts = columns.flatMap(column => column[index] ?? []);
    return {
      height: Math.max(...parts.map(part => part.height)),
      draw: top => parts.forEach(part => part.draw(top)),
    };
  });
}

export function heightOf(strips: readonly Strip[]): number {
  return strips.reduce((height, strip) => height + strip.height, 0);
}

/** Strips that no page break parts. */
export function together(strips: readonly Strip[]): Strip {
  return {
    height: heightOf(strips),
    draw: top =>
      strips.forEach((strip, index) => strip.draw(top + heightOf(strips.slice(0, index)))),
  };
}

export function shaded(pdf: Pdf, strip: Strip, { left, width }: Span, color: string): Strip {
  return {
    height: strip.height,
    draw(top) {
      pdf.rect(left, top, width, strip.height).fill(color);
      strip.draw(top);
    },
  };
}
