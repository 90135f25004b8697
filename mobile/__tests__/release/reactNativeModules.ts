import {WINDOW} from './views'

/** A module's commands that answer nothing. Any other that the app calls is an error, as on a phone. */
export const silent = (names) =>
  Object.fromEntries(names.split(' ').map((name) => [name, () => {}]))

const EMITTER = silent('addListener removeListeners')
const withConstants = (constants, methods = {}) => ({
  ...constants,
  ...methods,
  getConstants: () => constants,
})

/** AsyncStorage answers through callbacks. */
const storageOn = (disk, later) => ({
  getAllKeys: (answer) => later(() => answer(null, [...disk.keys()])),
  multiGet: (keys, answer) =>
    later(() =>
      answer(
        null,
        keys.map((key) => [key, disk.get(key) ?? null])
      )
    ),
  multiSet(entries, answer) {
    for (const [key, text] of entries) disk.set(key, text)
    later(answer)
  },
  multiRemove(keys, answer) {
    for (const key of keys) disk.delete(key)
    later(answer)
  },
})

/** The Turbo Modules of React Native and of the libraries, by name. */
export function reactNativeModules(phone, {link, views, later, report}) {
  const links = {...EMITTER, getInitialURL: async () => link}
  const frame = {x: 0, y: 0, ...WINDOW}
  const reportException = ({message}) => report(message)
  return {
    PlatformConstants: withConstants({
      reactNativeVersion: {major: 0, minor: 86, patch: 3},
      Version: 36,
      osVersion: '27.0',
      interfaceIdiom: 'phone',
      isTesting: false,
    }),
    SourceCode: withConstants({scriptURL: 'file:///app/main.jsbundle'}),
    DeviceInfo: withConstants({Dimensions: {window: WINDOW, screen: WINDOW}}),
    I18nManager: withConstants({isRTL: false}),
    AppState: withConstants(
      {initialAppState: 'active'},
      {...EMITTER, getCurrentAppState: (answer) => answer({app_state: 'active'})}
    ),
    Appearance: {...EMITTER, getColorScheme: () => 'light'},
    ExceptionsManager: {reportException},
    // With no answer, each flag has React Native's default.
    NativeReactNativeFeatureFlagsCxx: new Proxy({}, {get: () => () => {}}),
    NativeMicrotasksCxx: {queueMicrotask},
    NativeDOMCxx: views.dom,
    StatusBarManager: withConstants(
      {HEIGHT: 47, DEFAULT_BACKGROUND_COLOR: 0},
      {
        ...EMITTER,
        ...silent('setStyle setHidden setColor setTranslucent setNetworkActivityIndicatorVisible'),
      }
    ),
    KeyboardObserver: EMITTER,
    SoundManager: silent('playTouchSound'),
    ImageLoader: {},
    [phone.platform === 'ios' ? 'NativeAnimatedTurboModule' : 'NativeAnimatedModule']: {
      ...EMITTER,
      ...silent('startOperationBatch finishOperationBatch createAnimatedNode dropAnimatedNode'),
      ...silent('connectAnimatedNodes disconnectAnimatedNodes restoreDefaultValues getValue'),
      ...silent('connectAnimatedNodeToView disconnectAnimatedNodeFromView setAnimatedNodeValue'),
      ...silent('addAnimatedEventToView removeAnimatedEventFromView updateAnimatedNodeConfig'),
      ...silent('startListeningToAnimatedNodeValue stopListeningToAnimatedNodeValue stopAnimation'),
      startAnimatingNode: (_, __, ___, done) => later(() => done({finished: true})),
    },
    ...(phone.platform === 'android'
      ? {
          IntentAndroid: links,
          DeviceEventManager: silent('invokeDefaultBackPressHandler'),
          RNCDatePicker: {},
          RNCTimePicker: {},
          RNCMaterialDatePicker: {},
          RNCMaterialTimePicker: {},
          RNPermissions: {canScheduleExactAlarms: async () => true},
        }
      : {LinkingManager: links, ModalManager: EMITTER}),

    RNCAsyncStorage: storageOn(phone.disk, later),
    RNCNetInfo: {
      ...EMITTER,
      ...silent('configure'),
      getCurrentState: async () => ({
        type: phone.isOnline ? 'cellular' : 'none',
        isConnected: phone.isOnline,
        details: {},
      }),
    },
    RNCSafeAreaContext: withConstants({
      initialWindowMetrics: {frame, insets: {top: 47, right: 0, bottom: 34, left: 0}},
    }),
    RNSModule: {},
    RNGestureHandlerModule: {
      ...silent('createGestureHandler attachGestureHandler updateGestureHandler flushOperations'),
      ...silent('dropGestureHandler handleSetJSResponder handleClearJSResponder'),
      install: () => true,
    },
    RNCWebViewModule: {},
    RNMapsAirModule: {},
  }
}
