import Constants from 'expo-constants'
import {Platform} from 'react-native'

import type {Build} from './types'

const {apiUrl, center, demo, googleMaps} = Constants.expoConfig?.extra ?? {}
// `pnpm dev` runs the API on the machine that serves the bundle.
const developmentHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost'

export const BUILD: Build = {
  apiOrigin: apiUrl ?? `http://${developmentHost}:4000`,
  config: {center, demo, purchasesAvailable: true, signInProvider: null},
  googleMaps: googleMaps?.[Platform.OS] === true,
}
