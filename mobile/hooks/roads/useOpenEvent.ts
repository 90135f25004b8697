import {useNavigation, type NavigationProp} from '@react-navigation/native'
import type {RoadEvent} from '@roadside/core/contract/roadEvents'
import {useState} from 'react'

import {useParams} from '@/lib/navigation/navigate'
import type {Routes} from '@/lib/navigation/routes'

interface OpenEvent {
  /** The event whose sheet is open. It follows a refresh, and closes when the event ends. */
  event: RoadEvent | undefined
  /** The event that the screen's address names. */
  linked: RoadEvent | undefined
  /** The address names an event that has ended or was withdrawn. */
  isGone: boolean
  open: (id: string) => void
  close: () => void
}

export function useOpenEvent(events: RoadEvent[] | undefined): OpenEvent {
  const navigation = useNavigation<NavigationProp<Routes, 'Map' | 'Info'>>()
  const {eventId} = useParams<'Map' | 'Info'>()
  const [tappedId, setTappedId] = useState<string>()
  const find = (id?: string): RoadEvent | undefined =>
    id ? events?.find((event) => event.id === id) : undefined
  const linked = find(eventId)
  return {
    event: linked ?? find(tappedId),
    linked,
    isGone: Boolean(eventId && events && !linked),
    open: setTappedId,
    close() {
      setTappedId(undefined)
      if (eventId) navigation.setParams({eventId: undefined})
    },
  }
}
