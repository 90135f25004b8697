import type {Point, Size} from './viewport'

/** A rectangle by its middle. */
export type Box = Point & Size

const overlap = (a: Box, b: Box): boolean =>
  Math.abs(a.x - b.x) * 2 < a.width + b.width && Math.abs(a.y - b.y) * 2 < a.height + b.height

const BESIDE_DOT = [5, 10]
const CLEAR_OF_MARKER = [5, 13, 21, 29]

/** Finds each name a place that covers no marker and no earlier name, or leaves it out. */
export function placeNames<Name extends Box>(
  names: Name[],
  markers: Box[]
): {name: Name; at: Point}[] {
  const taken = [...markers]
  return names.flatMap((name, rank) => {
    const {x, y, width, height} = name
    const isCovered = markers.some((marker) => overlap(marker, {x, y, width: 0, height: 0}))
    // The most important town in view may have its name placed further from its dot.
    const gaps = isCovered || rank === 0 ? CLEAR_OF_MARKER : BESIDE_DOT
    const at = gaps
      .flatMap((gap) => [
        {x, y: y + gap + height / 2, width, height},
        {x: x + gap + width / 2, y, width, height},
        {x: x - gap - width / 2, y, width, height},
        {x, y: y - gap - height / 2, width, height},
      ])
      .find((place) => !taken.some((box) => overlap(place, box)))
    if (!at) return []
    taken.push(at, {x, y, width: 6, height: 6})
    return [{name, at}]
  })
}
