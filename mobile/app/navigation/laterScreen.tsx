import type {ComponentType} from 'react'

import {LATER_SCREENS} from './laterScreens'
import type {LaterRoute} from './screens'

export const laterScreen = (name: LaterRoute): ComponentType =>
  LATER_SCREENS[name]?.() ?? (() => null)
