import type {Bilingual} from '../language'
import type {Position} from '../position'
import {toLatin} from '../script'
import data from './data.json'

export interface Place extends Position {
  name: Bilingual
  /** To the nearest thousand, and only good for ranking. */
  population: number
  /** As GeoNames has it: `RS`, `XK`, `HU`. */
  country: string
}

function readPlace(row: string): Place {
  const [sr = '', lat, lon, thousands, country = '', en] = row.split('|')
  return {
    name: {sr, en: en || toLatin(sr)},
    lat: Number(lat),
    lon: Number(lon),
    population: Number(thousands) * 1000,
    country,
  }
}

let places: Place[] | undefined

/** Serbia's towns and villages and the region's larger towns, from GeoNames. Largest first. */
export const allPlaces = (): Place[] => (places ??= data.places.map(readPlace))
