import { clsx, type ClassValue } from 'clsx';
import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { PALETTES, type Palette } from '../../constants/colors';

export const PaletteContext = createContext(PALETTES.light);

/** Provides the light or dark palette, as the system is set. */
export function SystemThemeProvider({ children }: { children: ReactNode }) {
  const palette = useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light;
  return <PaletteContext value={palette}>{children}</PaletteContext>;
}

export function usePalette(): Palette {
  return use(PaletteContext);
}

/** Returns a hook for the styles that `createStyles` builds, once per palette. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (palette: Palette) => Styles,
): () => Styles {
  const stylesByPalette = new Map<Palette, Styles>();

  function getStyles(palette: Palette): Styles {
    const styles = stylesByPalette.get(palette) ?? StyleSheet.create(createStyles(palette));
    stylesByPalette.set(palette, styles);
    return styles;
  }

  return function useStyles() {
    return getStyles(usePalette());
  };
}

type StyleSelector<Name extends string> = Name | Partial<Record<Name, boolean>>;

/** Selects entries of `styles` with clsx syntax: `selectStyles(styles, 'row', { isActive })`. */
export function selectStyles<Styles>(
  styles: Styles,
  ...selectors: StyleSelector<keyof Styles & string>[]
): Styles[keyof Styles][] {
  const names = clsx(selectors as ClassValue[]).split(' ') as (keyof Styles)[];
  return names.map((name) => styles[name]);
}
