import type {ComponentType} from 'react'

import {LATER_SCREENS, type LaterRoute} from './laterScreens'

export {Pinned as LaterPinned} from '@/components/home/Pinned'

export const laterScreen = (name: LaterRoute): ComponentType => LATER_SCREENS[name]()

/** A phone's bundle holds every screen already. */
export function preloadLaterScreens(): void {}
