import type {Road, RoadClass} from '../../contract/roads'
import type {Position} from '../../position'
import {encodeLines} from '../../roads/lines'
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

/** One simplified road for each number and class, or the first thing wrong with the document. */
export function roadsFromGeoJson(document: unknown): Road[] | Refusal {
  const {type, features: listed} = Object(document)
  const features: unknown = type === 'Feature' ? [document] : listed
  if (!Array.isArray(features)) return NO_LINES

  const pieces = new Map<string, Name & {lines: Position[][]}>()
  for (const [index, feature] of features.entries()) {
    const lines = linesOf(feature?.geometry)
    if (lines instanceof Refusal) return new Refusal(lines.message, `features.${index + 1}`)
    if (lines.length === 0) continue
    const name = nameOf(feature.properties)
    const id = [name.class, name.ref, name.eRoad].filter(Boolean).join('-')
    const road = pieces.get(id) ?? {...name, lines: []}
    for (const line of lines) road.lines.push(line)
    pieces.set(id, road)
  }
  if (pieces.size === 0) return NO_LINES

  const joined = [...pieces].map(([id, road]) => ({id, ...road, lines: joinLines(road.lines)}))
  for (const metres of TOLERANCES_M) {
    const roads = joined.map(({lines, ...road}) => ({
      ...road,
      lines: encodeLines(lines.map((line) => simplifyLine(line, metres))),
    }))
    if (JSON.stringify(roads).length <= MAX_LINES_LENGTH) return roads
  }
  return TOO_DENSE
}
