import {randomBytes} from 'node:crypto'

import fastify from 'fastify'

import {httpGateway} from '../../src/sales/gateway/httpGateway'
import type {OrderReport} from '../../src/sales/gateway/protocol'
import {Ledger} from '../../src/stand-in/gateway/ledger'
import {standInGateway} from '../../src/stand-in/gateway/standInGateway'

/** A call of the server's, before the gateway acts on it and again before it answers. */
export interface Passage {
  call: 'create' | 'status' | 'capture' | 'cancel' | 'refund'
  leg: 'request' | 'answer'
}
/** May take its time. True cuts the connection. */
export type Wire = (passage: Passage) => boolean | void | Promise<boolean | void>

/** The stand-in gateway on a port of its own, behind a wire that a test can spoil. */
export async function startBank(
  now: () => number,
  callBack: (report: OrderReport) => Promise<boolean>
) {
  const [key, callbackSecret] = [randomBytes(32).toString('hex'), randomBytes(32).toString('hex')]
  const ledger = new Ledger(now)
  const server = fastify({forceCloseConnections: true})
  const line: {wire?: Wire} = {}

  async function isCut(url: string, method: string, leg: Passage['leg']) {
    if (!url.startsWith('/orders')) return false
    const call = (method === 'GET' ? 'status' : (url.split('/')[3] ?? 'create')) as Passage['call']
    return line.wire?.({call, leg})
  }
  server.addHook('preHandler', async ({url, method, socket}, reply) => {
    if (!(await isCut(url, method, 'request'))) return
    reply.hijack()
    socket.destroy()
  })
  server.addHook('onSend', async ({url, method, socket}) => {
    if (await isCut(url, method, 'answer')) socket.destroy()
  })
  server.register(standInGateway, {ledger, key, callBack, outcome: () => 'ask'})
  const url = await server.listen({host: '127.0.0.1', port: 0})
  const settings = {url, key, callbackSecret}

  return {
    settings,
    ledger,
    client: httpGateway(settings, () => url),
    spoil: (wire?: Wire) => void (line.wire = wire),
    /** Presses a button of the card page. */
    async press(redirectUrl: string, button: 'approved' | 'refused' | 'slow' | 'refund') {
      const page = `${url}${new URL(redirectUrl).pathname}/${button}`
      await (await fetch(page, {method: 'POST', redirect: 'manual'})).text()
    },
    close: () => server.close(),
  }
}
export type Bank = Awaited<ReturnType<typeof startBank>>
