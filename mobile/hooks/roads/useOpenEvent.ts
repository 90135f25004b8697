import {useNavigation, type NavigationProp} from '@react-navigation/native'
import {listingWith, type Listing} from '@roadside/core/roads/listings'
import {useState} from 'react'

import {useParams} from '@/lib/navigation/navigate'
import type {Routes} from '@/lib/navigation/routes'

interface OpenEvent {
  /** What the sheet shows. It follows a refresh, and only the driver closes it. */
  shown: {listing: Listing; hasEnded: boolean} | undefined
  /** What the screen's address names. */
  linked: Listing | undefined
  /** The address names an event that had ended, or was withdrawn, before it could be shown. */
  isGone: boolean
  open: (id: string) => void
  close: () => void
}

export function useOpenEvent(listings: Listing[] | undefined): OpenEvent {
  const navigation = useNavigation<NavigationProp<Routes, 'Map' | 'Info'>>()
  const {eventId} = useParams<'Map' | 'Info'>()
  const [tappedId, setTappedId] = useState<string>()
  const [seen, setSeen] = useState<{id: string; listing: Listing}>()
  const find = (id?: string): Listing | undefined =>
    id && listings ? listingWith(listings, id) : undefined

  const linked = find(eventId)
  const id = linked ? eventId : (tappedId ?? eventId)
  const earlier = seen?.id === id ? seen?.listing : undefined
  // A crossing outlives any one of its events.
  const current =
    linked ??
    find(id) ??
    (earlier?.crossing && listings?.find(({crossing}) => crossing?.id === earlier.crossing?.id))
  if (id && current && !earlier) setSeen({id, listing: current})
  const listing = current ?? earlier
  return {
    shown: listing && {listing, hasEnded: !current},
    linked,
    isGone: Boolean(eventId && listings && !listing),
    open: setTappedId,
    close() {
      setTappedId(undefined)
      setSeen(undefined)
      if (eventId) navigation.setParams({eventId: undefined})
    },
  }
}
