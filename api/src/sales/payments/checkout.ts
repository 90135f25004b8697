import type {Checkout, PaymentInput} from '@roadside/core/contract/payments'
import {inLanguage} from '@roadside/core/language'
import {paymentReturnPath} from '@roadside/core/payment'
import type {FastifyRequest} from 'fastify'

import {languageOf} from '../../http/language'
import type {Services} from '../../services'
import {asBuyer} from '../buyerLock'
import {CURRENCY, GatewayError, type Gateway} from '../gateway/protocol'
import {gatewayUnreachable} from '../problems'
import type {PaymentRow} from '../tables'
import {openPayment} from './open'
import {cardPageAddress} from './records'
import {settle} from './settle'

/** The payment is stored before the gateway hears of it, so no order exists that we do not know. */
export async function checkOut(
  services: Services,
  gateway: Gateway,
  request: FastifyRequest,
  input: PaymentInput
): Promise<Checkout> {
  const payment = await asBuyer(services, request.userId, (sale) =>
    openPayment(sale, input, languageOf(request))
  )
  const pageUrl = payment.pageUrl ?? (await placeOrder(services, gateway, request, payment))
  return {paymentId: payment.id, redirectUrl: cardPageAddress(pageUrl, request)}
}

async function placeOrder(
  services: Services,
  gateway: Gateway,
  request: FastifyRequest,
  payment: PaymentRow
): Promise<string> {
  const language = languageOf(request)
  // The demo is reached as localhost or by its LAN address; a bare path returns to whichever it was.
  const origin = services.settings.demo ? '' : services.publicUrl()
  try {
    const report = await gateway.create({
      orderId: payment.orderId,
      amount: payment.amountPara,
      currency: CURRENCY,
      description: inLanguage(payment.description, language),
      language,
      returnUrl: origin + paymentReturnPath(payment.id),
      expiresAt: payment.expiresAt.toISOString(),
    })
    await settle(services, gateway, payment, report)
    return report.pageUrl
  } catch (err) {
    if (!(err instanceof GatewayError)) throw err
    request.log.warn({err, orderId: payment.orderId}, 'order not placed')
    throw gatewayUnreachable()
  }
}
