import {formatDay} from '@roadside/core/format'
import {inLanguage, type Bilingual} from '@roadside/core/language'

import type {Message} from '../mail/mail'
import type {Renewal} from './renewals'

const WORDS = {
  membership: {sr: 'Чланство истиче', en: 'Your membership ends on'},
  policy: {sr: 'Полиса истиче', en: 'Your policy ends on'},
  renew: {sr: 'Обнова у апликацији Помоћ на путу:', en: 'Renew it in Pomoć na putu:'},
  nothingLost: {
    sr: 'Ранијом обновом не губите ниједан дан.',
    en: 'You lose no days by renewing early.',
  },
  stop: {sr: 'Ако не желите ове подсетнике:', en: 'To stop these reminders:'},
}

export function reminderMail(
  {email, language, lastDay, policy}: Renewal,
  origin: string,
  stopToken: string
): Message {
  const say = (text: Bilingual): string => inLanguage(text, language)
  const subject = `${say(policy ? WORDS.policy : WORDS.membership)} ${formatDay(lastDay, language)}`
  const about = policy && [say(policy.cover.productName), policy.plate, policy.policyNumber]
  const path = policy ? `insurance/policies/${policy.id}` : 'membership'
  const paragraphs = [
    [subject, about?.filter(Boolean).join(' · ')],
    [say(WORDS.renew), `${origin}/${path}`, say(WORDS.nothingLost)],
    // In the fragment, which a browser sends to no server and so into no log.
    [say(WORDS.stop), `${origin}/account/reminders#token=${stopToken}`],
  ]
  const text = paragraphs.map((lines) => lines.filter(Boolean).join('\n')).join('\n\n')
  return {to: email, subject, text: `${text}\n`}
}
