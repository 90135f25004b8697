import type {Position} from '../position'
import data from './data.json'

/** Which country's phone numbers work. `unsure` offers both Serbia's and the international ones. */
export type Territory = 'serbia' | 'abroad' | 'unsure'

/** The outline is up to a few kilometres out, and a foreign mast reaches about as far again. */
const BORDER_BAND_KM = 10
const KM_PER_DEGREE = 111.2

/** Kilometres to the outline, negative inside it. Flat geometry is close enough near a border. */
function kmOutside(outline: string, {lat, lon}: Position): number {
  const degrees = outline.split(' ').map(Number)
  const eastward = KM_PER_DEGREE * Math.cos((lat * Math.PI) / 180)
  const corner = (index: number): [x: number, y: number] => [
    ((degrees[index + 1] ?? 0) - lon) * eastward,
    ((degrees[index] ?? 0) - lat) * KM_PER_DEGREE,
  ]
  let nearest = Infinity
  let isInside = false
  for (let index = 2; index < degrees.length; index += 2) {
    const [x, y] = corner(index - 2)
    const [nextX, nextY] = corner(index)
    const [dx, dy] = [nextX - x, nextY - y]
    const along = Math.max(0, Math.min(1, -(x * dx + y * dy) / (dx * dx + dy * dy || 1)))
    nearest = Math.min(nearest, Math.hypot(x + along * dx, y + along * dy))
    if (y > 0 !== nextY > 0 && x - (y * dx) / dy > 0) isInside = !isInside
  }
  return isInside ? -nearest : nearest
}

/** `doubtKm` is how far from that position the driver may really be. */
export function territoryOf(position: Position | null, doubtKm: number): Territory {
  if (!position) return 'unsure'
  const margin = BORDER_BAND_KM + doubtKm
  const fromSerbia = kmOutside(data.serbia, position)
  if (fromSerbia < -margin) return 'serbia'
  // In Kosovo a phone may be on a Serbian network or on another.
  return Math.min(fromSerbia, kmOutside(data.kosovo, position)) > margin ? 'abroad' : 'unsure'
}
