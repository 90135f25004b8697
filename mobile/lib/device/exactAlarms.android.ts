import {isRunningInExpoGo} from 'expo'
import {Linking} from 'react-native'
import {canScheduleExactAlarms, openSettings} from 'react-native-permissions'

import type {ExactAlarms} from './types'

/**
 * From Android 14 they are off until the driver allows them, and expo-notifications then sets an
 * inexact alarm without saying so. Expo Go lacks the library that can tell.
 */
export const exactAlarms: ExactAlarms = {
  areAllowed: async () => !isRunningInExpoGo() && canScheduleExactAlarms(),
  openSetting: () => (isRunningInExpoGo() ? Linking.openSettings() : openSettings('alarms')),
}
