import {
  columnShares,
  FACTS_PER_ROW,
  INK,
  type Block,
  type FactsBlock,
  type FigureBlock,
  type Printable,
  type TableBlock,
} from '../printable';
import {
  abreast,
  gap,
  paragraph,
  shaded,
  together,
  type Pdf,
  type Span,
  type Strip,
  type Style,
} from './strips';

const BODY: Style = { size: 9.5 };
const STRONG: Style = { ...BODY, weight: 'bold' };
const SMALL: Style = { size: 8, color: INK.quiet };
const HEADING: Style = { size: 15, weight: 'bold' };
const PADDING = 7;
// Enough for any ordinary row to stay whole, while one longer than a page can still flow.
const LINES_KEPT_TOGETHER = 8;

/** The part of a span between two fractions of its width, less the padding. */
function cellOf({ left, width }: Span, from: number, share: number): Span {
  return { left: left + width * from + PADDING, width: width * share - 2 * PADDING };
}

function unbroken(strips: readonly Strip[]): Strip[] {
  return [together(strips.slice(0, LINES_KEPT_TOGETHER)), ...strips.slice(LINES_KEPT_TOGETHER)];
}

function facts(pdf: Pdf, block: FactsBlock, page: Span): Strip[] {
  const cells = block.facts
    .filter(({ value }) => value)
    .map(({ label, value }, index) => {
      const cell = cellOf(page, (index % FACTS_PER_ROW) / FACTS_PER_ROW, 1 / FACTS_PER_ROW);
      return [...paragraph(pdf, label, cell, SMALL), ...paragraph(pdf, value ?? '', cell, STRONG)];
    });
  const title = block.title
    ? [...paragraph(pdf, block.title, cellOf(page, 0, 1), STRONG), gap(3)]
    : [];
  return cells.flatMap((_, index) =>
    index % FACTS_PER_ROW
      ? []
      : unbroken([
          index ? gap(6) : together(title),
          ...abreast(cells.slice(index, index + FACTS_PER_ROW)),
        ]),
  );
}

function table(pdf: Pdf, block: TableBlock, page: Span): Strip[] {
  const shares = columnShares(block);
  function row({ cells, note, isTotal }: TableBlock['rows'][number]): Strip[] {
    let from = 0;
    const columns = shares.map((share, index) => {
      const cell = cellOf(page, from, share);
      from += share;
      const style = { ...(isTotal ? STRONG : BODY), align: block.columns[index]?.align };
      const smallPrint = note && index === 0 ? paragraph(pdf, note, cell, SMALL) : [];
      return [...paragraph(pdf, cells[index] ?? '', cell, style), ...smallPrint];
    });
    return [gap(3), ...abreast(columns), gap(3)];
  }
  const titles = together(row({ cells: block.columns.map(({ title }) => title), isTotal: true }));
  const rule = shaded(pdf, gap(0.6), page, INK.rule);
  const [first = gap(0), ...rest] = block.rows.flatMap(cells => unbroken([...row(cells), rule]));
  return [together([shaded(pdf, titles, page, INK.band), first]), ...rest];
}

function figure(pdf: Pdf, { label, value }: FigureBlock, page: Span): Strip {
  const style: Style = { ...HEADING, color: INK.accent };
  const line = abreast([
    paragraph(pdf, label, cellOf(page, 0, 0.5), style),
    paragraph(pdf, value, cellOf(page, 0.5, 0.5), { ...style, align: 'right' }),
  ]);
  return shaded(pdf, together([gap(8), ...line, gap(8)]), page, INK.accentBand);
}

function layOutBlock(pdf: Pdf, block: Block, page: Span): Strip[] {
  const across = cellOf(page, 0, 1);
  switch (block.kind) {
    case 'facts':
      return facts(pdf, block, page);
    case 'table':
      return table(pdf, block, page);
    case 'figure':
      return [figure(pdf, block, page)];
    case 'text':
      return unbroken([
        ...(block.title ? paragraph(pdf, block.title, across, STRONG) : []),
        ...paragraph(pdf, block.text, across, block.title ? BODY : SMALL),
      ]);
  }
}

export function layOut(pdf: Pdf, printable: Printable, page: Span): Strip[] {
  const right = cellOf(page, 0.55, 0.45);
  return [
    ...abreast([
      paragraph(pdf, printable.issuer, cellOf(page, 0, 0.55), HEADING),
      [
        ...paragraph(pdf, printable.title, right, {
          ...HEADING,
          color: INK.accent,
          align: 'right',
        }),
        ...paragraph(pdf, printable.subtitle, right, { ...BODY, align: 'right' }),
      ],
    ]),
    gap(8),
    shaded(pdf, gap(1.5), page, INK.accent),
    ...printable.blocks.flatMap(block => [gap(12), ...layOutBlock(pdf, block, page)]),
  ];
}
