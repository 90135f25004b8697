import {refreshResource} from '@/lib/api/resource'
import {MY_MEMBERSHIP, MY_PAYMENTS, MY_POLICIES} from '@/lib/api/resources'

/** Renews the phone's copy of all that a payment can change. Never rejects. */
export async function refreshPurchases(): Promise<void> {
  await Promise.all([
    refreshResource(MY_PAYMENTS),
    refreshResource(MY_POLICIES),
    refreshResource(MY_MEMBERSHIP),
  ])
}
