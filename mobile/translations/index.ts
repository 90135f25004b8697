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

export const TEXTS = {
  accident,
  account,
  cameras,
  claim,
  common,
  documents,
  help,
  history,
  home,
  insurance,
  location,
  membership,
  parking,
  payment,
  policies,
  reminders,
  roads,
  screens,
  sms,
  sync,
  tabs,
  vehicles,
}
