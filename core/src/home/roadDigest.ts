import type {RoadEvent} from '../contract/roadEvents'
import {distanceKm, type Position} from '../position'
import {isClosure} from '../roadEvents'
import {currentCarWait} from '../roads/waits'
import {isInForce} from '../validity'

const WAITS_SHOWN = 2
const INCIDENTS_SHOWN = 3

export interface RoadDigest {
  /** The border crossings where cars wait longest, by figures that are not old. */
  waits: RoadEvent[]
  /** The nearest closures, works and conditions, or the newest without a position. */
  incidents: RoadEvent[]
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

/** Home's summary of the events that are in force now. */
export function roadDigest(events: RoadEvent[], from: Position | null, now: number): RoadDigest {
  const current = events.filter((event) => isInForce(event, now))
  const incidents = current.filter(
    (event) => isClosure(event) || (event.kind !== 'border' && event.kind !== 'toll')
  )
  const queues = current.filter((event) => event.kind === 'border' && currentCarWait(event, now))
  return {
    waits: lowest(queues, WAITS_SHOWN, ({waitCarMin}) => -(waitCarMin ?? 0)),
    incidents: lowest(incidents, INCIDENTS_SHOWN, (event) =>
      from ? distanceKm(from, event) : -Date.parse(event.updatedAt)
    ),
    closures: current.filter(isClosure).length,
  }
}
