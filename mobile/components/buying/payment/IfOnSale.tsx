import {companyIn} from '@roadside/core/companies'
import type {ReactNode} from 'react'

import {Notice} from '@/components/ui/Notice'
import {useResource} from '@/hooks/useResource'
import {useTranslate} from '@/hooks/useTranslate'
import {COMPANIES} from '@/lib/api/resources'
import {useConfig} from '@/stores/settings/config'

/** Around a control that buys. A server with no card gateway gets a sentence in its place. */
export function IfOnSale({children}: {children: ReactNode}): ReactNode {
  const t = useTranslate()
  if (useConfig().purchasesAvailable) return children
  return <Notice text={t('payment.unavailable')} testID="purchases-unavailable" />
}

/** A policy also needs an insurer. Until that is known either way, the server has the say. */
export function IfPoliciesOnSale({children}: {children: ReactNode}): ReactNode {
  const t = useTranslate()
  const companies = useResource(COMPANIES).data
  if (!companies || companyIn(companies, 'insurer')) return <IfOnSale>{children}</IfOnSale>
  return <Notice text={t('payment.noInsurer')} testID="purchases-unavailable" />
}
