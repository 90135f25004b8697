import type {ComponentType} from 'react'

import {HelpScreen} from '../help/HelpScreen'
import {HomeScreen} from '../home/HomeScreen'

import {laterScreen} from './laterScreen'
import type {RouteName} from '@/lib/navigation/routes'

// On the web these come with the page, so that no request stands between a driver and Help.
const FIRST_SCREENS = {
  Home: () => HomeScreen,
  Help: () => HelpScreen,
}

export type LaterRoute = Exclude<RouteName, keyof typeof FIRST_SCREENS>

const isLater = (name: RouteName): name is LaterRoute => !(name in FIRST_SCREENS)

export function screenFor(name: RouteName): ComponentType {
  return isLater(name) ? laterScreen(name) : FIRST_SCREENS[name]()
}
