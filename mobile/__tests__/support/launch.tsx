import {act, cleanupAsync, fireEvent, render, screen, waitFor} from '@testing-library/react-native'

import {App} from '@/app/App'
import {Afterwards} from '@/components/ui/Afterwards'
import {queryClient} from '@/lib/api/queryClient'

import {composer} from './phone/composer'
import {gps} from './phone/gps'
import {keychain} from './phone/keychain'
import {wipeMemory} from './phone/memory'
import {network} from './phone/network'
import {notifications} from './phone/notifications'
import {storage} from './phone/storage'
import {system} from './phone/system'
import {video} from './phone/video'

export function resetPhone() {
  for (const part of [system, network, storage, keychain, gps, composer, notifications, video])
    part.reset()
}

/** Starts the app on that address. Calling it again kills the app first; the disk survives. */
export async function launch(path = '') {
  await cleanupAsync()
  queryClient.clear()
  wipeMemory()
  system.startWith(`roadside://${path}`)
  render(<App />)
  await screen.findAllByRole('heading')
  const isWaiting = ({props, children}) => Boolean(props.children) && children.length === 0
  await waitFor(() => expect(screen.UNSAFE_queryAllByType(Afterwards).some(isWaiting)).toBe(false))
}

export async function tap(target) {
  const element = await (typeof target === 'string' ? screen.findByTestId(target) : target)
  await act(async () => fireEvent.press(element))
}

export const tapText = (text) => tap(screen.findByText(text))

export async function type(testId, text) {
  const field = await screen.findByTestId(testId)
  await act(async () => fireEvent.changeText(field, text))
}

/** Lets a test skip ahead with `pass`, while requests to the real server still complete. */
export function controlTime(now = Date.now()) {
  jest.useFakeTimers({
    now,
    advanceTimers: true,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  })
}

export async function pass(ms) {
  // What has just been drawn sets its timers first, or they would miss this time.
  await new Promise(setImmediate)
  await act(() => jest.advanceTimersByTimeAsync(ms))
}
