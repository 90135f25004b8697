import {policySchema, type Policy} from '@roadside/core/contract/policies'
import {skipToken, useQuery, type UseQueryResult} from '@tanstack/react-query'
import type {ReactElement} from 'react'

import {kindOf} from '@/components/buying/insurance/categories'
import {Missing} from '@/components/buying/insurance/Missing'
import {Outcome} from '@/components/ui/Outcome'
import {Screen} from '@/components/ui/Screen'
import {Skeleton} from '@/components/ui/Skeleton'
import {PurchaseForm} from '@/forms/buying/purchase/PurchaseForm'
import {useResource} from '@/hooks/useResource'
import {useTranslate} from '@/hooks/useTranslate'
import {request} from '@/lib/api/client'
import {PERSONAL} from '@/lib/api/resource'
import {MY_POLICIES, PRODUCTS} from '@/lib/api/resources'
import {useParams} from '@/lib/navigation/navigate'
import {useUser} from '@/stores/account/session'

/** The list leaves out which version of the terms was accepted. */
function useWholePolicy(id: string | undefined): UseQueryResult<Policy> {
  const userId = useUser((user) => user?.id)
  return useQuery({
    queryKey: [PERSONAL, userId, 'policy', id],
    queryFn:
      id && userId ? () => request(`/policies/${encodeURIComponent(id)}`, policySchema) : skipToken,
  })
}

/** With a `policyId`, the form renews that policy. With a `likeId`, it buys the same for another person. */
export function PurchaseScreen(): ReactElement {
  const t = useTranslate()
  const {productId, tierName, policyId, likeId} = useParams<'Purchase'>()
  const products = useResource(PRODUCTS)
  const policies = useResource(MY_POLICIES).data
  const renewed = policies?.find(({id}) => id === policyId)
  const whole = useWholePolicy(likeId)
  const like = whole.data ?? policies?.find(({id}) => id === likeId)
  const product = products.data?.find(({id}) => id === productId)
  if (!product) return <Missing from={products} />
  if (whole.isLoading && !whole.isFetched) {
    return (
      <Screen>
        <Skeleton />
      </Screen>
    )
  }
  if (kindOf(product.category) === 'other') {
    return (
      <Screen>
        <Outcome
          icon="refresh"
          title={product.name}
          text={t('insurance.updateToBuy')}
          testID="purchase-needs-update"
        />
      </Screen>
    )
  }
  return (
    <PurchaseForm
      key={renewed?.id ?? like?.id ?? product.id}
      product={product}
      tierName={tierName}
      renewed={renewed}
      like={like}
    />
  )
}
