import http, {type IncomingMessage} from 'node:http'
import https from 'node:https'
import {text} from 'node:stream/consumers'

import type {Api} from '../../http/api'
import {loopbackOrigin} from '../../http/loopback'
import type {GatewaySettings, Settings} from '../../settings/settings'
import {
  GatewayError,
  orderReportSchema,
  type Gateway,
  type NewOrder,
  type OrderReport,
} from './protocol'
import {signingTime} from './signature'

/** Well inside the app's own 10 s, so that the buyer gets our error and not a timeout. */
const TIMEOUT_MS = 6000

/** Not `fetch`, which takes several times the CPU: a sweep makes thousands of these calls. */
async function exchange(
  url: URL,
  method: string,
  key: string,
  order?: NewOrder
): Promise<[status: number, body: string]> {
  const headers = {
    authorization: `Bearer ${key}`,
    'user-agent': 'roadside',
    ...(order && {'content-type': 'application/json'}),
  }
  const response = await new Promise<IncomingMessage>((resolve, reject) =>
    (url.protocol === 'https:' ? https : http)
      .request(url, {method, headers, signal: AbortSignal.timeout(TIMEOUT_MS)}, resolve)
      .on('error', reject)
      .end(order && JSON.stringify(order))
  )
  return [response.statusCode ?? 0, await text(response)]
}

/** The protocol of docs/running/gateway.md. */
export function httpGateway(settings: GatewaySettings, ownOrigin: () => string): Gateway {
  async function call(method: string, path: string, order?: NewOrder): Promise<OrderReport | null> {
    const url = new URL(`${settings.url.replace(/\/$/, '')}/orders${path}`, ownOrigin())
    try {
      const [status, body] = await exchange(url, method, settings.key, order)
      if (status >= 200 && status < 300) return orderReportSchema.parse(JSON.parse(body))
      // A bare 404 may be a proxy's, and must not pass for "no money was taken".
      if (status === 404 && JSON.parse(body).error === 'unknown-order') return null
      throw new Error(`HTTP ${status}`)
    } catch (cause) {
      throw new GatewayError(`The gateway did not answer ${method} /orders${path}`, {cause})
    }
  }

  return {
    async create(order) {
      const report = await call('POST', '', order)
      if (!report) throw new GatewayError(`The gateway did not create order ${order.orderId}`)
      return report
    },
    status: (orderId) => call('GET', `/${orderId}`),
    send: (command, orderId) => call('POST', `/${orderId}/${command}`),
    signedAt: (body, signature) => signingTime(settings.callbackSecret, body, signature),
  }
}

/** Null for a server that sells nothing. */
export function configuredGateway(api: Api, {gateway}: Settings): Gateway | null {
  return gateway && httpGateway(gateway, () => loopbackOrigin(api))
}
