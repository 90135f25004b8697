import type {ParkingSms} from '@roadside/core/parking'
import type {ReactElement} from 'react'

import {SentQuestion} from '@/components/sms/SentQuestion'
import {useFormat} from '@/hooks/useFormat'
import {parkingSms, zoneTitle} from '@/stores/parking/sessions'
import type {SmsAttempt} from '@/stores/sms/smsFlow'

interface Props {
  attempt: SmsAttempt<ParkingSms>
  onAnswered?: (wasSent: boolean) => void
}

export function ParkingQuestion({attempt, onAnswered}: Props): ReactElement {
  const format = useFormat()
  const {plate, zone, sentAt} = attempt.kept
  const answer = (wasSent: boolean): void => {
    void parkingSms.answer(attempt, wasSent)
    onAnswered?.(wasSent)
  }
  const about = [zoneTitle(zone), plate, format.moment(sentAt)].join(' · ')
  return <SentQuestion about={about} onAnswer={answer} />
}
