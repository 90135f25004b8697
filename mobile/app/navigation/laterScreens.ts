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
import {ParkingScreen} from '../parking/ParkingScreen'
import {VehicleScreen} from '../vehicles/VehicleScreen'
import {VehiclesScreen} from '../vehicles/VehiclesScreen'

import type {LaterRoute} from './screens'

/** Behind functions, so that a screen's code runs only when it is first opened. */
export const LATER_SCREENS: Partial<Record<LaterRoute, () => ComponentType>> = {
  Account: () => AccountScreen,
  ChangeName: () => ChangeNameScreen,
  ChangePassword: () => ChangePasswordScreen,
  DeleteAccount: () => DeleteAccountScreen,
  ForgotPassword: () => ForgotPasswordScreen,
  Register: () => RegisterScreen,
  ResetPassword: () => ResetPasswordScreen,
  SignIn: () => SignInScreen,
  HelpHistory: () => HelpHistoryScreen,
  HelpEntry: () => HelpEntryScreen,
  Cameras: () => CamerasScreen,
  Camera: () => CameraScreen,
  Parking: () => ParkingScreen,
  Vehicles: () => VehiclesScreen,
  Vehicle: () => VehicleScreen,
}
