import type {ReactElement, ReactNode} from 'react'
import {View, type StyleProp, type ViewStyle} from 'react-native'

import {CORNER, SPACE} from '@/styles/metrics'
import type {Tone} from '@/styles/palette'
import {themedStyles, usePalette} from '@/styles/theme'

import {Touchable} from './Touchable'

interface Props {
  children: ReactNode
  /** Colours a stripe down the left edge. */
  stripe?: Tone
  onPress?: () => void
  style?: StyleProp<ViewStyle>
  testID?: string
}

export function Card({children, stripe, onPress, style, testID}: Props): ReactElement {
  const styles = useStyles()
  const palette = usePalette()
  const Frame = onPress ? Touchable : View
  return (
    <Frame testID={testID} {...(onPress && {onPress})} style={[styles.card, style]}>
      {stripe && <View style={[styles.stripe, {backgroundColor: palette[stripe].fill}]} />}
      {children}
    </Frame>
  )
}

const useStyles = themedStyles((palette) => ({
  card: {
    gap: SPACE.sm,
    padding: SPACE.lg,
    borderRadius: CORNER.card,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
    overflow: 'hidden',
  },
  stripe: {position: 'absolute', top: 0, bottom: 0, left: 0, width: 4},
}))
