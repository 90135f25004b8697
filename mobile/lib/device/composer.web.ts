import {openSmsLink} from './smsLink'
import type {OpenComposer} from './types'

export const openComposer: OpenComposer = (number, text) =>
  openSmsLink(number, text, /iPhone|iPad|Macintosh/.test(navigator.userAgent))
