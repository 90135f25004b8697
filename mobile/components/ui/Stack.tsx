import type {ReactElement} from 'react'
import {View, type ViewProps, type ViewStyle} from 'react-native'

import {SPACE, type Space} from '@/styles/metrics'

interface StackProps extends ViewProps {
  gap?: Space | 'none'
  /** Takes the free space of its parent. */
  fill?: boolean
  align?: ViewStyle['alignItems']
}

/** Children one under another. */
export function Stack({gap = 'md', fill, align, style, ...props}: StackProps): ReactElement {
  const spacing = gap === 'none' ? 0 : SPACE[gap]
  return <View {...props} style={[{gap: spacing, alignItems: align}, fill && {flex: 1}, style]} />
}

interface InlineProps extends StackProps {
  wrap?: boolean
  /** Pushes the first and the last child to the two ends. */
  spread?: boolean
}

/** Children side by side. */
export function Inline({wrap, spread, style, ...props}: InlineProps): ReactElement {
  return (
    <Stack
      gap="sm"
      align="center"
      {...props}
      style={[
        {flexDirection: 'row'},
        wrap && {flexWrap: 'wrap'},
        spread && {justifyContent: 'space-between'},
        style,
      ]}
    />
  )
}
