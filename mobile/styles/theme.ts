import {StyleSheet, useColorScheme} from 'react-native'

import {PALETTES, type Palette} from './palette'

export function usePalette(): Palette {
  return useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light
}

/** Returns a hook for styles that depend on the palette. Each sheet is built once. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (palette: Palette) => Styles
): () => Styles {
  const sheets = new Map<Palette, Styles>()
  return function useStyles() {
    const palette = usePalette()
    const sheet = sheets.get(palette) ?? StyleSheet.create(describe(palette))
    sheets.set(palette, sheet)
    return sheet
  }
}
