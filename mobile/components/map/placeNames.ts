import type {Point, Size} from './viewport'

/** A rectangle by its middle. */
export type Box = Point & Size

const overlap = (a: Box, b: Box): boolean =>
  Math.abs(a.x - b.x) * 2 < a.width + b.width && Math.abs(a.y - b.y) * 2 < a.height + b.height

const isInside = ({x, y, width, height}: Box, view: Size): boolean =>
  x >= width / 2 && x <= view.width - width / 2 && y >= height / 2 && y <= view.height - height / 2

const BESIDE_DOT = [5, 10]
const CLEAR_OF_MARKER = [5, 13, 21, 29]
// prettier-ignore
const SIDES = [[0, 1], [1, 0], [-1, 0], [0, -1]] as const
const MOST_NAMES = 24

/** Every place close to a dot, nearest first. A name is wide, so a step sideways counts for half. */
const STEPS = Array.from({length: 33}, (_, index) => index - 16)
const AROUND = STEPS.flatMap((across) => STEPS.map((down) => ({across, down})))
  .sort((a, b) => Math.hypot(a.across, a.down) - Math.hypot(b.across, b.down))
  .map(({across, down}) => ({x: across * 6, y: down * 3}))

/**
 * Finds each name a place that covers no marker and no earlier name, or leaves it out. The first
 * is the one that a driver takes their bearings from, so it looks for any gap between the markers.
 */
export function placeNames<Name extends Box>(
  names: Name[],
  markers: Box[],
  view: Size
): {name: Name; at: Box}[] {
  const taken = [...markers]
  const placed: {name: Name; at: Box}[] = []
  for (const [rank, name] of names.entries()) {
    if (placed.length === MOST_NAMES) break
    const {x, y, width, height} = name
    const dot = {x, y, width: 6, height: 6}
    // A place under an earlier name or dot is skipped, such as a district of a named city.
    if (placed.some((earlier) => overlap(earlier.name, dot) || overlap(earlier.at, dot))) continue
    const isCovered = markers.some((marker) => overlap(marker, dot))
    const offsets =
      rank === 0
        ? AROUND
        : (isCovered ? CLEAR_OF_MARKER : BESIDE_DOT).flatMap((gap) =>
            SIDES.map(([across, down]) => ({
              x: across * (gap + width / 2),
              y: down * (gap + height / 2),
            }))
          )
    const placeAt = (offset: Point): Box => ({x: x + offset.x, y: y + offset.y, width, height})
    const isFree = (place: Box): boolean =>
      isInside(place, view) && !overlap(place, dot) && !taken.some((box) => overlap(place, box))
    const free = offsets.find((offset) => isFree(placeAt(offset)))
    if (!free) continue
    const at = placeAt(free)
    taken.push(at, dot)
    placed.push({name, at})
  }
  return placed
}

const MOST_SIGNS = 14
const SAME_SIGN_APART = 150

/** The signs that cover nothing, and do not repeat a number close by. */
export function placeSigns<Sign extends Box & {text: string}>(
  signs: Sign[],
  taken: Box[],
  view: Size
): Sign[] {
  const placed: Sign[] = []
  for (const sign of signs) {
    if (placed.length === MOST_SIGNS) break
    const crowds = (other: Sign): boolean =>
      other.text === sign.text
        ? Math.hypot(other.x - sign.x, other.y - sign.y) < SAME_SIGN_APART
        : overlap(other, sign)
    if (isInside(sign, view) && !placed.some(crowds) && !taken.some((box) => overlap(box, sign)))
      placed.push(sign)
  }
  return placed
}
