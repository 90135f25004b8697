import type {ReactElement} from 'react'
import {Text as NativeText, type TextProps} from 'react-native'

import {inkColor, type Ink} from '@/styles/palette'
import {usePalette} from '@/styles/theme'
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
  const color = inkColor(usePalette(), ink)
  const maxScale = maxFontSizeMultiplier ?? 2
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      aria-level={props.role === 'heading' ? 2 : undefined}
      {...props}
      style={[
        TYPE[variant],
        limitedTo(maxScale, TYPE[variant]),
        {color, maxWidth: '100%'},
        centered && {textAlign: 'center'},
        fill && {flex: 1},
        style,
      ]}
    />
  )
}
