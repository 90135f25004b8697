import type {RoadEvent} from '../contract/roadEvents'
import {distanceKm, type Position} from '../position'
import {isInForce} from '../validity'

const WAITS_SHOWN = 2
const INCIDENTS_SHOWN = 3

export interface RoadDigest {
  /** The border crossings where cars wait longest. */
  waits: RoadEvent[]
  /** The nearest closures and works, or the newest without a position. */
  incidents: RoadEvent[]
  closures: number
}

const isClosure = ({kind}: RoadEvent): boolean => kind === 'condition' || kind === 'trafficStop'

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
  const closures = current.filter(isClosure)
  const works = current.filter(({kind}) => kind === 'roadwork')
  const queues = current.filter(({kind, waitCarMin}) => kind === 'border' && waitCarMin)
  return {
    waits: lowest(queues, WAITS_SHOWN, ({waitCarMin}) => -(waitCarMin ?? 0)),
    incidents: lowest([...closures, ...works], INCIDENTS_SHOWN, (event) =>
      from ? distanceKm(from, event) : -Date.parse(event.updatedAt)
    ),
    closures: closures.length,
  }
}
