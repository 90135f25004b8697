import type {Camera} from '../contract/cameras'
import type {Direction, Neighbour, RoadEvent} from '../contract/roadEvents'
import {distanceKm, type Position} from '../position'
import {isClosure} from '../roadEvents'
import {searchKey} from '../script'
import {isInForce} from '../validity'

/** One event of a crossing. Without a direction, it holds for the whole crossing. */
export interface Passage {
  direction: Direction | null
  event: RoadEvent
}

export interface Crossing extends Position {
  /** The same in every language, and the key of a pin. */
  id: string
  title: string
  country: Neighbour | null
  /** What holds for the whole crossing, then the exit, then the entry. */
  passages: Passage[]
}

// "Horgoš, izlaz", "Хоргош – улаз у Србију" and "Horgoš (exit)".
const DIRECTION_IN_TITLE =
  /^(.+?)[\s,:(–—-]+(?:(izlaz|излаз|exit)|ulaz|улаз|entry)(?: (?:iz Srbije|из Србије|u Srbiju|у Србију))?\)?$/i

interface TitleParts {
  name: string
  crossing: string
  direction: Direction | null
}

/** What a border event's title says, for events that leave out `crossing` or `direction`. */
export function readBorderTitle(title: string): TitleParts {
  const [hasDirection, name = title, exit] = DIRECTION_IN_TITLE.exec(title) ?? []
  return {
    name,
    crossing:
      searchKey(name)
        .match(/[a-z\d]+/g)
        ?.join('-')
        .slice(0, 64) ?? 'crossing',
    direction: hasDirection ? (exit ? 'exit' : 'entry') : null,
  }
}

const ORDER = [null, 'exit', 'entry']

/** The border events among these, gathered by crossing. */
export function crossingsOf(events: RoadEvent[]): Crossing[] {
  const byId = new Map<string, Crossing>()
  for (const event of events) {
    if (event.kind !== 'border') continue
    const said = readBorderTitle(event.title)
    const id = event.crossing ?? said.crossing
    const direction = event.direction ?? said.direction
    const {lat, lon} = event
    const crossing = byId.get(id) ?? {id, title: said.name, lat, lon, country: null, passages: []}
    // A notice for the whole crossing may have a sentence for a title.
    if (said.direction) crossing.title = said.name
    crossing.country ??= event.country ?? null
    crossing.passages.push({direction, event})
    crossing.passages.sort((a, b) => ORDER.indexOf(a.direction) - ORDER.indexOf(b.direction))
    byId.set(id, crossing)
  }
  return [...byId.values()]
}

/** Whether that direction is closed now, by its own event or by one for the whole crossing. */
export function isClosedAt({passages}: Crossing, way: Direction | null, now: number): boolean {
  return passages.some(
    ({direction, event}) =>
      (direction === way || direction === null) && isClosure(event) && isInForce(event, now)
  )
}

const CAMERA_REACH_KM = 2

/** The border cameras that stand at the crossing. */
export function camerasAt(crossing: Position, cameras: Camera[]): Camera[] {
  return cameras.filter(
    (camera) => camera.group === 'border' && distanceKm(crossing, camera) <= CAMERA_REACH_KM
  )
}
