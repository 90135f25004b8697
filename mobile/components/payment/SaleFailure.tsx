import type {ReactElement} from 'react'
import {useTranslation} from 'react-i18next'

import {Notice} from '@/components/ui/Notice'
import {useFailureText} from '@/hooks/useFailureText'
import {ApiFailure} from '@/lib/api/client'
import {saleProblemOf} from '@/lib/sales/problems'

export function SaleFailure({failure}: {failure: unknown}): ReactElement | null {
  const {t} = useTranslation()
  const failureText = useFailureText()
  if (!failure) return null
  const isOffline = failure instanceof ApiFailure && failure.kind !== 'refused'
  const advice = isOffline ? ` ${t('payment.needsConnection')}` : ''
  const text = saleProblemOf(failure)?.detail ?? failureText(failure) + advice
  return <Notice tone="danger" text={text} testID="sale-failure" />
}
