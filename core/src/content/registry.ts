import type {Catalogue} from './definition'
import {ads} from './kinds/ads'
import {cameras} from './kinds/cameras'
import {companies} from './kinds/companies'
import {documents} from './kinds/documents'
import {insuranceProducts} from './kinds/insuranceProducts'
import {membershipTiers} from './kinds/membershipTiers'
import {parkingZones} from './kinds/parkingZones'
import {privacyNotice} from './kinds/privacyNotice'
import {roadEvents} from './kinds/roadEvents'
import {roads} from './kinds/roads'

export const CATALOGUES: Catalogue[] = [
  roadEvents,
  roads,
  cameras,
  parkingZones,
  documents,
  ads,
  insuranceProducts,
  membershipTiers,
  companies,
  privacyNotice,
]
