import {fixFrom, watchReader, type Fix, type LocationAccess} from '@roadside/core/help/fix'
import * as Location from 'expo-location'
import {Linking, Platform} from 'react-native'

import type {LocationListener, Locator} from './types'

// Android ignores small moves by default, so a standing car would go stale; and declining
// Google's accuracy dialog would end the watch even with GPS on.
const WATCH: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  distanceInterval: 0,
  timeInterval: 2000,
  mayShowUserSettingsDialog: false,
}
// Android's quick settings switch location on without the app leaving the foreground.
const SERVICES_POLL_MS = 2000

async function readAccess(ask: boolean): Promise<LocationAccess> {
  let permission = await Location.getForegroundPermissionsAsync()
  if (ask && !permission.granted && permission.canAskAgain) {
    permission = await Location.requestForegroundPermissionsAsync()
  }
  // Before the permission: with services off, iOS reports every app as denied.
  if (!(await Location.hasServicesEnabledAsync())) return 'servicesOff'
  if (!permission.granted) return permission.canAskAgain ? 'denied' : 'blocked'
  const rough = permission.android?.accuracy === 'coarse' || permission.ios?.accuracy === 'reduced'
  return rough ? 'approximate' : 'precise'
}

function follow({ask, onAccess, onFix, onFailure}: LocationListener): () => void {
  let stopped = false
  let stopWaiting = (): void => {}
  const report = (fix: Fix | null): void => {
    if (fix && !stopped) onFix(fix)
  }
  const start = async (mayAsk: boolean): Promise<void> => {
    const access = await readAccess(mayAsk)
    if (stopped) return
    onAccess(access)
    if (access === 'servicesOff') {
      const poll = setTimeout(() => void start(false).catch(onFailure), SERVICES_POLL_MS)
      stopWaiting = () => clearTimeout(poll)
    }
    if (access !== 'precise' && access !== 'approximate') return
    // The last known fix is optional: only the watch decides whether the search failed.
    Location.getLastKnownPositionAsync().then(
      (reading) => report(reading && fixFrom(reading, Date.now())),
      () => {}
    )
    const readWatched = watchReader()
    const watch = await Location.watchPositionAsync(
      WATCH,
      (reading) => report(readWatched(reading, Date.now())),
      onFailure
    )
    stopWaiting = watch.remove
    if (stopped) watch.remove()
  }
  start(ask).catch(onFailure)
  return () => {
    stopped = true
    stopWaiting()
  }
}

export const locator: Locator = {
  follow,
  async positionIfAllowed(maxAge) {
    try {
      if (!(await Location.getForegroundPermissionsAsync()).granted) return null
      const reading =
        (await Location.getLastKnownPositionAsync({maxAge})) ??
        (await Location.getCurrentPositionAsync({...WATCH, accuracy: Location.Accuracy.Low}))
      return fixFrom(reading, Date.now())
    } catch {
      return null
    }
  },
  openSettings(access) {
    if (access === 'servicesOff' && Platform.OS === 'android') {
      Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS').catch(Linking.openSettings)
    } else void Linking.openSettings()
  },
}
