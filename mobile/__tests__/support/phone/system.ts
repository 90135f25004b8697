import {act} from '@testing-library/react-native'
import {AppState, Linking} from 'react-native'

const listeners = new Set()
const linkListeners = new Set()

export const system = {
  /** The links that other apps took: `tel:`, `sms:` and `https:`. */
  opened: [],
  /** Schemes that no app on this device takes. */
  refuses: [],
  setAppState(state) {
    AppState.currentState = state
    for (const listener of [...listeners]) listener(state)
  },
  startWith(url) {
    AppState.currentState = 'active'
    Linking.getInitialURL.mockResolvedValue(url)
  },
  /** Another app opens an address in ours, which is running. */
  handOver: (url) => act(async () => linkListeners.forEach((listener) => listener({url}))),
  reset() {
    Object.assign(system, {opened: [], refuses: []})
    AppState.addEventListener.mockImplementation((event, listener) => {
      if (event === 'change') listeners.add(listener)
      return {remove: () => listeners.delete(listener)}
    })
    Linking.addEventListener.mockImplementation((_event, listener) => {
      linkListeners.add(listener)
      return {remove: () => linkListeners.delete(listener)}
    })
    Linking.openURL.mockImplementation(async (url) => {
      if (system.refuses.includes(url.split(':')[0])) throw new Error(`Could not open URL ${url}`)
      system.opened.push(url)
    })
    Linking.openSettings.mockReset().mockResolvedValue()
    Linking.sendIntent.mockReset().mockResolvedValue()
  },
}
