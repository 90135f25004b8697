import {createHmac, timingSafeEqual} from 'node:crypto'

import {MINUTE_MS} from '@roadside/core/calendar'

export const SIGNATURE_HEADER = 'gateway-signature'
const FRESH_FOR_MS = 5 * MINUTE_MS

function digest(secret: string, seconds: string | number, body: string): Buffer {
  return createHmac('sha256', secret).update(`${seconds}.${body}`).digest()
}

export function signCallback(secret: string, body: string, now: number): string {
  const seconds = Math.floor(now / 1000)
  return `t=${seconds},v1=${digest(secret, seconds, body).toString('hex')}`
}

export function isSignedLately(
  secret: string,
  body: string,
  signature: string | undefined,
  now: number
): boolean {
  const [, seconds, hex] = /^t=(\d{1,12}),v1=([0-9a-f]{64})$/i.exec(signature ?? '') ?? []
  if (!seconds || !hex || Math.abs(now - Number(seconds) * 1000) > FRESH_FOR_MS) return false
  return timingSafeEqual(Buffer.from(hex, 'hex'), digest(secret, seconds, body))
}
