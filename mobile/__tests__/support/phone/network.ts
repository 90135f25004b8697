import {act} from '@testing-library/react-native'

const realFetch = globalThis.fetch
const listeners = new Set()

export const network = {
  online: true,
  /** Every request that the app made, as "GET /api/config". */
  requests: [],
  /** Return a Response to answer in the server's place, as a proxy would. */
  intercept: null,
  /** For a test's own calls to the server. */
  fetch: (path, init) => realFetch(new URL(path, process.env.DEMO_URL), init),
  setOnline: (online) =>
    act(async () => {
      network.online = online
      for (const listener of listeners) listener({isConnected: online})
    }),
  reset() {
    Object.assign(network, {online: true, requests: [], intercept: null})
    globalThis.fetch = async (url, init = {}) => {
      const {pathname} = new URL(url)
      network.requests.push(`${init.method ?? 'GET'} ${pathname}`)
      if (!network.online) throw new TypeError('Network request failed')
      return (await network.intercept?.(pathname, init)) ?? realFetch(url, init)
    }
  },
}

export const netInfo = {
  configure() {},
  addEventListener(listener) {
    listeners.add(listener)
    listener({isConnected: network.online})
    return () => listeners.delete(listener)
  },
}
