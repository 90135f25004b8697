import {account} from './account'
import {cameras} from './cameras'
import {common} from './common'
import {help} from './help'
import {history} from './history'
import {home} from './home'
import {location} from './location'
import {parking} from './parking'
import {roads} from './roads'
import {screens, tabs} from './screens'
import {sms} from './sms'
import {vehicles} from './vehicles'

export const TEXTS = {
  account,
  cameras,
  common,
  help,
  history,
  home,
  location,
  parking,
  roads,
  screens,
  sms,
  tabs,
  vehicles,
}
