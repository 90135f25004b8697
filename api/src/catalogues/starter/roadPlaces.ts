import type {StoredRoadEvent} from '@roadside/core/content/kinds/roadEvents'
import type {Neighbour} from '@roadside/core/contract/roadEvents'
import type {Position} from '@roadside/core/position'
import {searchKey, toLatin} from '@roadside/core/script'

// The coordinates in this file are © OpenStreetMap contributors, under the ODbL.

export interface Place extends Position {
  name: string
}

export const slug = (name: string): string => searchKey(name).replace(/\W+/g, '-')

export interface Crossing extends Place {
  country: Neighbour
}

export const CROSSINGS = {
  horgos: {name: 'Хоргош', country: 'HU', lat: 46.1733, lon: 19.97584},
  kelebija: {name: 'Келебија', country: 'HU', lat: 46.16701, lon: 19.56142},
  djala: {name: 'Ђала', country: 'HU', lat: 46.15743, lon: 20.11424},
  batrovci: {name: 'Батровци', country: 'HR', lat: 45.04726, lon: 19.1066},
  sid: {name: 'Шид', country: 'HR', lat: 45.1548, lon: 19.17521},
  sremskaRaca: {name: 'Сремска Рача', country: 'BA', lat: 44.91655, lon: 19.30386},
  trbusnica: {name: 'Трбушница', country: 'BA', lat: 44.54074, lon: 19.18475},
  maliZvornik: {name: 'Мали Зворник', country: 'BA', lat: 44.40363, lon: 19.12604},
  kotroman: {name: 'Котроман', country: 'BA', lat: 43.76266, lon: 19.47016},
  jabuka: {name: 'Јабука', country: 'ME', lat: 43.33753, lon: 19.47772},
  gostun: {name: 'Гостун', country: 'ME', lat: 43.18574, lon: 19.76036},
  spiljani: {name: 'Шпиљани', country: 'ME', lat: 42.91046, lon: 20.34124},
  presevo: {name: 'Прешево', country: 'MK', lat: 42.23979, lon: 21.70243},
  gradina: {name: 'Градина', country: 'BG', lat: 42.99858, lon: 22.8313},
  vrskaCuka: {name: 'Вршка Чука', country: 'BG', lat: 43.85028, lon: 22.37892},
  vatin: {name: 'Ватин', country: 'RO', lat: 45.22914, lon: 21.27667},
} satisfies Record<string, Crossing>

export const DIRECTIONS = [
  {id: 'exit', sr: 'излаз', en: 'exit'},
  {id: 'entry', sr: 'улаз', en: 'entry'},
] as const

export const TOLL_STATIONS: (Place & {motorway: string})[] = [
  {name: 'Суботица', motorway: 'A1', lat: 46.02106, lon: 19.734},
  {name: 'Нови Сад југ', motorway: 'A1', lat: 45.28786, lon: 19.89044},
  {name: 'Стара Пазова', motorway: 'A1', lat: 45.00648, lon: 20.20132},
  {name: 'Смедерево', motorway: 'A1', lat: 44.58996, lon: 20.95723},
  {name: 'Пожаревац', motorway: 'A1', lat: 44.58001, lon: 20.98246},
  {name: 'Ниш југ', motorway: 'A1', lat: 43.32757, lon: 21.81582},
  {name: 'Прешево', motorway: 'A1', lat: 42.30264, lon: 21.70968},
  {name: 'Обреновац', motorway: 'A2', lat: 44.57129, lon: 20.19029},
  {name: 'Паковраће', motorway: 'A2', lat: 43.90299, lon: 20.26156},
  {name: 'Прилипац', motorway: 'A2', lat: 43.8205, lon: 20.09095},
  {name: 'Шид', motorway: 'A3', lat: 45.04832, lon: 19.19241},
  {name: 'Шимановци', motorway: 'A3', lat: 44.88212, lon: 20.11373},
  {name: 'Ниш север', motorway: 'A4', lat: 43.34961, lon: 21.85813},
  {name: 'Димитровград', motorway: 'A4', lat: 43.02192, lon: 22.73643},
  {name: 'Шабац', motorway: 'A8', lat: 44.80839, lon: 19.71923},
]

/** An event's optional fields, all empty. */
export const NO_DETAILS = {
  description: null,
  validFrom: null,
  validTo: null,
  waitCarMin: null,
  waitTruckMin: null,
  waitCarAt: null,
  waitTruckAt: null,
  closed: null,
  road: null,
  crossing: null,
  direction: null,
  country: null,
}

const borders = Object.values(CROSSINGS).flatMap(({name, ...place}) =>
  DIRECTIONS.map((direction): StoredRoadEvent => ({
    ...NO_DETAILS,
    ...place,
    id: `${slug(name)}-${direction.id}`,
    kind: 'border',
    title: {sr: `${name}, ${direction.sr}`, en: `${toLatin(name)}, ${direction.en}`},
    crossing: slug(name),
    direction: direction.id,
  }))
)

const tolls = TOLL_STATIONS.map(({name, motorway, ...place}): StoredRoadEvent => ({
  ...NO_DETAILS,
  ...place,
  id: `toll-${slug(name)}`,
  kind: 'toll',
  title: {sr: name},
  description: {
    sr: `Наплатна станица на ауто-путу ${motorway}. Путарина се плаћа готовином, картицом или ТАГ уређајем.`,
    en: `Toll station on the ${motorway} motorway. Pay in cash, by card or with a toll tag.`,
  },
  road: motorway,
}))

/** The crossings, with no waits, and the toll stations. */
export const STARTER_ROAD_PLACES = [...borders, ...tolls]
