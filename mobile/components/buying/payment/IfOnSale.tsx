import type {ReactNode} from 'react'
import {useTranslation} from 'react-i18next'

import {Notice} from '@/components/ui/Notice'
import {useConfig} from '@/stores/settings/config'

/** Around a control that buys. A server with no card gateway gets a sentence in its place. */
export function IfOnSale({children}: {children: ReactNode}): ReactNode {
  const {t} = useTranslation()
  if (useConfig().purchasesAvailable) return children
  return <Notice text={t('payment.unavailable')} testID="purchases-unavailable" />
}
