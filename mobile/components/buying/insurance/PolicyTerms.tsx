import type {Policy} from '@roadside/core/contract/policies'
import {useMemo, type ReactElement} from 'react'

import {Loaded} from '@/components/ui/Loaded'
import {useResource} from '@/hooks/useResource'
import {termsResource} from '@/stores/buying/terms'

import {Terms} from './Terms'

function SeparateTerms({policy}: {policy: Policy}): ReactElement {
  const kept = useResource(useMemo(() => termsResource(policy), [policy]))
  const terms = kept.data?.terms ?? <Loaded resource={kept}>{() => null}</Loaded>
  return <Terms terms={terms} withdrawalDays={policy.withdrawalDays} />
}

export function PolicyTerms({policy}: {policy: Policy}): ReactElement {
  const {terms, withdrawalDays} = policy
  if (terms === undefined) return <SeparateTerms policy={policy} />
  return <Terms terms={terms} withdrawalDays={withdrawalDays} />
}
