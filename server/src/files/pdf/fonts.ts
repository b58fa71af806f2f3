import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

interface Face {
  covers: RegExp;
  regular: string;
  bold: string;
}

function face(family: string, subset: string): Face {
  const ranges: string = require(`@fontsource/${family}/unicode.json`)[subset];
  const escaped = ranges.replace(/,?(?:U\+)?([\dA-F]+)/g, '\\u{$1}');
  const file = (weight: number): string =>
    require.resolve(`@fontsource/${family}/files/${family}-${subset}-${weight}-normal.woff`);
  return { covers: new RegExp(`[${escaped}]`, 'u'), regular: file(400), bold: file(700) };
}

const SCRIPTS_WITH_OWN_FAMILY = [
  'devanagari',
  'bengali',
  'gurmukhi',
  'gujarati',
  'oriya',
  'tamil',
  'telugu',
  'kannada',
  'malayalam',
  'sinhala',
  'thai',
];
const LATIN = face('noto-sans', 'latin');
const FACES = [
  LATIN,
  ...['latin-ext', 'vietnamese', 'cyrillic', 'greek'].map(subset => face('noto-sans', subset)),
  ...SCRIPTS_WITH_OWN_FAMILY.map(script => face(`noto-sans-${script}`, script)),
];

// These shape their neighbours, so they must be set in the same font.
const JOINER = /\p{Join_Control}/u;

export interface Run {
  font: string;
  text: string;
}

/** Parts text by the font file that has its letters, since a PDF has no font fallback. */
export function runsOf(text: string, weight: 'regular' | 'bold'): Run[] {
  const runs: Run[] = [];
  for (const letter of text.normalize('NFC')) {
    const font = (FACES.find(({ covers }) => covers.test(letter)) ?? LATIN)[weight];
    const last = runs.at(-1);
    if (last && (last.font === font || JOINER.test(letter))) {
      last.text += letter;
    } else {
      runs.push({ font, text: letter });
    }
  }
  return runs;
}
