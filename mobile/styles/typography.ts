import {Platform, StyleSheet, useWindowDimensions, type TextStyle} from 'react-native'

/** Each family is named as its file, which the web build relies on. */
export const FONT_FILES = {
  'Inter-Regular': require('@/assets/fonts/Inter-Regular.ttf'),
  'Inter-SemiBold': require('@/assets/fonts/Inter-SemiBold.ttf'),
  'Inter-Bold': require('@/assets/fonts/Inter-Bold.ttf'),
  'JetBrainsMono-SemiBold': require('@/assets/fonts/JetBrainsMono-SemiBold.ttf'),
}

const isWeb = Platform.OS === 'web'

// Phones scale text themselves. A browser's text size setting reaches only its root element.
const BROWSER_TEXT_SCALE = isWeb
  ? parseFloat(getComputedStyle(document.documentElement).fontSize) / 16
  : 1

/** 1 at the default text size, 2 at 200%. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale * BROWSER_TEXT_SCALE
}

/** `maxFontSizeMultiplier` for a browser, which ignores that prop. */
export function limitedTo(
  maxScale: number,
  {fontSize = 0, lineHeight = 0}: TextStyle
): TextStyle | null {
  const shrink = maxScale / BROWSER_TEXT_SCALE
  return shrink < 1 ? {fontSize: fontSize * shrink, lineHeight: lineHeight * shrink} : null
}

function type(family: keyof typeof FONT_FILES, size: number, lineHeight: number): TextStyle {
  const fallback = family.startsWith('Inter') ? 'sans-serif' : 'monospace'
  return {
    fontFamily: isWeb ? `${family}, ${fallback}` : family,
    fontSize: size * BROWSER_TEXT_SCALE,
    lineHeight: lineHeight * BROWSER_TEXT_SCALE,
  }
}

export const TYPE = StyleSheet.create({
  title: type('Inter-Bold', 24, 30),
  heading: type('Inter-Bold', 20, 26),
  strong: type('Inter-SemiBold', 16, 22),
  body: type('Inter-Regular', 16, 24),
  smallStrong: type('Inter-SemiBold', 14, 20),
  small: type('Inter-Regular', 14, 20),
  label: type('Inter-SemiBold', 13, 18),
  captionStrong: type('Inter-SemiBold', 12, 16),
  caption: type('Inter-Regular', 12, 16),
  figureHuge: type('JetBrainsMono-SemiBold', 32, 40),
  figureLarge: type('JetBrainsMono-SemiBold', 22, 30),
  figure: type('JetBrainsMono-SemiBold', 15, 22),
  figureSmall: type('JetBrainsMono-SemiBold', 13, 20),
})
export type TextVariant = keyof typeof TYPE
