import * as z from 'zod/mini'

import {storedList} from '@/lib/storage/records'

const MAX_REMEMBERED = 100

/** The keys of the cards that the driver is done with. */
export const useDismissedCards = storedList('dismissed-cards', {
  owner: 'person',
  item: () => z.string(),
})

export const dismissCard = (key: string): Promise<void> =>
  useDismissedCards.save([key, ...useDismissedCards.getState()].slice(0, MAX_REMEMBERED))
