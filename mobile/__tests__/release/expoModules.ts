import {randomFillSync, randomUUID} from 'node:crypto'

import {silent} from './reactNativeModules'

const GRANTED = {status: 'granted', granted: true, canAskAgain: true, expires: 'never'}
const position = () => ({
  coords: {latitude: 44.8125, longitude: 20.4612, accuracy: 12},
  timestamp: Date.now(),
})

class EventEmitter {
  #listeners = new Set()
  addListener(event, listener) {
    const entry = {event, listener}
    this.#listeners.add(entry)
    return {remove: () => this.#listeners.delete(entry)}
  }
  emit(event, ...details) {
    for (const entry of this.#listeners) if (entry.event === event) entry.listener(...details)
  }
}

class SharedObject extends EventEmitter {
  release() {}
}

/** expo/fetch, over Node's. A killed app hears no more answers. */
function fetching(phone, {later, realm}) {
  const answers = new WeakMap()
  class NativeResponse extends SharedObject {
    get _rawHeaders() {
      return realm.Array.from(answers.get(this).headers, (pair) => realm.Array.from(pair))
    }
    get status() {
      return answers.get(this).status
    }
    async text() {
      return answers.get(this).body.toString()
    }
    async arrayBuffer() {
      return realm.Uint8Array.from(answers.get(this).body).buffer
    }
  }
  class NativeRequest extends SharedObject {
    constructor(response) {
      super()
      this.response = response
    }
    async start(url, {method, headers}, sent) {
      if (!phone.isOnline || new URL(url).origin !== phone.config.extra.apiUrl) {
        throw new realm.Error('The host could not be reached')
      }
      phone.openRequests += 1
      try {
        const answer = await fetch(url, {method, headers, body: sent})
        const body = Buffer.from(await answer.arrayBuffer())
        answers.set(this.response, {status: answer.status, headers: answer.headers, body})
      } finally {
        phone.openRequests -= 1
      }
      await new Promise((resolve) => later(resolve))
    }
    cancel() {}
  }
  return {NativeRequest, NativeResponse}
}

function fileSystem({files}) {
  class Entry {
    constructor(uri) {
      Object.defineProperty(this, 'uri', {value: uri})
    }
    get exists() {
      return files.has(this.uri)
    }
    validatePath() {}
  }
  return {
    documentDirectory: 'file:///documents/',
    FileSystemDownloadTask: SharedObject,
    FileSystemUploadTask: SharedObject,
    FileSystemDirectory: class extends Entry {
      create() {
        files.set(this.uri, null)
      }
      listAsRecords() {
        const inside = [...files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`))
        return inside.map((uri) => ({uri, isDirectory: false}))
      }
    },
    FileSystemFile: class extends Entry {
      write(bytes) {
        files.set(this.uri, Buffer.from(bytes))
      }
    },
  }
}

/** What Expo's native core installs as `globalThis.expo`. */
export function expoGlobal(phone, app) {
  const isAndroid = phone.platform === 'android'
  const fonts = []
  const modules = {
    ExponentConstants: {
      manifest: isAndroid ? JSON.stringify(phone.config) : phone.config,
      executionEnvironment: 'bare',
    },
    ExpoFetchModule: fetching(phone, app),
    FileSystem: fileSystem(phone),
    ExpoAsset: {downloadAsync: async (url) => url},
    ExpoFontLoader: {getLoadedFonts: () => fonts, loadAsync: async (name) => void fonts.push(name)},
    ExpoCrypto: {getRandomValues: randomFillSync},
    ExpoCryptoAES: {EncryptionKey: SharedObject, SealedData: SharedObject},
    ExpoSecureStore: {
      getValueWithKeyAsync: async (key) => phone.keychain.get(key) ?? null,
      setValueWithKeyAsync: async (value, key) => void phone.keychain.set(key, value),
      deleteValueWithKeyAsync: async (key) => void phone.keychain.delete(key),
    },
    ExpoLocation: {
      getForegroundPermissionsAsync: async () => GRANTED,
      hasServicesEnabledAsync: async () => true,
      getLastKnownPositionAsync: async () => position(),
      watchPositionImplAsync: async () => {},
      removeWatchAsync: async () => {},
    },
    ExpoSMS: {
      isAvailableAsync: async () => true,
      async sendSMSAsync([number], text) {
        phone.composed.push({number, text})
        return {result: isAndroid ? 'unknown' : 'sent'}
      },
    },
    ExpoNotificationPermissionsModule: {getPermissionsAsync: async () => GRANTED},
    ExpoNotificationChannelManager: {setNotificationChannelAsync: async () => {}},
    ExpoNotificationsHandlerModule: {
      handleNotificationAsync: async (id, {shouldShowBanner}) =>
        void (shouldShowBanner && phone.banners.push(id)),
    },
    ExpoNotificationsEmitter: {
      getLastNotificationResponse: () => null,
      clearLastNotificationResponse() {},
    },
    ExpoNotificationScheduler: {
      async scheduleNotificationAsync(id, content, {timestamp}) {
        phone.reminders.set(id, {content, at: timestamp})
        return id
      },
      cancelScheduledNotificationAsync: async (id) => void phone.reminders.delete(id),
      getAllScheduledNotificationsAsync: async () =>
        Array.from(phone.reminders, ([identifier, {content}]) => ({identifier, content})),
    },
    ExpoVideo: {
      VideoThumbnail: SharedObject,
      VideoPlayer: class extends SharedObject {
        play() {}
        replace() {}
      },
    },
    ExpoImage: {Image: SharedObject},
    ExpoClipboard: {},
    ExpoSharing: {},
    ExpoWebBrowser: silent('dismissAuthSession'),
    ExpoLinking: {},
    ExpoApplication: {},
    ...(isAndroid && {ExpoIntentLauncher: {}}),
  }
  return {
    EventEmitter,
    NativeModule: EventEmitter,
    SharedObject,
    SharedRef: SharedObject,
    uuidv4: randomUUID,
    getViewConfig: () => ({validAttributes: {}, directEventTypes: {}}),
    modules: Object.fromEntries(
      Object.entries(modules).map(([name, members]) => [
        name,
        Object.assign(new EventEmitter(), members, {__expo_module_name__: name}),
      ])
    ),
  }
}
