import polyline from '@mapbox/polyline'

import type {Position} from '../position'

/** About 10 m. */
const DECIMALS = 4

export function encodeLines(lines: Position[][]): string {
  return lines
    .map((line) =>
      polyline.encode(
        line.map(({lat, lon}) => [lat, lon]),
        DECIMALS
      )
    )
    .join(' ')
}

export function decodeLines(lines: string): Position[][] {
  return lines
    .split(' ')
    .map((line) => polyline.decode(line, DECIMALS).map(([lat, lon]) => ({lat, lon})))
}
