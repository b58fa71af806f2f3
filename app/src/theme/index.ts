import { createContext, useContext } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { NIGHT, type Palette } from './palettes';
import { WIDTH } from './scales';

export * from './palettes';
export * from './scales';

export const PaletteContext = createContext<Palette>(NIGHT);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

/** Turns a function from palette to styles into a hook. Each palette's sheet is made once. */
export function themed<T extends StyleSheet.NamedStyles<T>>(
  describe: (palette: Palette) => T,
): () => T {
  const sheets = new Map<Palette, T>();
  return function useStyles(): T {
    const palette = usePalette();
    const sheet = sheets.get(palette) ?? StyleSheet.create(describe(palette));
    sheets.set(palette, sheet);
    return sheet;
  };
}

export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDTH.wideFrom;
}
