import {orderEvents} from '@roadside/core/roadEvents'
import type {Listing} from '@roadside/core/roads/listings'
import {useState, type ReactElement} from 'react'

import {Button} from '@/components/ui/Button'
import {useTranslate} from '@/hooks/useTranslate'

import {ListingCard} from './ListingCard'

interface Props {
  listings: Listing[]
  now: number
  onOpen: (id: string) => void
}

const PAGE = 10

/** What shares one spot on the map, at every zoom. */
export function SpotList({listings, ...card}: Props): ReactElement {
  const t = useTranslate()
  const [limit, setLimit] = useState(PAGE)
  return (
    <>
      {orderEvents(listings, null)
        .slice(0, limit)
        .map((listing) => (
          <ListingCard key={listing.id} listing={listing} {...card} />
        ))}
      {listings.length > limit && (
        <Button label={t('roads.more')} look="outlined" onPress={() => setLimit(limit + PAGE)} />
      )}
    </>
  )
}
