import {alphabetKey} from './alphabet'
import type {RoadEvent} from './contract/roadEvents'
import {distanceKm, type Position} from './position'
import {endOf, hasEnded} from './validity'

/** Future events stay, because a driver plans ahead. */
export function visibleEvents(events: RoadEvent[], now: number): RoadEvent[] {
  return events.filter((event) => !hasEnded(event, now))
}

/** When an event last ended, up to `now`. The list of visible events has not changed since then. */
export function lastExpiry(events: RoadEvent[], now: number): number {
  return events.map(endOf).reduce((last, end) => (end <= now ? Math.max(last, end) : last), 0)
}

/** Whether traffic cannot pass. A condition may be only fog, so it counts when staff say so. */
export function isClosure({kind, closed}: Pick<RoadEvent, 'kind' | 'closed'>): boolean {
  return closed ?? kind === 'trafficStop'
}

/** Nearest first, and by name for equal distances or with no position. */
export function orderEvents<Item extends Position & {title: string}>(
  events: Item[],
  from: Position | null
): Item[] {
  return events
    .map((event) => ({
      event,
      km: from ? distanceKm(from, event) : 0,
      name: alphabetKey(event.title),
    }))
    .sort((a, b) => a.km - b.km || Number(a.name > b.name) - Number(a.name < b.name))
    .map(({event}) => event)
}
