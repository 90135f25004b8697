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

/** Nearest first, and by name for equal distances or with no position. */
export function orderEvents(events: RoadEvent[], from: Position | null): RoadEvent[] {
  return events
    .map((event) => ({
      event,
      km: from ? distanceKm(from, event) : 0,
      name: alphabetKey(event.title),
    }))
    .sort((a, b) => a.km - b.km || Number(a.name > b.name) - Number(a.name < b.name))
    .map(({event}) => event)
}
