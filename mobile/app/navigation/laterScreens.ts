import type {ComponentType} from 'react'

import type {RouteName} from '@/lib/navigation/routes'

export type LaterRoute = Exclude<RouteName, 'Home' | 'Help'>

/**
 * A screen's code runs only when it is first opened. These are not imports, because the web's
 * tree-shaken build would at once run every one that leads to a library with side effects.
 */
export const LATER_SCREENS: Record<LaterRoute, () => ComponentType> = {
  Account: () =>
    (require('@/app/account/AccountScreen') as typeof import('@/app/account/AccountScreen'))
      .AccountScreen,
  Camera: () =>
    (require('@/app/cameras/CameraScreen') as typeof import('@/app/cameras/CameraScreen'))
      .CameraScreen,
  Cameras: () =>
    (require('@/app/cameras/CamerasScreen') as typeof import('@/app/cameras/CamerasScreen'))
      .CamerasScreen,
  ChangeName: () =>
    (require('@/app/account/ChangeNameScreen') as typeof import('@/app/account/ChangeNameScreen'))
      .ChangeNameScreen,
  ChangePassword: () =>
    (
      require('@/app/account/ChangePasswordScreen') as typeof import('@/app/account/ChangePasswordScreen')
    ).ChangePasswordScreen,
  About: () =>
    (require('@/app/buying/AboutScreen') as typeof import('@/app/buying/AboutScreen')).AboutScreen,
  Claim: () =>
    (require('@/app/buying/ClaimScreen') as typeof import('@/app/buying/ClaimScreen')).ClaimScreen,
  Compare: () =>
    (require('@/app/buying/CompareScreen') as typeof import('@/app/buying/CompareScreen'))
      .CompareScreen,
  ChangeEmail: () =>
    (require('@/app/account/ChangeEmailScreen') as typeof import('@/app/account/ChangeEmailScreen'))
      .ChangeEmailScreen,
  ConfirmCard: () =>
    (require('@/app/account/ConfirmCardScreen') as typeof import('@/app/account/ConfirmCardScreen'))
      .ConfirmCardScreen,
  ConfirmEmail: () =>
    (
      require('@/app/account/ConfirmEmailScreen') as typeof import('@/app/account/ConfirmEmailScreen')
    ).ConfirmEmailScreen,
  LinkCard: () =>
    (require('@/app/account/LinkCardScreen') as typeof import('@/app/account/LinkCardScreen'))
      .LinkCardScreen,
  DeleteAccount: () =>
    (
      require('@/app/account/DeleteAccountScreen') as typeof import('@/app/account/DeleteAccountScreen')
    ).DeleteAccountScreen,
  ForgotPassword: () =>
    (
      require('@/app/account/ForgotPasswordScreen') as typeof import('@/app/account/ForgotPasswordScreen')
    ).ForgotPasswordScreen,
  HelpEntry: () =>
    (require('@/app/help/HelpEntryScreen') as typeof import('@/app/help/HelpEntryScreen'))
      .HelpEntryScreen,
  HelpHistory: () =>
    (require('@/app/help/HelpHistoryScreen') as typeof import('@/app/help/HelpHistoryScreen'))
      .HelpHistoryScreen,
  Insurance: () =>
    (require('@/app/buying/InsuranceScreen') as typeof import('@/app/buying/InsuranceScreen'))
      .InsuranceScreen,
  Membership: () =>
    (require('@/app/buying/MembershipScreen') as typeof import('@/app/buying/MembershipScreen'))
      .MembershipScreen,
  Parking: () =>
    (require('@/app/parking/ParkingScreen') as typeof import('@/app/parking/ParkingScreen'))
      .ParkingScreen,
  ParkingEnd: () =>
    (require('@/app/parking/ParkingEndScreen') as typeof import('@/app/parking/ParkingEndScreen'))
      .ParkingEndScreen,
  ParkingHistory: () =>
    (
      require('@/app/parking/ParkingHistoryScreen') as typeof import('@/app/parking/ParkingHistoryScreen')
    ).ParkingHistoryScreen,
  Payment: () =>
    (require('@/app/buying/PaymentScreen') as typeof import('@/app/buying/PaymentScreen'))
      .PaymentScreen,
  Policies: () =>
    (require('@/app/buying/PoliciesScreen') as typeof import('@/app/buying/PoliciesScreen'))
      .PoliciesScreen,
  Policy: () =>
    (require('@/app/buying/PolicyScreen') as typeof import('@/app/buying/PolicyScreen'))
      .PolicyScreen,
  Product: () =>
    (require('@/app/buying/ProductScreen') as typeof import('@/app/buying/ProductScreen'))
      .ProductScreen,
  Purchase: () =>
    (require('@/app/buying/PurchaseScreen') as typeof import('@/app/buying/PurchaseScreen'))
      .PurchaseScreen,
  Register: () =>
    (require('@/app/account/RegisterScreen') as typeof import('@/app/account/RegisterScreen'))
      .RegisterScreen,
  Reminders: () =>
    (require('@/app/reminders/RemindersScreen') as typeof import('@/app/reminders/RemindersScreen'))
      .RemindersScreen,
  ResetPassword: () =>
    (
      require('@/app/account/ResetPasswordScreen') as typeof import('@/app/account/ResetPasswordScreen')
    ).ResetPasswordScreen,
  SignIn: () =>
    (require('@/app/account/SignInScreen') as typeof import('@/app/account/SignInScreen'))
      .SignInScreen,
  Vehicle: () =>
    (require('@/app/vehicles/VehicleScreen') as typeof import('@/app/vehicles/VehicleScreen'))
      .VehicleScreen,
  Documents: () =>
    (require('@/app/documents/DocumentsScreen') as typeof import('@/app/documents/DocumentsScreen'))
      .DocumentsScreen,
  Guide: () =>
    (require('@/app/documents/GuideScreen') as typeof import('@/app/documents/GuideScreen'))
      .GuideScreen,
  Info: () =>
    (require('@/app/roads/InfoScreen') as typeof import('@/app/roads/InfoScreen')).InfoScreen,
  Map: () => (require('@/app/roads/MapScreen') as typeof import('@/app/roads/MapScreen')).MapScreen,
  Vehicles: () =>
    (require('@/app/vehicles/VehiclesScreen') as typeof import('@/app/vehicles/VehiclesScreen'))
      .VehiclesScreen,
}
