import type {RoadEvent} from '@roadside/core/contract/roadEvents'

/** Every screen and its parameters. They are strings, because each is part of a URL. */
export type Routes = {
  Home: undefined
  Map: {eventId?: string; guideId?: string; office?: string} | undefined
  Help: undefined
  Insurance: undefined

  HelpHistory: undefined
  HelpEntry: {id: string}
  Vehicles: undefined
  Vehicle: {id: string}

  Info: {kind?: RoadEvent['kind']; eventId?: string} | undefined
  Cameras: undefined
  Camera: {id: string}
  Parking: undefined
  ParkingHistory: undefined
  ParkingEnd: {id: string}
  Reminders: {token?: string} | undefined
  Documents: undefined
  Guide: {id: string}

  Product: {id: string}
  Compare: {ids: string}
  Purchase: {productId: string; tierName?: string; policyId?: string; likeId?: string}
  Policies: undefined
  Policy: {id: string}
  Claim: {id: string}
  Payment: {id: string}
  Membership: undefined

  Account: undefined
  About: undefined
  SignIn: undefined
  Register: undefined
  ForgotPassword: undefined
  ResetPassword: {token?: string} | undefined
  ConfirmEmail: {token?: string} | undefined
  ConfirmCard: {token?: string} | undefined
  LinkCard: undefined
  ChangeName: undefined
  ChangeEmail: undefined
  ChangePassword: undefined
  DeleteAccount: undefined
}
export type RouteName = keyof Routes

/** A screen's address on the web, and under `roadside://`. */
export const PATHS: Record<RouteName, string> = {
  Home: '',
  Map: 'map',
  Help: 'help',
  Insurance: 'insurance',

  HelpHistory: 'help/history',
  HelpEntry: 'help/history/:id',
  Vehicles: 'vehicles',
  Vehicle: 'vehicles/:id',

  Info: 'info',
  Cameras: 'cameras',
  Camera: 'cameras/:id',
  Parking: 'parking',
  ParkingHistory: 'parking/history',
  ParkingEnd: 'parking/history/:id/end',
  Reminders: 'account/reminders',
  Documents: 'documents',
  Guide: 'documents/:id',

  Product: 'insurance/products/:id',
  Compare: 'insurance/compare',
  Purchase: 'insurance/buy/:productId',
  Policies: 'insurance/policies',
  Policy: 'insurance/policies/:id',
  Claim: 'insurance/policies/:id/claim',
  Payment: 'payment/:id',
  Membership: 'membership',

  Account: 'account',
  About: 'account/about',
  SignIn: 'account/sign-in',
  Register: 'account/register',
  ForgotPassword: 'account/forgot',
  ResetPassword: 'account/reset',
  ConfirmEmail: 'account/confirm',
  ConfirmCard: 'account/card',
  LinkCard: 'membership/link',
  ChangeName: 'account/name',
  ChangeEmail: 'account/email',
  ChangePassword: 'account/password',
  DeleteAccount: 'account/delete',
}

/** An ad shows nowhere else. Never list Help, the camera player or any step of a payment. */
export const SCREENS_WITH_ADS: RouteName[] = ['Home']

/**
 * While in front, these go on through a change of person: Help is never interrupted, and the others
 * report the change themselves.
 */
export const SCREENS_THAT_GO_ON: RouteName[] = ['Help', 'DeleteAccount', 'ResetPassword']

export const TAB_ROOTS = ['Home', 'Map', 'Help', 'Insurance'] as const
export type TabRoot = (typeof TAB_ROOTS)[number]

export const isTabRoot = (name: string): name is TabRoot => TAB_ROOTS.some((root) => root === name)
export const tabOf = (root: TabRoot): `${TabRoot}Tab` => `${root}Tab`

/** The screens that any tab can open, so Back always returns to the task in hand. */
export type InnerRoute = Exclude<RouteName, TabRoot>

type TabRoutes = {
  [Root in TabRoot as `${Root}Tab`]: {screen: RouteName; params?: object; pop?: boolean} | undefined
}

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's own hook for this
  namespace ReactNavigation {
    interface RootParamList extends Pick<Routes, InnerRoute>, TabRoutes {}
  }
}
