import {alphabetKey} from './alphabet'
import {isFictionalNumber} from './contract/config'
import type {ParkingZone} from './contract/parkingZones'
import {refusal} from './refusal'
import {searchKey} from './script'

export type Town = Pick<ParkingZone, 'city' | 'cityKey'>

// Without accents, people write đ as dj or as d.
const loosely = (text: string): string => searchKey(text).replace(/dj/g, 'd').replace(/\s/g, '')

/** The towns whose name, as shown or in Serbian, holds what was typed; in alphabetical order. */
export function findTowns(zones: ParkingZone[], typed: string): Town[] {
  const wanted = loosely(typed)
  return [...new Map(zones.map(({city, cityKey}) => [cityKey, {city, cityKey}])).values()]
    .filter(({city, cityKey}) => [city, cityKey].some((name) => loosely(name).includes(wanted)))
    .sort((a, b) => (alphabetKey(a.city) < alphabetKey(b.city) ? -1 : 1))
}

const COLOUR_WORDS = {
  red: /^(red|crven[aeio])$/,
  yellow: /^(yellow|zut[aeio])$/,
  green: /^(green|zelen[aeio])$/,
  blue: /^(blue|plav[aeio])$/,
  white: /^(white|bel[aeio])$/,
  purple: /^(purple|ljubicast[aeio])$/,
  orange: /^(orange|narandzast[aeio])$/,
}
export type ZoneColour = keyof typeof COLOUR_WORDS

/** The colours that a zone's name holds, in any of the languages. Its signs are painted in them. */
export function zoneColours({zoneName}: Pick<ParkingZone, 'zoneName'>): ZoneColour[] {
  const words = searchKey(zoneName).split(/[^a-z]+/)
  return (Object.keys(COLOUR_WORDS) as ZoneColour[]).filter((colour) =>
    words.some((word) => COLOUR_WORDS[colour].test(word))
  )
}

/** The demo's stand-in for an operator's number, from the range that is reserved for fiction. */
export function fictionalNumber(number: string): string {
  return isFictionalNumber(number) ? number : `+447700900${number.slice(-3)}`
}

export const SIGN_NUMBER_NEEDED = refusal('parkingZones.signNumberNeeded', {
  sr: 'Кратки број са табле има 4 или 5 цифара, на пример 9111.',
  en: 'The short number on the sign has 4 or 5 digits, as in 9111.',
})

/** What the driver copies from a street sign. */
export interface Sign {
  number: string
  dayTicket: boolean
}

/**
 * The listed zone with the sign's number, or else one of which nothing more is known. Null when it
 * is not a short number: three digits would reach the emergency services, and more a person.
 */
export function zoneFromSign(zones: ParkingZone[], {number, dayTicket}: Sign): ParkingZone | null {
  const shortNumber = number.replace(/[\s./-]/g, '')
  if (!/^\d{4,5}$/.test(shortNumber)) return null
  const [listed, another] = zones.filter((zone) => zone.shortNumber === shortNumber)
  if (listed && !another) return listed
  return {
    id: `sign-${shortNumber}`,
    city: '',
    cityKey: '',
    zoneName: '',
    shortNumber,
    ticket: dayTicket ? 'day' : 'timed',
    minutesPerSms: null,
    pricePerSms: null,
    pricePerHour: null,
    maxHours: null,
    unlimited: false,
    activeHours: '',
    chargingHours: null,
    checkedOn: null,
  }
}
