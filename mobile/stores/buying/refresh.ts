import {queryClient} from '@/lib/api/queryClient'
import {knownCopy, refreshResource, resourceQuery, type Resource} from '@/lib/api/resource'
import {MY_MEMBERSHIP, MY_PAYMENTS, MY_POLICIES} from '@/lib/api/resources'

const PURCHASES: Resource<unknown>[] = [MY_PAYMENTS, MY_POLICIES, MY_MEMBERSHIP]

/** Renews the phone's copy of all that a payment can change. Never rejects. */
export async function refreshPurchases(): Promise<void> {
  await Promise.all(PURCHASES.map(refreshResource))
}

export const didRefreshFail = (): boolean =>
  PURCHASES.some((resource) => queryClient.getQueryState(resourceQuery(resource).queryKey)?.error)

/** Tells of each answer, whichever screen asked for it, until the returned function is called. */
export function onAnswer<Data>(resource: Resource<Data>, tell: (data: Data) => void): () => void {
  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return
    if (!event.query.queryKey.includes(resource.name ?? resource.path)) return
    const data = knownCopy(resource)
    if (data !== undefined) tell(data)
  })
}
