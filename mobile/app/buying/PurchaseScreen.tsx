import type {ReactElement} from 'react'

import {Missing} from '@/components/buying/insurance/Missing'
import {PurchaseForm} from '@/forms/buying/purchase/PurchaseForm'
import {useResource} from '@/hooks/useResource'
import {MY_POLICIES, PRODUCTS} from '@/lib/api/resources'
import {useParams} from '@/lib/navigation/navigate'

/** With a `policyId`, the form renews that policy. */
export function PurchaseScreen(): ReactElement {
  const {productId, tierName, policyId} = useParams<'Purchase'>()
  const products = useResource(PRODUCTS)
  const renewed = useResource(MY_POLICIES).data?.find(({id}) => id === policyId)
  const product = products.data?.find(({id}) => id === productId)
  if (!product) return <Missing from={products} />
  return (
    <PurchaseForm
      key={renewed?.id ?? product.id}
      product={product}
      tierName={tierName}
      renewed={renewed}
    />
  )
}
