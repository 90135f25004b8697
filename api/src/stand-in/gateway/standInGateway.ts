import type {FastifyInstance, FastifyPluginAsync, FastifyReply} from 'fastify'

import {newOrderSchema, ORDER_COMMANDS, type OrderReport} from '../../sales/gateway/protocol'
import {cardPage} from './cardPage'
import {CARD_OUTCOMES, type CardOutcome, type Ledger, type Order} from './ledger'

const REPEAT_CALLBACKS_MS = 1000

export interface StandInGateway {
  ledger: Ledger
  /** What the merchant's calls must carry. */
  key: string
  /** Delivers a callback. Until it answers true, the callback is repeated. */
  callBack: (report: OrderReport) => Promise<boolean>
  /** With anything but `ask`, opening the card page is enough to settle the order. */
  outcome: () => CardOutcome | 'ask'
}

/** A card gateway that speaks docs/running/gateway.md and moves no money. */
export const standInGateway: FastifyPluginAsync<StandInGateway> = async (app, gateway) => {
  const {ledger} = gateway
  const pagePath = (order: Order): string => `${app.prefix}/pay/${order.reference}`

  function reportOn(order: Order): OrderReport {
    const {orderId, reference, state, amount, currency, authorisationCode} = order
    return {
      orderId,
      reference,
      state,
      amount,
      currency,
      authorisationCode,
      pageUrl: pagePath(order),
    }
  }

  async function announce(order: Order): Promise<void> {
    const {state, announced} = order
    if (state === announced) return
    if (await gateway.callBack(reportOn(order))) ledger.markAnnounced(order, state)
  }

  let repeating: Promise<unknown> | undefined
  const timer = setInterval(() => {
    repeating ??= Promise.allSettled(ledger.orders.map(announce)).then(() => {
      repeating = undefined
    })
  }, REPEAT_CALLBACKS_MS).unref()
  app.addHook('onClose', async () => {
    clearInterval(timer)
    await repeating
  })

  await app.register(async (merchant) => merchantRoutes(merchant, gateway, reportOn))
  await app.register(async (buyer) => buyerRoutes(buyer, gateway, pagePath, announce))
}

function merchantRoutes(
  app: FastifyInstance,
  {ledger, key}: StandInGateway,
  reportOn: (order: Order) => OrderReport
): void {
  type ByOrderId = {Params: {orderId: string}}
  const answer = (reply: FastifyReply, order: Order | undefined): FastifyReply =>
    order ? reply.send(reportOn(order)) : reply.code(404).send({error: 'unknown-order'})

  app.addHook('onRequest', async (request, reply) => {
    if (request.headers.authorization !== `Bearer ${key}`) {
      return reply.code(401).send({error: 'wrong-key'})
    }
  })

  app.post('/orders', async (request, reply) => {
    const {data: asked} = newOrderSchema.safeParse(request.body)
    return asked ? answer(reply, ledger.open(asked)) : reply.code(400).send({error: 'bad-order'})
  })

  app.get<ByOrderId>('/orders/:orderId', async ({params}, reply) =>
    answer(reply, ledger.find(params.orderId))
  )

  for (const command of ORDER_COMMANDS) {
    app.post<ByOrderId>(`/orders/:orderId/${command}`, async ({params}, reply) => {
      const order = ledger.find(params.orderId)
      if (order) ledger.obey(order, command)
      return answer(reply, order)
    })
  }
}

function buyerRoutes(
  app: FastifyInstance,
  {ledger, outcome}: StandInGateway,
  pagePath: (order: Order) => string,
  announce: (order: Order) => Promise<void>
): void {
  type ByReference = {Params: {reference: string}}

  async function settle(
    reply: FastifyReply,
    order: Order,
    choice: CardOutcome | 'refund'
  ): Promise<FastifyReply> {
    if (choice === 'refund') ledger.obey(order, choice)
    else ledger.submitCard(order, choice)
    await announce(order)
    return reply.redirect(order.returnUrl, 303)
  }

  // The page's buttons post a form with no fields.
  app.addContentTypeParser('application/x-www-form-urlencoded', async () => undefined)

  app.get<ByReference>('/pay/:reference', {exposeHeadRoute: false}, async ({params}, reply) => {
    const order = ledger.findByReference(params.reference)
    if (!order) return reply.callNotFound()
    const choice = outcome()
    if (choice !== 'ask') return settle(reply, order, choice)
    return reply
      .type('text/html; charset=utf-8')
      .header('cache-control', 'no-store')
      .header('content-security-policy', "default-src 'none'; style-src 'unsafe-inline'")
      .send(cardPage(order, pagePath(order)))
  })

  for (const choice of [...CARD_OUTCOMES, 'refund'] as const) {
    app.post<ByReference>(`/pay/:reference/${choice}`, async ({params}, reply) => {
      const order = ledger.findByReference(params.reference)
      return order ? settle(reply, order, choice) : reply.callNotFound()
    })
  }
}
