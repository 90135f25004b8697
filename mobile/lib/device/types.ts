import type {Config} from '@roadside/core/contract/config'
import type {Checkout} from '@roadside/core/contract/payments'
import type {Fix, LocationAccess} from '@roadside/core/help/fix'
import type {Position} from '@roadside/core/position'

export interface Build {
  apiOrigin: string
  /** What the phone build or the web page came with, so Help needs no request. */
  config: Config
  /** Whether this platform was built with a Google Maps key. */
  googleMaps: boolean
  /** A web page's content policy admits only the sign-in provider that it came with. */
  isProviderFixed?: boolean
}

export interface LocationListener {
  /** Whether the system may show its permission dialog. */
  ask: boolean
  onAccess: (access: LocationAccess) => void
  onFix: (fix: Fix) => void
  onFailure: () => void
}

export interface Locator {
  /** Reports the last known fix and then every new one, until the returned function is called. */
  follow: (listener: LocationListener) => () => void
  /** A rough position for sorting by distance. Never prompts; null unless already allowed. */
  positionIfAllowed: (maxAgeMs: number) => Promise<Position | null>
  /** Opens the settings that lift this obstacle. Null in a browser, where a page cannot. */
  openSettings: ((access: LocationAccess) => void) | null
}

/** `unknown` is Android's and a browser's only answer; `unavailable` means nothing opened. */
export type ComposerResult = 'sent' | 'cancelled' | 'unknown' | 'unavailable'
export type OpenComposer = (number: string, text: string) => Promise<ComposerResult>

/** Hands an address to another app. False when none took it. */
export type OpenLink = (url: string) => Promise<boolean>

/** The props with which the space bar presses a control of that role. */
export type SpaceBarPress = (role?: string) => object | null

export interface KeyValueStore {
  keys: () => Promise<readonly string[]>
  read: (key: string) => Promise<string | null>
  write: (entries: [key: string, text: string][]) => Promise<void>
  erase: (keys: string[]) => Promise<void>
}

export interface TokenVault {
  read: () => Promise<string | null>
  write: (token: string) => Promise<void>
  erase: () => Promise<void>
}

/** An `inexact` reminder comes, but Android may hold it back for up to an hour. */
export type ReminderAccess = 'unsupported' | 'unasked' | 'refused' | 'inexact' | 'exact'
export type ReminderTopic = 'parking' | 'renewals'

export interface Notifier {
  /** Until the returned function is called. Otherwise one that falls due in the open app is lost. */
  showInForeground: () => () => void
  access: () => Promise<ReminderAccess>
  /** Shows the system's permission dialog, if it still will. */
  ask: (topic: ReminderTopic) => Promise<void>
  openSettings: (access: 'refused' | 'inexact') => Promise<void>
  /** Replaces a pending reminder with the same id. Android drops a past time and iOS rejects it. */
  schedule: (
    at: number,
    title: string,
    body: string,
    options: {id: string; topic: ReminderTopic}
  ) => Promise<void>
  /** Calls back at each tap on a reminder, until the returned function is called. */
  onTap: (listener: () => void) => () => void
  /** The id of the reminder that was tapped last, given only once. */
  takeTapped: () => string | undefined
  cancel: (id: string) => Promise<void>
  pending: () => Promise<string[]>
}

export interface ExactAlarms {
  areAllowed: () => Promise<boolean>
  openSetting: () => Promise<void>
}

export interface CardPageProps {
  checkout: Checkout
  /** The buyer is back in the app. What happened to the payment, only the server can say. */
  onLeave: () => void
}

export type PdfBytes = Uint8Array<ArrayBuffer>
export type ShowPdf = (fileName: string, bytes: PdfBytes) => Promise<void>

/** The app's own PDFs, which outlast a restart. */
export interface PdfFiles {
  names: () => Promise<string[]>
  keep: (fileName: string, bytes: PdfBytes) => Promise<void>
  read: (fileName: string) => Promise<PdfBytes | undefined>
  discard: (fileName: string) => Promise<void>
  discardAll: () => Promise<void>
  open: ShowPdf
  /** Null where `open` already offers it. */
  share: ShowPdf | null
}
