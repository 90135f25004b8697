import {setTimeout as sleep} from 'node:timers/promises'
import {constants, createContext, runInContext} from 'node:vm'

import {expoGlobal} from './expoModules'
import {reactNativeModules} from './reactNativeModules'
import {createViews, textOf} from './views'

// A new context has none of Node's own globals, such as `crypto` and `URL`, but has all of V8's.
const MISSING_FROM_HERMES = [
  'Array.prototype.toSorted',
  'Atomics',
  'Intl.DisplayNames',
  'Intl.ListFormat',
  'Intl.Locale',
  'Intl.PluralRules',
  'Intl.RelativeTimeFormat',
  'Intl.Segmenter',
  'Intl.supportedValuesOf',
  'SharedArrayBuffer',
  'WebAssembly',
  'console',
]
const ERROR_LEVEL = 3
const PATIENCE_MS = 20_000

/** All that outlives the app's process. */
export const newPhone = (platform, bundle, config) => ({
  platform,
  bundle,
  config,
  isOnline: true,
  clockAheadMs: 0,
  openRequests: 0,
  disk: new Map(),
  files: new Map(),
  keychain: new Map(),
  reminders: new Map(),
  banners: [],
  composed: [],
})

/** Timers that die with the app. As on a phone, their ids are numbers. */
function createTimers(report) {
  const running = new Map()
  let lastId = 0
  let isStopped = false
  const starting =
    (start) =>
    (work, ms, ...details) => {
      const run = () => {
        try {
          work(...details)
        } catch (error) {
          report(error.stack)
        }
      }
      if (!isStopped) running.set(++lastId, start(run, ms))
      return lastId
    }
  const clear = (id) => clearTimeout(running.get(id))
  const later = starting(setTimeout)
  const globals = {
    setTimeout: later,
    setInterval: starting(setInterval),
    requestAnimationFrame: (draw) => later(() => draw(performance.now()), 16),
    clearTimeout: clear,
    clearInterval: clear,
    cancelAnimationFrame: clear,
  }
  function stop() {
    isStopped = true
    running.forEach((timer) => clearTimeout(timer))
  }
  return {globals, later, stop}
}

function setClock(realm, now) {
  const RealDate = Object.assign(realm.Date, {now})
  realm.Date = new Proxy(RealDate, {
    construct: (_, given, Kind) =>
      Reflect.construct(RealDate, given.length ? given : [now()], Kind),
  })
}

/** Metro's runtime assigns `__d`, and each module then registers its code through it. */
function countModules(realm) {
  const modules = {ran: 0}
  let define
  const counting = (run, ...rest) =>
    define((...parts) => ((modules.ran += 1), run(...parts)), ...rest)
  Object.defineProperty(realm, '__d', {
    get: () => define && counting,
    set: (given) => (define = given),
  })
  return modules
}

/** Starts the release bundle in a realm of its own, as React Native's host does, on that path. */
export function launch(phone, path = '') {
  const errors = []
  const report = (message) => void errors.push(message)
  const {globals: timers, later, stop} = createTimers(report)
  const realm = createContext(constants.DONT_CONTEXTIFY)
  runInContext(MISSING_FROM_HERMES.map((name) => `delete ${name}`).join(';'), realm)

  setClock(realm, () => Date.now() + phone.clockAheadMs)

  const modules = countModules(realm)
  const modulesBefore = {}
  function onCommit(nodes) {
    modulesBefore.firstCommit ??= modules.ran
    if (nodes.some(textOf)) modulesBefore.firstScreen ??= modules.ran
  }
  const views = createViews({onCommit, later})
  const app = {link: path ? `roadside://${path}` : null, realm, views, later, report}
  const turboModules = reactNativeModules(phone, app)
  Object.assign(realm, timers, {
    TextEncoder,
    atob,
    btoa,
    HermesInternal: {hasPromise: () => true},
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    // No view is known by the old architecture's means.
    RN$LegacyInterop_UIManager_getConstants: () => ({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
    __nativeComponentRegistry__hasComponent: () => true,
    nativeModuleProxy: turboModules,
    nativeFabricUIManager: views.uiManager,
    nativePerformanceNow: () => performance.now(),
    nativeLoggingHook: (message, level) => level >= ERROR_LEVEL && report(message),
    expo: expoGlobal(phone, app),
  })

  try {
    phone.bundle.runInContext(realm)
    modulesBefore.firstRender = modules.ran
    realm.RN$AppRegistry.runApplication('main', {rootTag: 1, initialProps: {}, fabric: true})
  } catch (error) {
    report(error.stack)
  }

  /** Waits for a truthy answer, and fails as soon as the app logs or throws an error. */
  async function until(what, look) {
    for (const started = Date.now(); Date.now() - started < PATIENCE_MS; await sleep(10)) {
      if (errors.length > 0) throw new Error(errors.join('\n'))
      const found = look()
      if (found) return found
    }
    const shown = views.all().flatMap(({props}) => props.text ?? [])
    throw new Error(`Waited in vain for ${what}. The app shows: ${shown.join(' | ')}`)
  }
  const find = (testID, text = '') =>
    until(`${testID} ${text}`, () =>
      views.all().findLast((node) => node.props.testID === testID && textOf(node).includes(text))
    )

  /** Waits until no request has been open for a few turns, so that the answers are drawn. */
  function settle() {
    let quietTurns = 0
    return until('the server', () => (quietTurns = phone.openRequests ? 0 : quietTurns + 1) > 5)
  }

  /** No finger is quicker than the effects that follow a commit. */
  async function reach(testID) {
    await find(testID)
    await settle()
    return find(testID)
  }

  return {
    modulesBefore,
    views,
    native: realm.expo.modules,
    until,
    find,
    settle,
    tap: async (testID) => views.tap(await reach(testID)),
    type: async (testID, text) =>
      views.send(await reach(testID), 'topChange', {text, eventCount: 1}),
    kill: stop,
  }
}
