import type {HelpRequest} from '@roadside/core/contract/helpRequests'
import type {ReactElement} from 'react'

import {SentQuestion} from '@/components/sms/SentQuestion'
import {useHelpWords} from '@/hooks/help/useHelpWords'
import {useFormat} from '@/hooks/useFormat'
import {helpSms} from '@/stores/help/draft'
import type {SmsAttempt} from '@/stores/sms/smsFlow'

interface Props {
  attempt: SmsAttempt<HelpRequest>
  /** Runs before the answer is applied. */
  onAnswered: (wasSent: boolean) => void
}

export function HelpQuestion({attempt, onAnswered}: Props): ReactElement {
  const words = useHelpWords()
  const format = useFormat()
  const {type, sentAt, note} = attempt.kept
  const answer = (wasSent: boolean): void => {
    onAnswered(wasSent)
    void helpSms.answer(attempt, wasSent)
  }
  const about = [words.kind(type), format.moment(sentAt), note].filter(Boolean).join(' · ')
  return <SentQuestion about={about} onAnswer={answer} />
}
