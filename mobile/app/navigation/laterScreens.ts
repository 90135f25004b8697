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
    (require('../insurance/CompareScreen') as typeof import('../insurance/CompareScreen'))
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
    (require('../insurance/InsuranceScreen') as typeof import('../insurance/InsuranceScreen'))
      .InsuranceScreen,
  Membership: () =>
    (require('../membership/MembershipScreen') as typeof import('../membership/MembershipScreen'))
      .MembershipScreen,
  Parking: () =>
    (require('../parking/ParkingScreen') as typeof import('../parking/ParkingScreen'))
      .ParkingScreen,
  Payment: () =>
    (require('../payment/PaymentScreen') as typeof import('../payment/PaymentScreen'))
      .PaymentScreen,
  Policies: () =>
    (require('../insurance/PoliciesScreen') as typeof import('../insurance/PoliciesScreen'))
      .PoliciesScreen,
  Policy: () =>
    (require('../insurance/PolicyScreen') as typeof import('../insurance/PolicyScreen'))
      .PolicyScreen,
  Product: () =>
    (require('../insurance/ProductScreen') as typeof import('../insurance/ProductScreen'))
      .ProductScreen,
  Purchase: () =>
    (require('../insurance/PurchaseScreen') as typeof import('../insurance/PurchaseScreen'))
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
