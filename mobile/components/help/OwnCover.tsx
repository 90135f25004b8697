import {claimContacts, dialable} from '@roadside/core/companies'
import {validPolicies} from '@roadside/core/policy'
import type {ReactElement} from 'react'
import {useTranslation} from 'react-i18next'

import {Button} from '@/components/ui/Button'
import {Fact} from '@/components/ui/Fact'
import {Stack} from '@/components/ui/Stack'
import {useResource} from '@/hooks/useResource'
import {useToday} from '@/hooks/useToday'
import {COMPANIES, MY_POLICIES} from '@/lib/api/resources'
import {dial} from '@/lib/device/dialer'

/** The policies in force for that car or its people, and where to claim. Stored copies will do. */
export function OwnCover({plate}: {plate: string | null}): ReactElement | null {
  const {t} = useTranslation()
  const today = useToday()
  const claims = claimContacts(useResource(COMPANIES).data)
  const policies = validPolicies(useResource(MY_POLICIES).data ?? [], today).filter(
    (policy) => policy.startDate <= today && (!plate || !policy.plate || policy.plate === plate)
  )
  if (policies.length === 0) return null
  const phones = [
    {label: 'accident.claims', number: claims.phone},
    {label: 'accident.claimsAbroad', number: claims.abroadPhone},
  ] as const
  return (
    <Stack gap="sm" testID="accident-cover">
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
