import type {KeyboardEvent} from 'react'

import type {SpaceBarPress} from './types'

function onKeyDown(event: KeyboardEvent<HTMLElement>): void {
  if (event.key !== ' ') return
  event.preventDefault()
  if (!event.repeat) event.currentTarget.click()
}

// react-native-web does this for buttons only, though it is the usual key for a box or a radio.
export const spaceBarPress: SpaceBarPress = (role = 'button') =>
  role === 'button' || role === 'link' ? null : {onKeyDown}
