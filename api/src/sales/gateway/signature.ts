import {createHmac, timingSafeEqual} from 'node:crypto'

export const SIGNATURE_HEADER = 'gateway-signature'

function digest(secret: string, seconds: string | number, body: string): Buffer {
  return createHmac('sha256', secret).update(`${seconds}.${body}`).digest()
}

export function signCallback(secret: string, body: string, now: number): string {
  const seconds = Math.floor(now / 1000)
  return `t=${seconds},v1=${digest(secret, seconds, body).toString('hex')}`
}

/** When the body was signed, or null unless it was signed with that secret. */
export function signingTime(secret: string, body: string, signature?: string): number | null {
  const [, seconds, hex] = /^t=(\d{1,12}),v1=([0-9a-f]{64})$/i.exec(signature ?? '') ?? []
  if (!seconds || !hex) return null
  const isGenuine = timingSafeEqual(Buffer.from(hex, 'hex'), digest(secret, seconds, body))
  return isGenuine ? Number(seconds) * 1000 : null
}
