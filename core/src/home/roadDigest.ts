import type {RoadEvent} from '../contract/roadEvents'
import {distanceKm, type Position} from '../position'
import {isClosure} from '../roadEvents'
import {isClosedAt, type Crossing} from '../roads/crossings'
import type {Listing} from '../roads/listings'
import {currentCarWait} from '../roads/waits'
import {isInForce} from '../validity'

const WAITS_SHOWN = 2
const INCIDENTS_SHOWN = 3

export interface RoadDigest {
  /** The border crossings where cars wait longest, by figures that are not old. */
  waits: RoadEvent[]
  /** The nearest closures, works and conditions, or the newest without a position. */
  incidents: RoadEvent[]
  /** A crossing counts once, as on the map, however many of its directions are closed. */
  closures: number
}

function lowest(
  events: RoadEvent[],
  count: number,
  rank: (event: RoadEvent) => number
): RoadEvent[] {
  return events
    .map((event) => ({event, rank: rank(event)}))
    .sort((a, b) => a.rank - b.rank)
    .slice(0, count)
    .map(({event}) => event)
}

const eventsOf = ({crossing, event}: Listing): RoadEvent[] =>
  crossing?.passages.map((passage) => passage.event) ?? [event]

function queuesAt(crossing: Crossing, now: number): RoadEvent[] {
  return crossing.passages
    .filter(({direction}) => !isClosedAt(crossing, direction, now))
    .map(({event}) => event)
    .filter((event) => currentCarWait(event, now) && isInForce(event, now))
}

/** Home's summary of the events that are in force now. */
export function roadDigest(listings: Listing[], from: Position | null, now: number): RoadDigest {
  const inForce = listings.map((listing) =>
    eventsOf(listing).filter((event) => isInForce(event, now))
  )
  const incidents = inForce
    .flat()
    .filter((event) => isClosure(event) || (event.kind !== 'border' && event.kind !== 'toll'))
  const queues = listings.flatMap(({crossing}) => (crossing ? queuesAt(crossing, now) : []))
  return {
    waits: lowest(queues, WAITS_SHOWN, ({waitCarMin}) => -(waitCarMin ?? 0)),
    incidents: lowest(incidents, INCIDENTS_SHOWN, (event) =>
      from ? distanceKm(from, event) : -Date.parse(event.updatedAt)
    ),
    closures: inForce.filter((events) => events.some(isClosure)).length,
  }
}
