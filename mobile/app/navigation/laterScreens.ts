import type {ComponentType} from 'react'

import {VehicleScreen} from '../vehicles/VehicleScreen'
import {VehiclesScreen} from '../vehicles/VehiclesScreen'

import type {LaterRoute} from './screens'

/** Behind functions, so that a screen's code runs only when it is first opened. */
export const LATER_SCREENS: Partial<Record<LaterRoute, () => ComponentType>> = {
  Vehicles: () => VehiclesScreen,
  Vehicle: () => VehicleScreen,
}
