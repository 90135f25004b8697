import ArticleOutlined from '@mui/icons-material/ArticleOutlined'
import BusinessOutlined from '@mui/icons-material/BusinessOutlined'
import CampaignOutlined from '@mui/icons-material/CampaignOutlined'
import CardMembershipOutlined from '@mui/icons-material/CardMembershipOutlined'
import LocalParking from '@mui/icons-material/LocalParking'
import LockOutlined from '@mui/icons-material/LockOutlined'
import RouteOutlined from '@mui/icons-material/RouteOutlined'
import ShieldOutlined from '@mui/icons-material/ShieldOutlined'
import VideocamOutlined from '@mui/icons-material/VideocamOutlined'
import WarningAmber from '@mui/icons-material/WarningAmber'
import type {Fields} from '@roadside/core/content/changes'
import type {Concern} from '@roadside/core/contract/staff/content'
import type {Bilingual} from '@roadside/core/language'
import type {ComponentType} from 'react'

/** What a catalogue's schema cannot say about its screens. */
export interface Look {
  title: Bilingual
  /** The heading of a new item's form. */
  newTitle?: Bilingual
  Icon: ComponentType
  /** The fields that name an item. By default, its first text. */
  naming?: string[]
  /** The fields under its name in a list. */
  summary?: string[]
  /** What only its items can be filtered by. */
  ownConcerns?: Concern[]
  /** Fields that only the server or a file fills. */
  unasked?: string[]
  /** Its items come only from a file, though they can be edited here. */
  isUploadedOnly?: boolean
  /** Whether the form leaves out a field, as long as it is empty. */
  hides?(field: string, fields: Fields): boolean
}

const ONLY_AT_BORDERS = /^(wait|crossing$|direction$|country$)/

const LOOKS: Record<string, Look> = {
  'road-events': {
    title: {sr: 'Стање на путевима', en: 'Road events'},
    newTitle: {sr: 'Нови догађај', en: 'New event'},
    Icon: WarningAmber,
    summary: ['kind', 'road', 'validFrom', 'validTo'],
    ownConcerns: ['oldWait', 'forgotten'],
    unasked: ['waitCarAt', 'waitTruckAt'],
    hides: (field, {kind}) => kind !== 'border' && ONLY_AT_BORDERS.test(field),
  },
  cameras: {
    title: {sr: 'Камере', en: 'Cameras'},
    Icon: VideocamOutlined,
    summary: ['group'],
    ownConcerns: ['offline'],
  },
  'parking-zones': {
    title: {sr: 'Паркинг зоне', en: 'Parking zones'},
    Icon: LocalParking,
    naming: ['city', 'zoneName'],
    summary: ['shortNumber', 'pricePerSms', 'activeHours'],
    ownConcerns: ['unchecked'],
  },
  documents: {
    title: {sr: 'Документа', en: 'Documents'},
    Icon: ArticleOutlined,
    summary: ['feeRsd'],
  },
  ads: {
    title: {sr: 'Огласи', en: 'Ads'},
    Icon: CampaignOutlined,
    summary: ['validFrom', 'validTo'],
  },
  'insurance-products': {
    title: {sr: 'Осигурања', en: 'Insurance'},
    Icon: ShieldOutlined,
    summary: ['category'],
  },
  'membership-tiers': {
    title: {sr: 'Пакети чланства', en: 'Membership tiers'},
    Icon: CardMembershipOutlined,
    summary: ['priceRsd'],
  },
  companies: {
    title: {sr: 'Подаци о фирмама', en: 'Company details'},
    Icon: BusinessOutlined,
    summary: ['id', 'supportPhone'],
  },
  roads: {
    title: {sr: 'Путеви на мапи', en: 'Roads on the map'},
    Icon: RouteOutlined,
    naming: ['class', 'ref', 'eRoad'],
    unasked: ['lines'],
    isUploadedOnly: true,
  },
  'privacy-notice': {
    title: {sr: 'Обавештење о приватности', en: 'Privacy notice'},
    Icon: LockOutlined,
  },
}

export const lookOf = (name: string): Look =>
  LOOKS[name] ?? {title: {sr: name, en: name}, Icon: ArticleOutlined}
