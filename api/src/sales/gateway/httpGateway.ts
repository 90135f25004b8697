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

/** The protocol of docs/running/gateway.md. */
export function httpGateway(settings: GatewaySettings, ownOrigin: () => string): Gateway {
  async function call(method: string, path: string, order?: NewOrder): Promise<OrderReport | null> {
    const url = new URL(`${settings.url.replace(/\/$/, '')}/orders${path}`, ownOrigin())
    try {
      const response = await fetch(url, {
        method,
        headers: {
          authorization: `Bearer ${settings.key}`,
          ...(order && {'content-type': 'application/json'}),
        },
        body: order && JSON.stringify(order),
        redirect: 'error',
        signal: AbortSignal.timeout(TIMEOUT_MS),
      })
      const body = await response.text()
      if (response.ok) return orderReportSchema.parse(JSON.parse(body))
      // A bare 404 may be a proxy's, and must not pass for "no money was taken".
      if (response.status === 404 && JSON.parse(body).error === 'unknown-order') return null
      throw new Error(`HTTP ${response.status}`)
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
