import {createTransport} from 'nodemailer'

import {isLoopback} from '../settings/rules'
import type {SmtpSettings} from '../settings/settings'
import type {Deliver} from './mail'

/** Short enough that a stalled server fails the job before another server takes it over. */
const TIMEOUT_MS = 15_000

export function smtpDelivery({url, from}: SmtpSettings): Deliver {
  const transport = createTransport({
    url,
    requireTLS: !isLoopback(url),
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  })
  return async (message) => {
    await transport.sendMail({...message, from})
  }
}
