import {inLanguage} from '@roadside/core/language'

import type {Message} from '../mail/mail'
import type {LinkRequest} from './mailedLinks'
import type {UserRow} from './tables'

/** "m***@example.com": enough for its owner to know it, and of no use to a stranger. */
export const maskedEmail = (email: string): string => email.replace(/(?<=^.).*(?=@)/, '***')

/** It leaves out the display name, which a stranger could have chosen. */
export function confirmationMail({user, subject: to}: LinkRequest, link: string): Message {
  const subject = {
    sr: 'Потврдите адресу за Помоћ на путу',
    en: 'Confirm your address for Pomoć na putu',
  }
  const text = {
    sr:
      `Потврдите да на ову адресу желите да примате потврде о плаћању и линкове за нову лозинку:\n\n${link}\n\n` +
      'Линк важи седам дана. Ако налог није ваш, занемарите ову поруку.',
    en:
      `Confirm that receipts and password links should come to this address:\n\n${link}\n\n` +
      'The link works for seven days. If the account is not yours, ignore this message.',
  }
  return {to, subject: inLanguage(subject, user.language), text: inLanguage(text, user.language)}
}

/** To the old address, which may be a stranger's if it was mistyped. */
export function addressChangedMail({email, language}: UserRow, newEmail: string): Message {
  const masked = maskedEmail(newEmail)
  const subject = {sr: 'Адреса вашег налога је промењена', en: 'Your account’s address has changed'}
  const text = {
    sr:
      `Налог у апликацији Помоћ на путу сада користи адресу ${masked}, уместо ове.\n\n` +
      'Ако је налог ваш, а ово нисте тражили, одмах се обратите савезу.',
    en:
      `The Pomoć na putu account now uses ${masked} in place of this address.\n\n` +
      'If the account is yours and you did not ask for this, contact the association at once.',
  }
  return {to: email, subject: inLanguage(subject, language), text: inLanguage(text, language)}
}
