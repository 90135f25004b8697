import {accounts} from './accounts/routes'
import {catalogueRoutes} from './catalogues/routes'
import {helpRequestRoutes} from './helpRequests/routes'
import type {Feature} from './http/api'
import {memberCards} from './members/routes'
import {reminders} from './reminders/routes'
import {sales} from './sales/sales'
import {status} from './status'
import {vehicleRoutes} from './vehicles/routes'

export const FEATURES: Feature[] = [
  status,
  accounts,
  vehicleRoutes,
  helpRequestRoutes,
  catalogueRoutes,
  sales,
  memberCards,
  reminders,
]
