export type Tone = 'blue' | 'emerald' | 'amber' | 'orange' | 'red' | 'grey';

/** White reads on `fill`, and `text` reads on `tint`, the page and cards, all at 4.5:1 or more. */
export interface Shades {
  fill: string;
  tint: string;
  text: string;
  /** For the bars and arcs of charts. */
  mark: string;
}

export interface Palette extends Record<Tone, Shades> {
  scheme: 'light' | 'dark';
  page: string;
  card: string;
  field: string;
  border: string;
  text: string;
  quiet: string;
  onFill: string;
  scrim: string;
}

export const DAY: Palette = {
  scheme: 'light',
  page: '#ffffff',
  card: '#ffffff',
  field: '#f3f4f6',
  border: '#e5e7eb',
  text: '#111827',
  quiet: '#4b5563',
  onFill: '#ffffff',
  scrim: '#00000099',
  blue: { fill: '#2563eb', tint: '#3b82f61a', text: '#1d4ed8', mark: '#3b82f6' },
  emerald: { fill: '#047857', tint: '#10b9811a', text: '#065f46', mark: '#059669' },
  amber: { fill: '#b45309', tint: '#f59e0b1f', text: '#92400e', mark: '#d97706' },
  orange: { fill: '#c2410c', tint: '#f973161a', text: '#9a3412', mark: '#ea580c' },
  red: { fill: '#dc2626', tint: '#ef44441a', text: '#b91c1c', mark: '#ef4444' },
  grey: { fill: '#6b7280', tint: '#6b72801a', text: '#4b5563', mark: '#858b98' },
};

export const NIGHT: Palette = {
  ...DAY,
  scheme: 'dark',
  page: '#0a0a0f',
  card: '#111118',
  field: '#1e1e2a',
  border: '#262635',
  text: '#f0f0f5',
  quiet: '#9d9db0',
  blue: { ...DAY.blue, tint: '#3b82f624', text: '#60a5fa' },
  emerald: { ...DAY.emerald, tint: '#10b98121', text: '#34d399' },
  amber: { ...DAY.amber, tint: '#f59e0b21', text: '#f59e0b' },
  orange: { ...DAY.orange, tint: '#f9731621', text: '#fb923c' },
  red: { ...DAY.red, tint: '#ef444421', text: '#f87171' },
  grey: { ...DAY.grey, tint: '#8b8b9e21', text: '#a8a8ba' },
};

/** For whatever stands on a gradient, in either theme. */
export const ON_GRADIENT: Palette = {
  ...NIGHT,
  card: '#ffffff14',
  field: '#ffffff14',
  border: '#ffffff33',
  text: '#ffffff',
  quiet: '#ffffffeb',
  blue: { fill: '#7c3aed', tint: '#a855f738', text: '#e9d5ff', mark: '#ffffff' },
  red: { ...NIGHT.red, text: '#fecaca' },
};

export const GRADIENTS = {
  signIn: ['#4c1d95', '#2e1065', '#1a0a3e'],
  signInButton: ['#9333ea', '#7c3aed'],
  money: ['#047857', '#065f46'],
  action: ['#2563eb', '#047857'],
  success: ['#2563eb', '#0e7490'],
  caution: ['#b45309', '#9a3412'],
} satisfies Record<string, string[]>;

export type GradientName = keyof typeof GRADIENTS;
