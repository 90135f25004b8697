import type {ComponentType} from 'react'

import {LATER_SCREENS} from './laterScreens'
import type {LaterRoute} from './screens'

export const laterScreen = (name: LaterRoute): ComponentType => LATER_SCREENS[name]()

/** A phone's bundle holds every screen already. */
export function preloadLaterScreens(): void {}
