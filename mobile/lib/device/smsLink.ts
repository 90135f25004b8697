import {openLink} from './link'
import type {ComposerResult} from './types'

export async function openSmsLink(
  number: string,
  text: string,
  isApple: boolean
): Promise<ComposerResult> {
  const url = `sms:${number}${isApple ? '&' : '?'}body=${encodeURIComponent(text)}`
  return (await openLink(url)) ? 'unknown' : 'unavailable'
}
