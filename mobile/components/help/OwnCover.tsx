import {claimContacts, companiesBehind, dialable} from '@roadside/core/companies'
import type {Company} from '@roadside/core/contract/companies'
import type {Policy} from '@roadside/core/contract/policies'
import {validPolicies} from '@roadside/core/policy'
import type {ReactElement} from 'react'

import {Button} from '@/components/ui/Button'
import {Fact} from '@/components/ui/Fact'
import {Stack} from '@/components/ui/Stack'
import {useResource} from '@/hooks/useResource'
import {useToday} from '@/hooks/useToday'
import {useTranslate} from '@/hooks/useTranslate'
import {COMPANIES, MY_POLICIES} from '@/lib/api/resources'
import {dial} from '@/lib/device/dialer'

interface Insured {
  companies: Company[]
  policies: Policy[]
}

function InsurersCover({companies, policies}: Insured): ReactElement {
  const t = useTranslate()
  const claims = claimContacts(companies)
  const phones = [
    {label: 'accident.claims', number: claims.phone},
    {label: 'accident.claimsAbroad', number: claims.abroadPhone},
  ] as const
  return (
    <Stack gap="sm">
      {policies.map(({id, productName, plate: insured, policyNumber}) => (
        <Fact
          key={id}
          label={[productName, insured].filter(Boolean).join(' · ')}
          value={policyNumber}
          figure
        />
      ))}
      {phones.map(
        ({label, number}) =>
          number && (
            <Button
              key={label}
              label={t(label, {number})}
              icon="phone"
              look="outlined"
              compact
              onPress={() => void dial(dialable(number))}
            />
          )
      )}
      <Fact label={t('accident.claimsEmail')} value={claims.email} />
    </Stack>
  )
}

/** The policies in force for that car or its people, and where to claim. Stored copies will do. */
export function OwnCover({plate}: {plate: string | null}): ReactElement | null {
  const today = useToday()
  const listed = useResource(COMPANIES).data
  const inForce = validPolicies(useResource(MY_POLICIES).data ?? [], today).filter(
    (policy) => policy.startDate <= today && (!plate || !policy.plate || policy.plate === plate)
  )
  if (inForce.length === 0) return null
  const byInsurer = new Map<string, Insured>()
  for (const policy of inForce) {
    const companies = companiesBehind('insurance', listed, policy.insurer)
    const key = companies[0]?.taxNumber ?? ''
    byInsurer.set(key, {companies, policies: [...(byInsurer.get(key)?.policies ?? []), policy]})
  }
  return (
    <Stack testID="accident-cover">
      {[...byInsurer].map(([key, insured]) => (
        <InsurersCover key={key} {...insured} />
      ))}
    </Stack>
  )
}
