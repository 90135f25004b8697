import {fixFrom, watchReader, type Fix, type Reading} from '@roadside/core/help/fix'

import type {LocationListener, Locator} from './types'

// A browser's watch stays silent while the car stands, which would make a true fix look stale.
const RENEW_EVERY_MS = 30_000
const LIVE: PositionOptions = {enableHighAccuracy: true, maximumAge: 0}

const permission = async (): Promise<PermissionStatus> =>
  navigator.permissions.query({name: 'geolocation'})

function follow({onAccess, onFix, onFailure}: LocationListener): () => void {
  const {geolocation} = navigator
  let stopped = false
  const reporting =
    (read: (reading: Reading, now: number) => Fix | null) =>
    (reading: Reading): void => {
      const fix = read(reading, Date.now())
      if (!fix || stopped) return
      onAccess('precise')
      onFix(fix)
    }
  const found = reporting(watchReader())
  const failed = (error: GeolocationPositionError): void => {
    if (error.code !== error.PERMISSION_DENIED) return onFailure()
    permission().then(
      ({state}) => onAccess(state === 'denied' ? 'blocked' : 'denied'),
      () => onAccess('denied')
    )
  }
  geolocation.getCurrentPosition(reporting(fixFrom), null, {maximumAge: Infinity, timeout: 0})
  const watch = geolocation.watchPosition(found, failed, LIVE)
  const renewal = setInterval(
    () => geolocation.getCurrentPosition(found, null, {...LIVE, timeout: RENEW_EVERY_MS}),
    RENEW_EVERY_MS
  )
  return () => {
    stopped = true
    geolocation.clearWatch(watch)
    clearInterval(renewal)
  }
}

export const locator: Locator = {
  follow,
  async positionIfAllowed(maximumAge) {
    const allowed = await permission().then(
      ({state}) => state === 'granted',
      () => false
    )
    if (!allowed) return null
    return new Promise((resolve) =>
      navigator.geolocation.getCurrentPosition(
        (reading) => resolve(fixFrom(reading, Date.now())),
        () => resolve(null),
        {maximumAge, timeout: 10_000}
      )
    )
  },
  openSettings: null,
}
