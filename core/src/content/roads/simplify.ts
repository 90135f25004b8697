import simplify from 'simplify-js'

import type {Position} from '../../position'

const keyOf = (point: Position | undefined): string => `${point?.lat},${point?.lon}`

/** Joins lines that meet end to end. A map export cuts a road at every bridge and junction. */
export function joinLines(lines: Position[][]): Position[][] {
  const byEnd = new Map<string, Position[][]>()
  for (const line of lines) {
    for (const key of [keyOf(line[0]), keyOf(line.at(-1))]) {
      const meeting = byEnd.get(key) ?? []
      meeting.push(line)
      byEnd.set(key, meeting)
    }
  }
  const unused = new Set(lines)

  function extend(chain: Position[]): Position[] {
    for (;;) {
      const end = keyOf(chain.at(-1))
      const next = byEnd.get(end)?.pop()
      if (!next) return chain
      if (!unused.delete(next)) continue
      const onward = keyOf(next[0]) === end ? next : [...next].reverse()
      for (const point of onward.slice(1)) chain.push(point)
    }
  }
  return lines.flatMap((line) => (unused.delete(line) ? [extend(extend([...line]).reverse())] : []))
}

// At Serbia's latitude.
const METRES_PER_DEGREE = {lat: 111_000, lon: 80_000}

/** The line with the fewest of its points that strays from it by `metres` at most. */
export function simplifyLine(line: Position[], metres: number): Position[] {
  const points = line.map(({lat, lon}) => ({
    x: lon * METRES_PER_DEGREE.lon,
    y: lat * METRES_PER_DEGREE.lat,
  }))
  return simplify(points, metres, true).map(({x, y}) => ({
    lat: y / METRES_PER_DEGREE.lat,
    lon: x / METRES_PER_DEGREE.lon,
  }))
}
