import type {RoadEvent} from '../contract/roadEvents'
import {distanceKm, type Position} from '../position'
import {isClosure} from '../roadEvents'
import {crossingsOf, isClosedAt} from '../roads/crossings'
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

/** Home's summary of the events that are in force now. */
export function roadDigest(events: RoadEvent[], from: Position | null, now: number): RoadDigest {
  const current = events.filter((event) => isInForce(event, now))
  const incidents = current.filter(
    (event) => isClosure(event) || (event.kind !== 'border' && event.kind !== 'toll')
  )
  const crossings = crossingsOf(current)
  const queues = crossings.flatMap((crossing) =>
    crossing.passages
      .filter(
        ({direction, event}) => currentCarWait(event, now) && !isClosedAt(crossing, direction, now)
      )
      .map(({event}) => event)
  )
  const closedCrossings = crossings.filter(({passages}) =>
    passages.some(({event}) => isClosure(event))
  )
  const closedRoads = current.filter((event) => event.kind !== 'border' && isClosure(event))
  return {
    waits: lowest(queues, WAITS_SHOWN, ({waitCarMin}) => -(waitCarMin ?? 0)),
    incidents: lowest(incidents, INCIDENTS_SHOWN, (event) =>
      from ? distanceKm(from, event) : -Date.parse(event.updatedAt)
    ),
    closures: closedCrossings.length + closedRoads.length,
  }
}
