import type {ComponentType} from 'react'

import type {LaterRoute} from './screens'

/**
 * A screen's code runs only when it is first opened. These are not imports, because the tree-shaken
 * build would run every one that leads to a library with side effects, such as Reanimated, at launch.
 */
export const LATER_SCREENS: Record<LaterRoute, () => ComponentType> = {
  Account: () =>
    (require('../account/AccountScreen') as typeof import('../account/AccountScreen'))
      .AccountScreen,
  Camera: () =>
    (require('../cameras/CameraScreen') as typeof import('../cameras/CameraScreen')).CameraScreen,
  Cameras: () =>
    (require('../cameras/CamerasScreen') as typeof import('../cameras/CamerasScreen'))
      .CamerasScreen,
  ChangeName: () =>
    (require('../account/ChangeNameScreen') as typeof import('../account/ChangeNameScreen'))
      .ChangeNameScreen,
  ChangePassword: () =>
    (require('../account/ChangePasswordScreen') as typeof import('../account/ChangePasswordScreen'))
      .ChangePasswordScreen,
  Compare: () =>
    (require('@/app/buying/CompareScreen') as typeof import('@/app/buying/CompareScreen'))
      .CompareScreen,
  DeleteAccount: () =>
    (require('../account/DeleteAccountScreen') as typeof import('../account/DeleteAccountScreen'))
      .DeleteAccountScreen,
  ForgotPassword: () =>
    (require('../account/ForgotPasswordScreen') as typeof import('../account/ForgotPasswordScreen'))
      .ForgotPasswordScreen,
  HelpEntry: () =>
    (require('../help/HelpEntryScreen') as typeof import('../help/HelpEntryScreen'))
      .HelpEntryScreen,
  HelpHistory: () =>
    (require('../help/HelpHistoryScreen') as typeof import('../help/HelpHistoryScreen'))
      .HelpHistoryScreen,
  Insurance: () =>
    (require('@/app/buying/InsuranceScreen') as typeof import('@/app/buying/InsuranceScreen'))
      .InsuranceScreen,
  Membership: () =>
    (require('@/app/buying/MembershipScreen') as typeof import('@/app/buying/MembershipScreen'))
      .MembershipScreen,
  Parking: () =>
    (require('../parking/ParkingScreen') as typeof import('../parking/ParkingScreen'))
      .ParkingScreen,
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
    (require('../account/RegisterScreen') as typeof import('../account/RegisterScreen'))
      .RegisterScreen,
  ResetPassword: () =>
    (require('../account/ResetPasswordScreen') as typeof import('../account/ResetPasswordScreen'))
      .ResetPasswordScreen,
  SignIn: () =>
    (require('../account/SignInScreen') as typeof import('../account/SignInScreen')).SignInScreen,
  Vehicle: () =>
    (require('../vehicles/VehicleScreen') as typeof import('../vehicles/VehicleScreen'))
      .VehicleScreen,
  Documents: () =>
    (require('../documents/DocumentsScreen') as typeof import('../documents/DocumentsScreen'))
      .DocumentsScreen,
  Guide: () =>
    (require('../documents/GuideScreen') as typeof import('../documents/GuideScreen')).GuideScreen,
  Info: () => (require('../roads/InfoScreen') as typeof import('../roads/InfoScreen')).InfoScreen,
  Map: () => (require('../roads/MapScreen') as typeof import('../roads/MapScreen')).MapScreen,
  Vehicles: () =>
    (require('../vehicles/VehiclesScreen') as typeof import('../vehicles/VehiclesScreen'))
      .VehiclesScreen,
}
