import {createContext, useContext} from 'react'
import {StyleSheet} from 'react-native'

import {PALETTES, type Palette} from './palette'

/** Provided once: `useColorScheme` in every Text would add a system listener for each. */
export const PaletteContext = createContext(PALETTES.light)

export const usePalette = (): Palette => useContext(PaletteContext)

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
