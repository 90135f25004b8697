import type {ParkingSms} from '@roadside/core/parkingRecords'
import type {ReactElement} from 'react'

import {SendByHand} from '@/components/sms/SendByHand'
import {SentQuestion} from '@/components/sms/SentQuestion'
import type {ParkingPayment} from '@/hooks/parking/useParkingPayment'
import {useListedZone} from '@/hooks/parking/useZone'
import {useFormat} from '@/hooks/useFormat'
import {zoneTitle} from '@/stores/parking/zones'

function Question({
  sms,
  onAnswer,
}: {
  sms: ParkingSms
  onAnswer: (wasSent: boolean) => void
}): ReactElement {
  const format = useFormat()
  const title = zoneTitle(useListedZone(sms.zone))
  return (
    <SentQuestion
      about={[title, sms.plate, format.moment(sms.sentAt)].join(' · ')}
      onAnswer={onAnswer}
    />
  )
}

/** "Did you send it?" for every message, and the way to send by hand the last one that failed. */
export function ParkingQuestions({payment}: {payment: ParkingPayment}): ReactElement {
  const {unanswered, unsent, answer, closeUnsent} = payment
  return (
    <>
      {unanswered.map((attempt) => (
        <Question
          key={attempt.kept.id}
          sms={attempt.kept}
          onAnswer={(wasSent) => answer(attempt, wasSent)}
        />
      ))}
      {unsent && (
        <SendByHand
          reason={unsent.reason}
          number={unsent.attempt.number}
          text={unsent.attempt.text}
          onSent={() => answer(unsent.attempt, true)}
          onClose={closeUnsent}
        />
      )}
    </>
  )
}
