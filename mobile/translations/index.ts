import {accident} from './accident'
import {account} from './account'
import {cameras} from './cameras'
import {common} from './common'
import {documents} from './documents'
import {help} from './help'
import {history} from './history'
import {home} from './home'
import {claim, insurance, policies} from './insurance'
import {location} from './location'
import {membership} from './membership'
import {parking} from './parking'
import {payment} from './payment'
import {reminders} from './reminders'
import {roads} from './roads'
import {screens, tabs} from './screens'
import {sms} from './sms'
import {sync} from './sync'
import {vehicles} from './vehicles'

/** Functions, because a module runs when it is first used, and a re-export would run them all. */
export const AREAS = {
  accident: () => accident,
  account: () => account,
  cameras: () => cameras,
  common: () => common,
  documents: () => documents,
  help: () => help,
  history: () => history,
  home: () => home,
  claim: () => claim,
  insurance: () => insurance,
  policies: () => policies,
  location: () => location,
  membership: () => membership,
  parking: () => parking,
  payment: () => payment,
  reminders: () => reminders,
  roads: () => roads,
  screens: () => screens,
  tabs: () => tabs,
  sms: () => sms,
  sync: () => sync,
  vehicles: () => vehicles,
} satisfies Record<string, () => object>
