import {dayField} from '@roadside/core/contract/fields'
import {latestStart, startRefusal} from '@roadside/core/policyPeriod'
import {useState, type ReactElement} from 'react'

import {DateField} from '@/components/date/DateField'
import {Confirm} from '@/components/ui/Confirm'
import type {Obstacle} from '@/hooks/buying/useCheckout'
import {useServerToday} from '@/hooks/buying/useServerToday'
import {useFormat} from '@/hooks/useFormat'
import {useTranslate} from '@/hooks/useTranslate'
import {saleProblemOf} from '@/stores/buying/problems'

import {ChangedTerms} from './ChangedTerms'
import {SaleFailure} from './SaleFailure'

type Answers = Pick<Obstacle, 'onAgree' | 'onDismiss'>

function NewDateQuestion({onAgree, onDismiss}: Answers): ReactElement {
  const t = useTranslate()
  const today = useServerToday()
  const [chosen, setStartDate] = useState<string>()
  const startDate = chosen ?? today
  const error =
    dayField.safeParse(startDate).error?.issues[0]?.message ?? startRefusal(startDate, today)
  return (
    <Confirm
      title={t('payment.newDateTitle')}
      text={t('payment.newDateText')}
      confirmLabel={t('insurance.toPayment')}
      tone="brand"
      onConfirm={() => error || onAgree({startDate})}
      onCancel={onDismiss}
    >
      <DateField
        label={t('insurance.start')}
        value={startDate}
        min={today}
        max={latestStart(today)}
        onChange={setStartDate}
        error={error ?? undefined}
        testID="retry-start"
      />
    </Confirm>
  )
}

/** A question where the buyer's answer lets the order go on, and otherwise the reason it cannot. */
export function CheckoutObstacle({failure, seen, onAgree, onDismiss}: Obstacle): ReactElement {
  const t = useTranslate()
  const format = useFormat()
  const problem = saleProblemOf(failure)

  if (problem?.type === '/problems/already-insured') {
    return (
      <Confirm
        title={t(
          problem.productName === seen.cover?.productName
            ? 'payment.duplicateTitle'
            : 'payment.overlapTitle'
        )}
        text={t('payment.duplicateText', {
          product: problem.productName,
          number: problem.policyNumber,
          period: format.period(problem),
        })}
        confirmLabel={t('payment.buyAnyway')}
        tone="caution"
        onConfirm={() => onAgree({secondPolicy: true})}
        onCancel={onDismiss}
      />
    )
  }
  if (problem?.type === '/problems/price-changed' && seen.priceRsd) {
    const price = format.money(problem.priceRsd)
    return (
      <Confirm
        title={t('payment.newPriceTitle')}
        text={t('payment.newPriceText', {price, seen: format.money(seen.priceRsd)})}
        confirmLabel={t('payment.payPrice', {price})}
        tone="brand"
        onConfirm={() => onAgree({priceRsd: problem.priceRsd})}
        onCancel={onDismiss}
      />
    )
  }
  if (problem?.type === '/problems/terms-changed' && seen.cover) {
    return (
      <Confirm
        title={t('payment.newTermsTitle')}
        text={t('payment.newTermsText')}
        confirmLabel={t('payment.acceptNewTerms')}
        tone="brand"
        onConfirm={() => onAgree({cover: problem.cover})}
        onCancel={onDismiss}
      >
        <ChangedTerms seen={seen.cover} offered={problem.cover} />
      </Confirm>
    )
  }
  if (problem?.type === '/problems/period-changed') {
    const day = format.day(problem.validTo)
    return (
      <Confirm
        title={t('payment.newPeriodTitle')}
        text={t('payment.newPeriodText', {day})}
        confirmLabel={t('payment.payUntil', {day})}
        tone="caution"
        onConfirm={() => onAgree({validTo: problem.validTo})}
        onCancel={onDismiss}
      />
    )
  }
  if (problem?.type === '/problems/start-date-passed') {
    return <NewDateQuestion onAgree={onAgree} onDismiss={onDismiss} />
  }
  return <SaleFailure failure={failure} />
}
