import type {ReactElement, ReactNode} from 'react'
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native'

import {spaceBarPress} from '@/lib/device/spaceBar'
import {TOUCH_TARGET} from '@/styles/metrics'

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  children: ReactNode
  style?: StyleProp<ViewStyle>
}

/** The base of every control: a role, a thumb-sized target and a pressed look. */
export function Touchable({style, ...props}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...spaceBarPress(props.role)}
      {...props}
      style={({pressed}) => [styles.target, style, pressed && styles.pressed]}
    />
  )
}

const styles = StyleSheet.create({
  target: {minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center'},
  pressed: {opacity: 0.7},
})
