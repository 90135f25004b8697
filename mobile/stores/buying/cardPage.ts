import type {Checkout} from '@roadside/core/contract/payments'

import {memoryStore} from '@/lib/storage/owners'

/**
 * The card page that the buyer has just asked for. It is in neither the URL nor the storage, so no
 * reload, restart or Back opens the bank's page unasked.
 */
export const useCardPage = memoryStore<Checkout | null>({owner: 'task', empty: null})

export const openCardPage = (checkout: Checkout): void => useCardPage.setState(checkout, true)

export function closeCardPage(paymentId: string): void {
  if (useCardPage.getState()?.paymentId === paymentId) useCardPage.setState(null, true)
}
