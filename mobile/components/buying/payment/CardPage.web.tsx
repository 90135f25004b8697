import {paymentReturnPath} from '@roadside/core/payment'
import {useEffect, type ReactElement} from 'react'

import {Screen} from '@/components/ui/Screen'
import {Skeleton} from '@/components/ui/Skeleton'
import {useTranslate} from '@/hooks/useTranslate'
import {leaveForBank} from '@/lib/device/bankHistory.web'
import type {CardPageProps} from '@/lib/device/types'

/** A bank's page refuses to be framed, so the browser goes there and is sent back. */
export function CardPage({
  checkout: {paymentId, redirectUrl},
  onLeave,
}: CardPageProps): ReactElement {
  const t = useTranslate()
  useEffect(() => leaveForBank(paymentReturnPath(paymentId), redirectUrl), [paymentId, redirectUrl])
  useEffect(() => {
    // Back may bring this page out of the back-forward cache, just as it was left.
    window.addEventListener('pageshow', onLeave)
    return () => window.removeEventListener('pageshow', onLeave)
  }, [onLeave])
  return (
    <Screen title={t('payment.cardPage')} onClose={onLeave}>
      <Skeleton />
    </Screen>
  )
}
