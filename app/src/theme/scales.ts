import type { TextStyle } from 'react-native';

export const SPACE = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28 } as const;
export type Space = keyof typeof SPACE;

export const RADIUS = { bar: 6, field: 12, row: 14, card: 18, sheet: 24, round: 999 } as const;

/** The least width and height of anything that can be tapped. */
export const TARGET = 44;

export const WIDTH = {
  wideFrom: 900,
  sidebar: 248,
  pane: 380,
  dialog: 540,
  column: 760,
  page: 1240,
} as const;

export const TYPE = {
  hero: { fontSize: 32, lineHeight: 40, fontWeight: '800' },
  figure: { fontSize: 24, lineHeight: 30, fontWeight: '800' },
  sheetTitle: { fontSize: 22, lineHeight: 28, fontWeight: '800' },
  screenTitle: { fontSize: 17, lineHeight: 22, fontWeight: '700' },
  cardTitle: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  button: { fontSize: 15, lineHeight: 20, fontWeight: '700' },
  row: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 14, lineHeight: 20 },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 17 },
  badge: { fontSize: 11, lineHeight: 14, fontWeight: '700' },
  section: {
    fontSize: 11,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 1.5,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;
