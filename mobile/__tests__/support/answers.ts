import {network} from './phone/network'

/** Ways in which a call can go wrong, for `network.intercept`. */

export const problemAnswer = (status, detail = 'Not now.') =>
  new Response(JSON.stringify({type: '/problems/test', title: 'Test', status, detail}), {
    status,
    headers: {'Content-Type': 'application/problem+json'},
  })

export const portalPage = () =>
  new Response('<html>Log in to the Wi-Fi</html>', {headers: {'Content-Type': 'text/html'}})

export const noAnswer = (_path, {signal}) =>
  new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(signal.reason)))

/** The server does the work, and the connection drops before the phone hears of it. */
export async function lostAnswer(path, init) {
  await network.fetch(path, init)
  throw new TypeError('Network request failed')
}
