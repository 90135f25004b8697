import type {ReactElement} from 'react'
import {StyleSheet, View, type ViewProps} from 'react-native'

import {SPACE, type Space} from '@/styles/metrics'

const GAPS = StyleSheet.create(
  Object.fromEntries(Object.entries(SPACE).map(([name, gap]) => [name, {gap}]))
)

const ALIGNMENTS = StyleSheet.create({
  'flex-start': {alignItems: 'flex-start'},
  center: {alignItems: 'center'},
  'flex-end': {alignItems: 'flex-end'},
  stretch: {alignItems: 'stretch'},
})

interface StackProps extends ViewProps {
  gap?: Space | 'none'
  /** Takes the free space of its parent. */
  fill?: boolean
  align?: keyof typeof ALIGNMENTS
}

/** Children one under another. */
export function Stack({gap = 'md', fill, align, style, ...props}: StackProps): ReactElement {
  return (
    <View {...props} style={[GAPS[gap], align && ALIGNMENTS[align], fill && styles.fill, style]} />
  )
}

interface InlineProps extends StackProps {
  wrap?: boolean
  /** Pushes the first and the last child to the two ends. */
  spread?: boolean
}

/** Children side by side. */
export function Inline({wrap, spread, style, ...props}: InlineProps): ReactElement {
  const row = [styles.row, wrap && styles.wrap, spread && styles.spread, style]
  // Called, not rendered: a screen has hundreds of rows, and each would be one more component.
  return Stack({gap: 'sm', align: 'center', ...props, style: row})
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  row: {flexDirection: 'row'},
  wrap: {flexWrap: 'wrap'},
  spread: {justifyContent: 'space-between'},
})
