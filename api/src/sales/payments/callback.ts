import {MINUTE_MS} from '@roadside/core/calendar'
import {eq} from 'drizzle-orm'
import * as z from 'zod/mini'

import type {Api} from '../../http/api'
import {readJsonBodies} from '../../http/bodies'
import {notFound, problem} from '../../http/problem'
import type {Services} from '../../services'
import {CALLBACK_PATH, GatewayError, orderReportSchema, type Gateway} from '../gateway/protocol'
import {SIGNATURE_HEADER} from '../gateway/signature'
import {gatewayUnreachable} from '../problems'
import {payments} from '../tables'
import {isForOurAmount} from './nextStep'
import {settle} from './settle'

const FRESH_FOR_MS = 5 * MINUTE_MS

const badSignature = problem(403, 'bad-signature', {
  sr: 'Потпис недостаје, није исправан или је застарео.',
  en: 'The signature is missing, wrong or stale.',
})
const wrongAmount = problem(409, 'wrong-amount', {
  sr: 'Износ или валута се не слажу са наруџбином.',
  en: 'The amount or the currency differs from the order’s.',
})

/** Needs a scope of its own, because it replaces the body parsers. */
export function callbackRoute(api: Api, services: Services, gateway: Gateway): void {
  const {db, now} = services

  // Checked in the scope's only parser, because the signature covers the bytes as they were sent.
  readJsonBodies(api, ({headers, log}, body) => {
    const signedAt = gateway.signedAt(body, headers[SIGNATURE_HEADER]?.toString())
    if (signedAt === null) return badSignature()
    const ageMs = now().getTime() - signedAt
    if (Math.abs(ageMs) <= FRESH_FOR_MS) return null
    const ageSeconds = Math.round(ageMs / 1000)
    log.error({ageSeconds}, "signed callback refused as stale: check this server's clock")
    return badSignature()
  })

  api.post(
    CALLBACK_PATH,
    {
      config: {public: true},
      schema: {
        summary: 'The card gateway reports on an order, signed in Gateway-Signature',
        body: orderReportSchema,
        response: {204: z.undefined()},
      },
    },
    async ({body: report, log}, reply) => {
      const [payment] = await db.select().from(payments).where(eq(payments.orderId, report.orderId))
      if (!payment || !isForOurAmount(report, payment)) {
        log.error({orderId: report.orderId, state: report.state}, 'signed callback fits no order')
        throw payment ? wrongAmount({field: 'amount'}) : notFound()
      }
      try {
        await settle(services, gateway, payment, report)
      } catch (error) {
        throw error instanceof GatewayError ? gatewayUnreachable() : error
      }
      return reply.code(204).send()
    }
  )
}
