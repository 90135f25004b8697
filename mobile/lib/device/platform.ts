import NetInfo from '@react-native-community/netinfo'
import {focusManager, onlineManager} from '@tanstack/react-query'
import {AppState} from 'react-native'

/** Tells the query client when the app returns to the foreground or gets a connection back. */
export function connectPlatform(_onSavedElsewhere: () => void): void {
  // The default probe calls a Google host. Our own failed requests say all that we need.
  NetInfo.configure({reachabilityShouldRun: () => false})
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({isConnected}) => setOnline(isConnected !== false))
  )
  focusManager.setEventListener((setFocused) => {
    const listener = AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') setFocused(state === 'active')
    })
    return () => listener.remove()
  })
}
