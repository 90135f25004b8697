import type {HelpRequest} from '@roadside/core/contract/helpRequests'
import type {ReactElement} from 'react'
import {useTranslation} from 'react-i18next'

import {SentQuestion} from '@/components/sms/SentQuestion'
import {useFormat} from '@/hooks/useFormat'
import {helpSms, restoreDraft} from '@/stores/help/draft'
import type {SmsAttempt} from '@/stores/sms/smsFlow'

interface Props {
  attempt: SmsAttempt<HelpRequest>
  onAnswered: (wasSent: boolean) => void
}

export function HelpQuestion({attempt, onAnswered}: Props): ReactElement {
  const {t} = useTranslation()
  const format = useFormat()
  const {type, sentAt} = attempt.kept
  const answer = (wasSent: boolean): void => {
    if (!wasSent) restoreDraft(attempt.kept)
    void helpSms.answer(attempt, wasSent)
    onAnswered(wasSent)
  }
  return (
    <SentQuestion about={`${t(`help.${type}`)} · ${format.moment(sentAt)}`} onAnswer={answer} />
  )
}
