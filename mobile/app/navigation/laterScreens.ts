import type {ComponentType} from 'react'

import {AccountScreen} from '../account/AccountScreen'
import {ChangeNameScreen} from '../account/ChangeNameScreen'
import {ChangePasswordScreen} from '../account/ChangePasswordScreen'
import {DeleteAccountScreen} from '../account/DeleteAccountScreen'
import {ForgotPasswordScreen} from '../account/ForgotPasswordScreen'
import {RegisterScreen} from '../account/RegisterScreen'
import {ResetPasswordScreen} from '../account/ResetPasswordScreen'
import {SignInScreen} from '../account/SignInScreen'
import {CameraScreen} from '../cameras/CameraScreen'
import {CamerasScreen} from '../cameras/CamerasScreen'
import {HelpEntryScreen} from '../help/HelpEntryScreen'
import {HelpHistoryScreen} from '../help/HelpHistoryScreen'
import {CompareScreen} from '../insurance/CompareScreen'
import {InsuranceScreen} from '../insurance/InsuranceScreen'
import {PoliciesScreen} from '../insurance/PoliciesScreen'
import {PolicyScreen} from '../insurance/PolicyScreen'
import {ProductScreen} from '../insurance/ProductScreen'
import {PurchaseScreen} from '../insurance/PurchaseScreen'
import {MembershipScreen} from '../membership/MembershipScreen'
import {ParkingScreen} from '../parking/ParkingScreen'
import {PaymentScreen} from '../payment/PaymentScreen'
import {DocumentsScreen} from '../documents/DocumentsScreen'
import {GuideScreen} from '../documents/GuideScreen'
import {InfoScreen} from '../roads/InfoScreen'
import {MapScreen} from '../roads/MapScreen'
import {VehicleScreen} from '../vehicles/VehicleScreen'
import {VehiclesScreen} from '../vehicles/VehiclesScreen'

import type {LaterRoute} from './screens'

/** Behind functions, so that a screen's code runs only when it is first opened. */
export const LATER_SCREENS: Record<LaterRoute, () => ComponentType> = {
  Account: () => AccountScreen,
  Camera: () => CameraScreen,
  Cameras: () => CamerasScreen,
  ChangeName: () => ChangeNameScreen,
  ChangePassword: () => ChangePasswordScreen,
  Compare: () => CompareScreen,
  DeleteAccount: () => DeleteAccountScreen,
  ForgotPassword: () => ForgotPasswordScreen,
  HelpEntry: () => HelpEntryScreen,
  HelpHistory: () => HelpHistoryScreen,
  Insurance: () => InsuranceScreen,
  Membership: () => MembershipScreen,
  Parking: () => ParkingScreen,
  Payment: () => PaymentScreen,
  Policies: () => PoliciesScreen,
  Policy: () => PolicyScreen,
  Product: () => ProductScreen,
  Purchase: () => PurchaseScreen,
  Register: () => RegisterScreen,
  ResetPassword: () => ResetPasswordScreen,
  SignIn: () => SignInScreen,
  Vehicle: () => VehicleScreen,
  Documents: () => DocumentsScreen,
  Guide: () => GuideScreen,
  Info: () => InfoScreen,
  Map: () => MapScreen,
  Vehicles: () => VehiclesScreen,
}
