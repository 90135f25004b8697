import {act} from '@testing-library/react-native'
import {Platform} from 'react-native'

import {system} from './system'

const isAndroid = Platform.OS === 'android'
const listeners = new Map()

export const reading = ({lat = 44.8125, lon = 20.4612, accuracy = 12, ageMs = 0} = {}) => ({
  coords: {latitude: lat, longitude: lon, accuracy},
  timestamp: Date.now() - ageMs,
})

export const gps = {
  /** `undetermined`, `precise`, `approximate`, `denied` or `blocked`. */
  permission: 'undetermined',
  /** What the driver picks in the permission dialog. */
  choice: 'precise',
  prompts: 0,
  servicesOn: true,
  /** False on an Android phone without Play services. */
  works: true,
  lastKnown: null,
  /** The running watches' options, by id. */
  watches: new Map(),
  report: (location) =>
    act(async () => {
      for (const watchId of gps.watches.keys()) {
        listeners.get('Expo.locationChanged')?.({watchId, location})
      }
    }),
  reset() {
    Object.assign(gps, {permission: 'undetermined', choice: 'precise', prompts: 0})
    Object.assign(gps, {servicesOn: true, works: true, lastKnown: null})
    gps.watches.clear()
  },
}

function permissionAnswer() {
  // With services off, iOS reports every app as denied.
  const permission = gps.servicesOn || isAndroid ? gps.permission : 'blocked'
  const granted = permission === 'precise' || permission === 'approximate'
  const rough = permission === 'approximate'
  return {
    granted,
    // iOS asks once; Android asks again until the driver says never.
    canAskAgain: permission !== 'blocked' && (isAndroid || permission !== 'denied'),
    ...(isAndroid
      ? {android: {accuracy: !granted ? 'none' : rough ? 'coarse' : 'fine'}}
      : {ios: {accuracy: rough ? 'reduced' : 'full'}}),
  }
}

export const native = {
  addListener(event, listener) {
    listeners.set(event, listener)
    return {remove: () => listeners.delete(event)}
  },
  getForegroundPermissionsAsync: async () => permissionAnswer(),
  async requestForegroundPermissionsAsync() {
    gps.prompts += 1
    system.setAppState(isAndroid ? 'background' : 'inactive')
    await Promise.resolve()
    gps.permission = gps.choice
    system.setAppState('active')
    return permissionAnswer()
  },
  hasServicesEnabledAsync: async () => gps.servicesOn,
  getLastKnownPositionAsync: async () => gps.lastKnown,
  // There is no timeout: a first fix can hang.
  getCurrentPositionAsync: () => new Promise(() => {}),
  async watchPositionImplAsync(watchId, options) {
    if (!gps.works) throw new Error('LocationServices.API is not available on this device')
    gps.watches.set(watchId, options)
  },
  removeWatchAsync: async (watchId) => void gps.watches.delete(watchId),
}
