import type {ReactElement} from 'react'
import {StyleSheet, Text as NativeText, type TextProps} from 'react-native'

import {inkColor, INKS, type Ink} from '@/styles/palette'
import {themedStyles} from '@/styles/theme'
import {limitedTo, TYPE, type TextVariant} from '@/styles/typography'

interface Props extends TextProps {
  variant?: TextVariant
  ink?: Ink
  centered?: boolean
  /** Takes the free width of a row, and wraps inside it. */
  fill?: boolean
}

export function Text({
  variant = 'body',
  ink = 'strong',
  centered,
  fill,
  maxFontSizeMultiplier,
  style,
  ...props
}: Props): ReactElement {
  const inks = useInks()
  const maxScale = maxFontSizeMultiplier ?? 2
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      aria-level={props.role === 'heading' ? 2 : undefined}
      {...props}
      style={[
        TYPE[variant],
        limitedTo(maxScale, TYPE[variant]),
        inks[ink],
        styles.text,
        centered && styles.centered,
        fill && styles.fill,
        style,
      ]}
    />
  )
}

const useInks = themedStyles((palette) =>
  Object.fromEntries(INKS.map((ink) => [ink, {color: inkColor(palette, ink)}]))
)

const styles = StyleSheet.create({
  text: {maxWidth: '100%'},
  centered: {textAlign: 'center'},
  fill: {flex: 1},
})
