import {act, screen, waitFor} from '@testing-library/react-native'
import {Platform} from 'react-native'

import {system} from './system'

const isAndroid = Platform.OS === 'android'
let finish = null

export const composer = {
  available: true,
  /** Each `{number, text}` that the composer opened with. */
  opened: [],
  reset() {
    Object.assign(composer, {available: true, opened: []})
    finish = null
  },
  /** The driver sends or cancels. Android does not say which, and only answers on resume. */
  async close(choice) {
    await waitFor(() => expect(finish).not.toBeNull())
    await act(async () => {
      if (isAndroid) system.setAppState('active')
      finish({result: isAndroid ? 'unknown' : choice})
      finish = null
    })
  },
  /** Closes the composer and, on Android, answers "Did you send it?" truthfully. */
  async closeAndOwnUp(choice) {
    await composer.close(choice)
    if (!isAndroid) return
    await require('../launch').tap(
      screen.findByTestId(choice === 'sent' ? 'sms-sent' : 'sms-not-sent')
    )
  },
}

export const native = {
  isAvailableAsync: async () => composer.available,
  async sendSMSAsync([number], text) {
    if (finish && !isAndroid) throw new Error('SMS sending in progress, await the old request')
    composer.opened.push({number, text})
    if (isAndroid) system.setAppState('background')
    // On Android a second call leaves the first unanswered for good.
    return new Promise((resolve) => (finish = resolve))
  },
}
