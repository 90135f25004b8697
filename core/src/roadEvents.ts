import {alphabetKey} from './alphabet'
import type {RoadEvent} from './contract/roadEvents'
import {distanceKm, type Position} from './position'

/** Whether traffic cannot pass. A condition may be only fog, so it counts when staff say so. */
export function isClosure({kind, closed}: Pick<RoadEvent, 'kind' | 'closed'>): boolean {
  return closed ?? kind === 'trafficStop'
}

/** Nearest first, and by name for equal distances or with no position. */
export function orderEvents<Item extends Position & {title: string}>(
  events: Item[],
  from: Position | null
): Item[] {
  const ranked = events.map((event) => ({event, km: from ? distanceKm(from, event) : 0, name: ''}))
  // Few distances are equal, and a name's key costs more than a distance.
  const name = (each: (typeof ranked)[number]): string =>
    (each.name ||= alphabetKey(each.event.title))
  return ranked
    .sort((a, b) => a.km - b.km || Number(name(a) > name(b)) - Number(name(a) < name(b)))
    .map(({event}) => event)
}
