import {idField} from '@roadside/core/contract/fields'
import {
  checkoutSchema,
  MAX_LISTED_PAYMENTS,
  paymentInputSchema,
  paymentSchema,
} from '@roadside/core/contract/payments'
import {desc, eq} from 'drizzle-orm'
import * as z from 'zod/mini'

import type {Api} from '../../http/api'
import type {Services} from '../../services'
import {asBuyer} from '../buyerLock'
import type {Gateway} from '../gateway/protocol'
import {purchasesUnavailable} from '../problems'
import {payments} from '../tables'
import {checkOut} from './checkout'
import {giveUp, markGivenUp} from './endings'
import {ownPayment, presentPayment} from './records'

const params = z.object({id: idField})
const response = {200: paymentSchema}

export function paymentRoutes(api: Api, services: Services, gateway: Gateway | null): void {
  const {db} = services

  api.post(
    '/payments',
    {
      schema: {
        summary: 'Start or retry a payment; a repeat returns the open one',
        body: paymentInputSchema,
        response: {201: checkoutSchema},
      },
    },
    async (request, reply) => {
      if (!gateway) throw purchasesUnavailable()
      return reply.code(201).send(await checkOut(services, gateway, request, request.body))
    }
  )

  api.get(
    '/payments',
    {
      schema: {
        summary: 'The latest payments, newest first',
        response: {200: z.array(paymentSchema)},
      },
    },
    async (request) => {
      const latest = await db
        .select()
        .from(payments)
        .where(eq(payments.userId, request.userId))
        .orderBy(desc(payments.serial))
        .limit(MAX_LISTED_PAYMENTS)
      return latest.map((payment) => presentPayment(payment, request))
    }
  )

  api.get(
    '/payments/:id',
    {schema: {summary: 'One payment, to poll until it ends', params, response}},
    async (request) =>
      presentPayment(await ownPayment(db, request.userId, request.params.id), request)
  )

  api.post(
    '/payments/:id/cancel',
    {schema: {summary: 'Give up a payment that awaits a card, or has failed', params, response}},
    async (request) => {
      const payment = await asBuyer(services, request.userId, async (sale) => {
        const {id, policyId} = await giveUp(
          sale,
          await ownPayment(sale.tx, request.userId, request.params.id)
        )
        // A policy outlives its payment, and is given up by its own call.
        if (!policyId) await markGivenUp(sale, id)
        return ownPayment(sale.tx, request.userId, id)
      })
      return presentPayment(payment, request)
    }
  )
}
