import {idField} from '@roadside/core/contract/fields'
import type {StaffAction} from '@roadside/core/contract/staff/activity'
import {buyerPaymentSchema, refundSchema} from '@roadside/core/contract/staff/support'
import * as z from 'zod/mini'

import type {Db} from '../../db/database'
import type {Feature} from '../../http/api'
import {languageOf} from '../../http/language'
import {paymentDesk} from '../../sales/payments/desk'
import {findPayment} from '../../sales/payments/records'
import {recordActivity} from '../activity'
import type {StaffRow} from '../tables'
import {presentPayment} from './buyer'

const params = z.object({id: idField})
const response = {200: buyerPaymentSchema}

export const paymentRoutes: Feature = (api, services) => {
  const desk = paymentDesk(api, services)

  async function record(
    db: Db,
    {params, staff}: {params: {id: string}; staff: StaffRow},
    action: StaffAction,
    reason?: string
  ): Promise<void> {
    const {id, userId, orderId} = await findPayment(db, params.id)
    const detail = reason ? `${orderId}: ${reason}` : orderId
    await recordActivity(
      {...services, db},
      {by: staff.email, action, buyerId: userId ?? id, detail}
    )
  }

  api.post(
    '/payments/:id/recheck',
    {schema: {summary: 'Ask the gateway about a payment now', params, response}},
    async (request) => {
      await record(services.db, request, 'recheck')
      return presentPayment(await desk.recheck(request.params.id), languageOf(request))
    }
  )

  api.post(
    '/payments/:id/receipt',
    {schema: {summary: 'Mail a payment’s receipt again', params, response}},
    async (request) => {
      const payment = await desk.resendReceipt(request.params.id)
      await record(services.db, request, 'resendReceipt')
      return presentPayment(payment, languageOf(request))
    }
  )

  api.post(
    '/payments/:id/refund',
    {
      schema: {
        summary: 'Refund a payment, once however often it is asked',
        params,
        body: refundSchema,
        response,
      },
    },
    async (request) => {
      const {reason} = request.body
      const payment = await desk.refund(request.params.id, reason, (tx) =>
        record(tx, request, 'refund', reason)
      )
      return presentPayment(payment, languageOf(request))
    }
  )
}
