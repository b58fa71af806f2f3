import type { PrintView } from '@school-hr/core/contract/printing';
import {
  columnShares,
  FACTS_PER_ROW,
  INK,
  type Block,
  type Printable,
  type TableBlock,
} from './printable';

interface Markup {
  markup: string;
}
type Content = string | number | Markup | undefined | readonly Content[];

function toMarkup(content: Content = ''): string {
  if (typeof content !== 'object') {
    return String(content).replace(/[&<>"']/g, sign => `&#${sign.charCodeAt(0)};`);
  }
  return 'markup' in content ? content.markup : content.map(toMarkup).join('');
}

/** Escapes every value that did not itself come from this tag. */
function tags(strings: TemplateStringsArray, ...values: Content[]): Markup {
  return { markup: String.raw({ raw: strings }, ...values.map(toMarkup)) };
}

const STYLE = tags`
  @page { size: A4; margin: 14mm }
  * { box-sizing: border-box; margin: 0; print-color-adjust: exact }
  html { background: white; font: 14px/1.45 "Noto Sans", system-ui, sans-serif }
  body { max-width: 760px; margin: auto; padding: 20px; color: ${INK.text}; overflow-wrap: break-word }
  header, .figure { display: flex; flex-wrap: wrap; gap: 0 1em; justify-content: space-between; align-items: center }
  header { padding-bottom: .8em; border-bottom: 2px solid ${INK.accent} }
  header b, h1 { font-size: 1.4em }
  h1, .figure { color: ${INK.accent} }
  h2 { font-size: 1em }
  main > * { margin-top: 1.2rem }
  dl { display: grid; grid-template-columns: repeat(${FACTS_PER_ROW}, minmax(0, 1fr)); gap: .6em 1em }
  dt, small { display: block; font-size: .85em; font-weight: 400; color: ${INK.quiet} }
  dd, .total, .figure { font-weight: 700 }
  table { width: 100%; border-collapse: collapse }
  th { background: ${INK.band} }
  th, td { padding: .4em .6em; text-align: left; vertical-align: top }
  td { border-bottom: 1px solid ${INK.rule} }
  tr, .figure { break-inside: avoid }
  .left { overflow-wrap: anywhere }
  .right { margin-left: auto; text-align: right }
  .figure { padding: .7em 1em; border-radius: 8px; background: ${INK.accentBand} }
  .figure b { font-size: 1.7em }
  p, small { white-space: pre-wrap }
  @media screen and (max-width: 520px) { dl { grid-template-columns: repeat(2, minmax(0, 1fr)) } }
  @media print { html { font-size: 9pt } body { max-width: none; padding: 0 } }`;

function table(block: TableBlock): Markup {
  const shares = columnShares(block);
  const side = (index: number): string => block.columns[index]?.align ?? 'left';
  const titles = block.columns.map(
    ({ title }, index) =>
      tags`<th class="${side(index)}" style="width: ${(shares[index] ?? 0) * 100}%">${title}</th>`,
  );
  const rows = block.rows.map(({ cells, note, isTotal }) => {
    const smallPrint = note && tags`<small>${note}</small>`;
    return tags`<tr class="${isTotal ? 'total' : ''}">${cells.map(
      (cell, index) => tags`<td class="${side(index)}">${cell}${index ? '' : smallPrint}</td>`,
    )}</tr>`;
  });
  return tags`<table><thead><tr>${titles}</tr></thead><tbody>${rows}</tbody></table>`;
}

function draw(block: Block): Markup {
  switch (block.kind) {
    case 'facts':
      return tags`<section>${block.title && tags`<h2>${block.title}</h2>`}<dl>${block.facts.map(
        ({ label, value }) => (value ? tags`<div><dt>${label}</dt><dd>${value}</dd></div>` : ''),
      )}</dl></section>`;
    case 'table':
      return table(block);
    case 'figure':
      return tags`<div class="figure"><span>${block.label}</span><b>${block.value}</b></div>`;
    case 'text':
      return block.title
        ? tags`<section><h2>${block.title}</h2><p>${block.text}</p></section>`
        : tags`<small>${block.text}</small>`;
  }
}

export function htmlPage({ issuer, title, subtitle, blocks }: Printable): PrintView {
  const { markup } = tags`<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${title}, ${subtitle}</title>
<style>${STYLE}</style>
</head>
<body>
<header><b>${issuer}</b><div class="right"><h1>${title}</h1>${subtitle}</div></header>
<main>${blocks.map(draw)}</main>
</body>
</html>`;
  return { html: markup };
}
