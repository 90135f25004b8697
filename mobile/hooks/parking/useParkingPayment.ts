import type {ParkingZone} from '@roadside/core/contract/parkingZones'
import type {ParkingSms} from '@roadside/core/parkingRecords'
import {fictionalNumber} from '@roadside/core/parkingZones'
import {useCallback, useState} from 'react'

import type {ComposerResult} from '@/lib/device/types'
import {newId} from '@/lib/device/id'
import {parkingSms} from '@/stores/parking/sessions'
import {useConfig} from '@/stores/settings/config'
import type {SmsAttempt} from '@/stores/sms/smsFlow'

type Attempt = SmsAttempt<ParkingSms>

export interface ParkingPayment {
  unanswered: Attempt[]
  /** A message that did not go, which the driver may send by hand. */
  unsent: {reason: 'cannotText' | 'notOpened'; attempt: Attempt} | null
  send: (zone: ParkingZone, plate: string) => Promise<ComposerResult | 'repeat'>
  answer: (attempt: Attempt, wasSent: boolean) => void
  closeUnsent: () => void
}

/** Paying from one screen, and what is left to ask about it. */
export function useParkingPayment(onSent?: () => void): ParkingPayment {
  const {demo} = useConfig()
  const [unsent, setUnsent] = useState<ParkingPayment['unsent']>(null)

  function attemptNow(zone: ParkingZone, plate: string): Attempt {
    return {
      // Also for a number from a street sign, an import or the history, the demo costs nothing.
      number: demo ? fictionalNumber(zone.shortNumber) : zone.shortNumber,
      // The plate exactly: with its accents folded it would pay for another town's car.
      text: plate,
      kept: {id: newId(), plate, zone, sentAt: new Date().toISOString()},
    }
  }

  return {
    unanswered: parkingSms.useUnanswered(),
    unsent,
    async send(zone, plate) {
      const attempt = attemptNow(zone, plate)
      const result = await parkingSms.send(attempt)
      if (result === 'repeat') return result
      setUnsent(result === 'unavailable' ? {reason: 'cannotText', attempt} : null)
      if (result === 'sent') onSent?.()
      return result
    },
    answer(attempt, wasSent) {
      void parkingSms.answer(attempt, wasSent)
      const {zone, plate} = attempt.kept
      setUnsent(wasSent ? null : {reason: 'notOpened', attempt: attemptNow(zone, plate)})
      if (wasSent) onSent?.()
    },
    closeUnsent: useCallback(() => setUnsent(null), []),
  }
}
