import {DIRECTIONS, type Direction} from '../../contract/roadEvents'
import type {Position} from '../../position'
import {decodeLines} from '../../roads/lines'
import {toLatin} from '../../script'
import {cellRefusal, Refusal, type FieldFormat} from './field'
import {latitude, longitude} from './numbers'
import {oneOf, wordKey} from './words'

const NOT_A_ROAD = cellRefusal('roads.notARoad', {
  sr: 'Упишите ознаку једног пута, на пример A1, 22 или E75.',
  en: 'Write the number of one road, as in A1, 22 or E75.',
})

/** "А-1" is A1, and "IB 22" is 22: a state road's number already says its class. */
export const roadNumber: FieldFormat<string> = {
  read(value) {
    const text = typeof value === 'object' ? '' : toLatin(String(value)).toUpperCase()
    const number = text.replace(/[\s-]/g, '').replace(/^II?[AB](?=A?\d)/, '')
    return /^[A-Z]{0,2}\d{1,5}(\.\d+)?[A-Z]?$/.test(number) ? number : NOT_A_ROAD
  },
}

const inEnglish = oneOf(DIRECTIONS)
const IN_SERBIAN = new Map<string, Direction>([
  ['izlaz', 'exit'],
  ['ulaz', 'entry'],
])

export const direction: FieldFormat<Direction> = {
  ...inEnglish,
  read: (value) => IN_SERBIAN.get(wordKey(String(value))) ?? inEnglish.read(value),
}

/** Why a point cannot lie on a road of the region, if it cannot. */
export function refusalOfPoint({lat, lon}: Position): Refusal | undefined {
  return [latitude.read(lat), longitude.read(lon)].find((read) => read instanceof Refusal)
}

/** All roads together, which keeps their download under 150 KB. */
export const MAX_LINES_LENGTH = 160_000

const NOT_LINES = cellRefusal('roads.notLines', {
  sr: 'Линије пута нису исправне. Увезите путеве из GeoJSON датотеке.',
  en: 'The road’s lines are not valid. Import roads from a GeoJSON file.',
})
const isLine = (line: Position[]): boolean => line.length > 1 && !line.some(refusalOfPoint)

export const encodedLines: FieldFormat<string> = {
  read: (value) =>
    typeof value === 'string' &&
    value.length <= MAX_LINES_LENGTH &&
    /^[?-~ ]+$/.test(value) &&
    decodeLines(value).every(isLine)
      ? value
      : NOT_LINES,
}
