import type {ComponentType} from 'react'

import {HelpScreen} from '@/app/help/HelpScreen'
import {HomeScreen} from '@/app/home/HomeScreen'
import type {RouteName} from '@/lib/navigation/routes'

import {laterScreen} from './laterScreen'
import type {LaterRoute} from './laterScreens'

// On the web these come with the page, so that no request stands between a driver and Help.
const FIRST_SCREENS: Record<Exclude<RouteName, LaterRoute>, () => ComponentType> = {
  Home: () => HomeScreen,
  Help: () => HelpScreen,
}

const isLater = (name: RouteName): name is LaterRoute => !(name in FIRST_SCREENS)

export function screenFor(name: RouteName): ComponentType {
  return isLater(name) ? laterScreen(name) : FIRST_SCREENS[name]()
}
