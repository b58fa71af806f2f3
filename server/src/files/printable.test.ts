import { basename } from 'node:path';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { htmlPage } from './html';
import { pdfFile } from './pdf';
import { runsOf } from './pdf/fonts';

const documentOf = (text, rowCount = 1, onePage = false) => ({
  name: 'payslip',
  issuer: text,
  title: text,
  subtitle: text,
  onePage,
  blocks: [
    { kind: 'facts', facts: [{ label: text, value: text }, { label: 'Left out' }] },
    {
      kind: 'table',
      columns: [{ title: text }],
      rows: Array(rowCount).fill({ cells: [text], note: text }),
    },
    { kind: 'figure', label: text, value: text },
    { kind: 'text', title: text, text },
  ],
});

const pagesOf = async printable =>
  (await pdfFile(printable)).body.toString('latin1').match(/\/Type \/Page\b/g).length;

test('markup in any string stays text on the page', () => {
  const { html } = htmlPage(documentOf('<img src="x">'));
  expect(html).not.toMatch(/<img|Left out/);
  expect(html.match(/&#60;img src=&#34;x&#34;&#62;/g)).toHaveLength(14);
});

test.each([
  ['José', ['latin']],
  ['Jose\u0301', ['latin']],
  ['₹500', ['latin-ext', 'latin']],
  ['Nguyễn', ['latin', 'vietnamese', 'latin']],
  ['கவிதா R', ['tamil-tamil', 'latin']],
  ['क्\u200dष', ['devanagari-devanagari']],
  ['শ্রেয়া', ['bengali-bengali']],
  ['లక్ష్మి ಲಕ್ಷ್ಮಿ', ['telugu-telugu', 'latin', 'kannada-kannada']],
])('%s is set in %j', (text, subsets) => {
  expect(runsOf(text, 'regular').map(run => basename(run.font))).toEqual(
    subsets.map(subset => `noto-sans-${subset}-400-normal.woff`),
  );
});

test.each([
  [5, false, 1],
  [28, false, 2],
  [28, true, 1],
  [60, true, 3],
])('%i rows, asked to fit one page: %s, take %i', async (rows, onePage, pages) => {
  expect(await pagesOf(documentOf('Basic', rows, onePage))).toBe(pages);
});

test('a word longer than the page wraps and flows on', async () => {
  const blocks = [{ kind: 'text', title: 'Comment', text: 'w'.repeat(5000) }];
  expect(await pagesOf({ ...documentOf('Review'), blocks })).toBe(2);
});

test('any text can be drawn, however its letters and marks are mixed', async () => {
  const between = (min, max) => fc.integer({ min, max }).map(code => String.fromCodePoint(code));
  const texts = [
    between(0x900, 0x97f),
    between(0xb82, 0xbd7),
    between(0x980, 0xe5b),
    between(1, 0x36f),
    'grapheme',
  ].map(unit => fc.string({ unit, minLength: 60, maxLength: 120 }));
  await fc.assert(
    fc.asyncProperty(fc.tuple(...texts), async words => {
      expect(await pagesOf({ ...documentOf(words.join(' ')), blocks: [] })).toBeGreaterThan(0);
    }),
    { seed: 1, numRuns: 3, endOnFailure: true },
  );
});
