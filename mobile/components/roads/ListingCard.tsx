import type {Camera} from '@roadside/core/contract/cameras'
import type {Position} from '@roadside/core/position'
import type {Listing} from '@roadside/core/roads/listings'
import type {ReactElement} from 'react'

import {CrossingCard} from './CrossingCard'
import {EventCard} from './EventCard'

interface Props {
  listing: Listing
  now: number
  from?: Position | null
  cameras?: Camera[]
  onOpen: (eventId: string) => void
}

export function ListingCard({listing: {crossing, event}, cameras, ...card}: Props): ReactElement {
  return crossing ? (
    <CrossingCard crossing={crossing} cameras={cameras} {...card} />
  ) : (
    <EventCard event={event} {...card} />
  )
}
