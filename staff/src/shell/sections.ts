import BadgeOutlined from '@mui/icons-material/BadgeOutlined'
import FactCheckOutlined from '@mui/icons-material/FactCheckOutlined'
import History from '@mui/icons-material/History'
import PersonSearchOutlined from '@mui/icons-material/PersonSearchOutlined'
import ReceiptLongOutlined from '@mui/icons-material/ReceiptLongOutlined'
import TimerOutlined from '@mui/icons-material/TimerOutlined'
import type {Bilingual} from '@roadside/core/language'
import type {ComponentType} from 'react'

import {AccountsPage} from '../accounting/AccountsPage'
import {HistoryPage} from '../content/history/HistoryPage'
import {WaitsPage} from '../content/waits/WaitsPage'
import {SECTION_TITLES} from '../lib/titles'
import {ActivityPage} from '../people/ActivityPage'
import {PeoplePage} from '../people/PeoplePage'
import {BuyerPages} from '../support/SearchPage'

export interface MenuEntry {
  /** Its path. */
  name: string
  title: Bilingual
  Icon: ComponentType
}

function section(
  name: keyof typeof SECTION_TITLES,
  Icon: ComponentType,
  Screen: ComponentType
): MenuEntry & {Screen: ComponentType} {
  return {name, title: SECTION_TITLES[name], Icon, Screen}
}

/** Every screen of the menu that is not a catalogue's. */
export const SECTIONS = [
  section('waits', TimerOutlined, WaitsPage),
  section('history', History, HistoryPage),
  section('buyers', PersonSearchOutlined, BuyerPages),
  section('accounts', ReceiptLongOutlined, AccountsPage),
  section('people', BadgeOutlined, PeoplePage),
  section('activity', FactCheckOutlined, ActivityPage),
]
