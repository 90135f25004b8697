import {isKnown} from '@roadside/core/contract/fields'
import {PAYMENT_FAILURES, type Payment, type PaymentFailure} from '@roadside/core/contract/payments'
import type {PaymentStage} from '@roadside/core/payment'
import type {ReactElement} from 'react'
import {ActivityIndicator, View} from 'react-native'

import type {IconName} from '@/components/ui/Icon'
import {Outcome} from '@/components/ui/Outcome'
import {useFormat} from '@/hooks/useFormat'
import {useTranslate} from '@/hooks/useTranslate'
import type {Tone} from '@/styles/palette'
import {usePalette} from '@/styles/theme'

type Ending = PaymentStage | PaymentFailure

const LOOKS: Record<Ending, {icon: IconName; tone: Tone}> = {
  paid: {icon: 'check-circle-outline', tone: 'good'},
  refused: {icon: 'credit-card-remove-outline', tone: 'danger'},
  failed: {icon: 'credit-card-remove-outline', tone: 'danger'},
  expired: {icon: 'timer-outline', tone: 'caution'},
  cancelled: {icon: 'cancel', tone: 'neutral'},
  awaitingCard: {icon: 'credit-card-outline', tone: 'caution'},
  checking: {icon: 'credit-card-clock-outline', tone: 'brand'},
  refunded: {icon: 'cash-refund', tone: 'note'},
  refunding: {icon: 'cash-refund', tone: 'note'},
  unknown: {icon: 'information-outline', tone: 'neutral'},
}

function endingOf({stage, payment}: Props): Ending {
  if (stage !== 'failed') return stage
  if (payment?.givenUp) return 'cancelled'
  const failure = payment?.failure ?? ''
  return isKnown(PAYMENT_FAILURES, failure) ? failure : 'failed'
}

interface Props {
  stage: PaymentStage
  payment: Payment | undefined
}

/** What happened, and whether the card was charged. */
export function PaymentOutcome({stage, payment}: Props): ReactElement {
  const t = useTranslate()
  const format = useFormat()
  const spinner = usePalette().brand.text
  const ending = endingOf({stage, payment})
  return (
    <View aria-live="polite">
      <Outcome
        {...LOOKS[ending]}
        title={t(`payment.${ending}Title`)}
        text={t(`payment.${ending}Text`, {time: payment ? format.moment(payment.expiresAt) : ''})}
        testID={`payment-${ending}`}
      >
        {ending === 'checking' && <ActivityIndicator aria-hidden color={spinner} />}
      </Outcome>
    </View>
  )
}
