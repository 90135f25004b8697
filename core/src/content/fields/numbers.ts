import {toDinars, toPara} from '../../money'
import {readDegrees} from './angles'
import {readDuration} from './durations'
import {Refusal, cellRefusal, type FieldFormat} from './field'

const NOT_A_NUMBER = cellRefusal('numbers.notANumber', {
  sr: 'Ово није број.',
  en: 'This is not a number.',
})
const AMBIGUOUS = cellRefusal('numbers.ambiguous', {
  sr: 'Није јасно да ли знак одваја хиљаде или децимале. Упишите број без њега (1200) или са две децимале (1.200,00).',
  en: 'It is ambiguous whether the mark separates thousands or decimals. Leave it out (1200) or add two decimals (1.200,00).',
})

const PLAIN = /^[+-]?\d+([.,]\d+)?(e[+-]?\d+)?$/i
const ONE_MARK_BEFORE_THREE_DIGITS = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/
const GROUPED = /^([+-]?[1-9]\d{0,2}([.,\s'’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/

/** With a decimal point or a decimal comma. */
function readDecimal(value: unknown): number | Refusal {
  if (typeof value === 'number') return value
  if (typeof value !== 'string' || !PLAIN.test(value)) return NOT_A_NUMBER
  return Number(value.replace(',', '.'))
}

/** A number that can reach the thousands, and so may have its digits grouped. */
function readAmount(value: unknown): number | Refusal {
  if (typeof value !== 'string') return readDecimal(value)
  if (ONE_MARK_BEFORE_THREE_DIGITS.test(value)) return AMBIGUOUS
  const [, whole, , decimals = '0'] = GROUPED.exec(value) ?? []
  return readDecimal(whole ? `${whole.replace(/[^\d-]/g, '')}.${decimals}` : value)
}

export function minutes(min: number, max: number): FieldFormat<number> {
  const outOfRange = cellRefusal('numbers.outOfRange', {
    sr: `Упишите цео број минута, од ${min} до ${max}, као 90 или „1 h 30 min“.`,
    en: `Write a whole number of minutes, from ${min} to ${max}, as 90 or "1 h 30 min".`,
  })
  return {
    input: {kind: 'minutes'},
    read(value) {
      const count =
        (typeof value === 'string' ? readDuration(value) : undefined) ?? readAmount(value)
      if (count === AMBIGUOUS) return count
      const fits = typeof count === 'number' && Number.isInteger(count)
      return fits && count >= min && count <= max ? Math.abs(count) : outOfRange
    },
  }
}

/** Files hold dinars. The wrapper keeps the stored para from being mistaken for them. */
export interface Money {
  para: number
}

const MAX_DINARS = 10_000_000
const CURRENCY = /^RSD\s?|\s?(RSD|РСД|din(ar[ai]?|ars)?|дин(ар[аи]?)?)\.?$/i

function dinarsFrom(min: number): FieldFormat<Money> {
  const outOfRange = cellRefusal('numbers.outOfRange', {
    sr: `Упишите износ у динарима, од ${min} до ${MAX_DINARS}, са највише две децимале.`,
    en: `Write an amount in dinars, from ${min} to ${MAX_DINARS}, with at most two decimals.`,
  })
  return {
    input: {kind: 'dinars'},
    read(value) {
      const amount = readAmount(
        typeof value === 'string' ? value.replace(CURRENCY, '').trim() : value
      )
      if (amount instanceof Refusal) return amount
      const para = Math.abs(toPara(amount))
      return amount >= min && amount <= MAX_DINARS && toDinars(para) === amount
        ? {para}
        : outOfRange
    },
    write: ({para}) => toDinars(para),
  }
}

export const fee = dinarsFrom(0)
/** At least one dinar, because a card cannot be charged zero. */
export const price = dinarsFrom(1)

// Serbia and its neighbours. The two ranges share no value, so a swap cannot pass.
const LATITUDES = {min: 39, max: 49}
const LONGITUDES = {min: 13, max: 30}
type Range = typeof LATITUDES

const SWAPPED = cellRefusal('numbers.swapped', {
  sr: 'Географска ширина и дужина су замењене: у Србији је lat око 44, а lon око 21.',
  en: 'Latitude and longitude are swapped: in Serbia lat is about 44 and lon about 21.',
})

function degrees(kind: 'latitude' | 'longitude', own: Range, other: Range): FieldFormat<number> {
  const tooFar = cellRefusal('numbers.tooFar', {
    sr: `Место је далеко од Србије: упишите степене од ${own.min} до ${own.max}.`,
    en: `The place is far from Serbia: write degrees from ${own.min} to ${own.max}.`,
  })
  return {
    input: {kind},
    read(value) {
      const plain = readDecimal(value)
      const angle =
        plain instanceof Refusal && typeof value === 'string'
          ? (readDegrees(value) ?? plain)
          : plain
      if (angle instanceof Refusal) return angle
      const isIn = ({min, max}: Range): boolean => angle >= min && angle <= max
      if (isIn(own)) return angle
      return isIn(other) ? SWAPPED : tooFar
    },
  }
}

export const latitude = degrees('latitude', LATITUDES, LONGITUDES)
export const longitude = degrees('longitude', LONGITUDES, LATITUDES)
