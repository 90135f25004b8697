import {useResource} from '@/hooks/useResource'
import {MEMBERSHIP_OFFERS} from '@/lib/api/resources'

/** A membership tier's name. One that is not on offer goes by its id. */
export function useTierName(): (id: string) => string {
  const offers = useResource(MEMBERSHIP_OFFERS).data
  return (id) =>
    offers?.find((offer) => offer.id === id)?.name ?? id.charAt(0).toUpperCase() + id.slice(1)
}
