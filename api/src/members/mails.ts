import {inLanguage} from '@roadside/core/language'

import {maskedEmail} from '../accounts/emailMails'
import type {UserRow} from '../accounts/tables'
import type {Message} from '../mail/mail'

export function cardLinkMail(to: string, asker: UserRow, number: string, link: string): Message {
  const subject = {sr: 'Повежите чланску карту', en: 'Link your member card'}
  const text = {
    sr:
      `Чланску карту ${number} можете овде да повежете са налогом у апликацији Помоћ на путу:\n\n${link}\n\n` +
      'Линк важи један дан. Ако ово нисте тражили, занемарите поруку и никоме је не прослеђујте.',
    en:
      `You can link member card ${number} to an account in Pomoć na putu here:\n\n${link}\n\n` +
      'The link works for a day. If you did not ask for it, ignore this message and pass it to no one.',
  }
  return {to, subject: inLanguage(subject, asker.language), text: inLanguage(text, asker.language)}
}

export function cardLinkedMail(to: string, {email, language}: UserRow, number: string): Message {
  const account = maskedEmail(email)
  const subject = {sr: 'Ваша чланска карта је повезана', en: 'Your member card is linked'}
  const text = {
    sr:
      `Чланска карта ${number} повезана је са налогом ${account} у апликацији Помоћ на путу.\n\n` +
      'Ако то нисте били ви, обратите се савезу, који ће уклонити везу.',
    en:
      `Member card ${number} is now linked to the account ${account} in Pomoć na putu.\n\n` +
      'If that was not you, contact the association, which will remove the link.',
  }
  return {to, subject: inLanguage(subject, language), text: inLanguage(text, language)}
}
