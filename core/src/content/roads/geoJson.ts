import type {Road, RoadClass} from '../../contract/roads'
import type {Position} from '../../position'
import {encodeLines} from '../../roads/lines'
import type {LargeDocument} from '../definition'
import {cellRefusal, Refusal} from '../fields/field'
import {MAX_LINES_LENGTH, refusalOfPoint, roadNumber} from '../fields/roads'
import {wordKey} from '../fields/words'
import {joinLines, simplifyLine} from './simplify'

const NO_LINES = cellRefusal('geoJson.noLines', {
  sr: 'Очекује се GeoJSON (FeatureCollection) са линијама: LineString или MultiLineString.',
  en: 'GeoJSON is expected: a FeatureCollection with LineString or MultiLineString features.',
})
const NOT_DEGREES = cellRefusal('geoJson.notDegrees', {
  sr: 'Линија мора да буде листа тачака [lon, lat] у степенима. Извезите је у систему WGS 84 (EPSG:4326).',
  en: 'A line must be a list of [lon, lat] points in degrees. Export it in WGS 84 (EPSG:4326).',
})
const TOO_DENSE = cellRefusal('geoJson.tooDense', {
  sr: 'Путева има превише за мапу на телефону. Изоставите улице и локалне путеве.',
  en: 'These are too many roads for a phone’s map. Leave out streets and local roads.',
})

/** The finest that keeps the download small is used. */
const TOLERANCES_M = [40, 80, 160, 320]
/** Of that, what each piece gives up as it is read, so that a survey's points are never all held. */
const THINNING_M = 5

// Serbia's classes, and OpenStreetMap's.
const CLASSES = new Map<string, RoadClass>([
  ...['motorway', 'autoput', 'ia', 'im'].map((word) => [word, 'motorway'] as const),
  ...['main', 'ib', 'trunk', 'primary'].map((word) => [word, 'main'] as const),
])

type Name = Pick<Road, 'class' | 'ref' | 'eRoad'>

function nameOf(properties: unknown): Name {
  const values = new Map(
    Object.entries(Object(properties)).map(([key, value]) => [wordKey(key), value])
  )
  const text = (...keys: string[]): string =>
    String(keys.map((key) => values.get(key)).find(Boolean) ?? '')
  const number = (...keys: string[]): string | null => {
    // Where two roads share a stretch, it is drawn as the first.
    const read = roadNumber.read(text(...keys).split(/[;,/]/)[0])
    return read instanceof Refusal ? null : read
  }
  const ref = number('ref', 'road', 'oznaka', 'oznakaputa')
  const eRoad = number('eroad', 'intref')
  const stated = wordKey(text('class', 'highway', 'fclass', 'kategorija'))
  const isMain = eRoad !== null || /^(E\d+|\d\d)$/.test(ref ?? '')
  const byNumber = /^A\d/.test(ref ?? '') ? 'motorway' : isMain ? 'main' : 'regional'
  return {class: stated ? (CLASSES.get(stated) ?? 'regional') : byNumber, ref, eRoad}
}

/** None for a point or an area, which exports often carry along. */
function linesOf(geometry: unknown): Position[][] | Refusal {
  const {type, coordinates} = Object(geometry)
  if (type !== 'LineString' && type !== 'MultiLineString') return []
  const given: unknown = type === 'LineString' ? [coordinates] : coordinates
  if (!Array.isArray(given) || !given.every(Array.isArray)) return NOT_DEGREES
  const lines: Position[][] = given.map((line) =>
    line.map((point) => ({lon: point?.[0], lat: point?.[1]}))
  )
  for (const point of lines.flat()) {
    const isAngle = [point.lat, point.lon].every((n) => typeof n === 'number' && Math.abs(n) <= 180)
    const refused = isAngle ? refusalOfPoint(point) : NOT_DEGREES
    if (refused) return refused
  }
  return lines.filter((line) => line.length > 1)
}

type Pieces = Name & {id: string; lines: Position[][]}

/** The lines of each number and class, or the first thing wrong with them. */
async function gather(document: LargeDocument): Promise<Pieces[] | Refusal> {
  const roads = new Map<string, Pieces>()
  let count = 0
  // The last part is the document, which may be a single feature.
  for await (const feature of document.parts('features')) {
    count++
    const {geometry, properties} = Object(feature)
    const lines = linesOf(geometry)
    if (lines instanceof Refusal) return new Refusal(lines.message, `features.${count}`)
    if (lines.length === 0) continue
    const name = nameOf(properties)
    const id = [name.class, name.ref, name.eRoad].filter(Boolean).join('-')
    const road = roads.get(id) ?? {id, ...name, lines: []}
    for (const line of lines) road.lines.push(simplifyLine(line, THINNING_M))
    roads.set(id, road)
  }
  return roads.size > 0 ? [...roads.values()] : NO_LINES
}

/** One simplified road for each number and class, or the first thing wrong with the document. */
export async function roadsFromGeoJson(document: LargeDocument): Promise<Road[] | Refusal> {
  const gathered = await gather(document)
  if (gathered instanceof Refusal) return gathered
  for (const road of gathered) {
    await document.pause()
    road.lines = joinLines(road.lines)
  }
  for (const metres of TOLERANCES_M) {
    const roads: Road[] = []
    for (const {lines, ...road} of gathered) {
      await document.pause()
      const simplified = lines.map((line) => simplifyLine(line, metres - THINNING_M))
      roads.push({...road, lines: encodeLines(simplified)})
    }
    if (JSON.stringify(roads).length <= MAX_LINES_LENGTH) return roads
  }
  return TOO_DENSE
}
