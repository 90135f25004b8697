import type {Text} from '@roadside/core/content/fields/texts'
import {parkingZones, type StoredParkingZone} from '@roadside/core/content/kinds/parkingZones'
import {searchKey} from '@roadside/core/script'
import * as z from 'zod/mini'

// Real numbers and prices from public pages of mixed age, not confirmed with the operators.
// docs/staff/content.md lists the sources. What they do not say is left out.

interface Zone {
  sms: string
  sr: string
  en: string
  price?: number
  nextPrice?: number
  minutes?: number | 'day'
  max?: number | 'unlimited'
  hours?: string
}

const EVERY_DAY = 'Mon-Sat 07-22, Sun 07-14'
const FROM_SEVEN = 'Mon-Fri 07-21, Sat 07-14'
const FROM_EIGHT = 'Mon-Fri 08-21, Sat 08-14'

// prettier-ignore
const TOWNS: {city: Text; checkedOn?: string; zones: Zone[]}[] = [
  {city: {sr: 'Београд', en: 'Belgrade'}, checkedOn: '2025-09-01', zones: [
    {sms: '9114', sr: 'Зона А (љубичаста)', en: 'Zone A (purple)', price: 120, minutes: 30, max: 30, hours: EVERY_DAY},
    {sms: '9111', sr: 'Зона 1 (црвена)', en: 'Zone 1 (red)', price: 80, minutes: 60, max: 60, hours: EVERY_DAY},
    {sms: '9116', sr: 'Зона Б (бела)', en: 'Zone B (white)', price: 65, minutes: 60, max: 120, hours: EVERY_DAY},
    {sms: '9112', sr: 'Зона 2 (жута)', en: 'Zone 2 (yellow)', price: 65, minutes: 60, max: 120, hours: FROM_SEVEN},
    {sms: '9113', sr: 'Зона 3 (зелена)', en: 'Zone 3 (green)', price: 55, minutes: 60, max: 180, hours: FROM_SEVEN},
    {sms: '9119', sr: 'Плава зона', en: 'Blue zone', price: 45, minutes: 60, max: 'unlimited', hours: FROM_EIGHT},
    {sms: '9118', sr: 'Плава зона, вишесатна', en: 'Blue zone, multi-hour', price: 400, minutes: 'day'},
  ]},
  {city: {sr: 'Нови Сад'}, checkedOn: '2026-08-01', zones: [
    {sms: '8210', sr: 'Екстра зона', en: 'Extra zone', price: 100, minutes: 60, max: 60, hours: FROM_SEVEN},
    {sms: '8211', sr: 'Црвена зона', en: 'Red zone', price: 60, minutes: 60, max: 120, hours: FROM_SEVEN},
    {sms: '8212', sr: 'Плава зона', en: 'Blue zone', price: 50, minutes: 60, max: 'unlimited', hours: FROM_SEVEN},
    {sms: '8218', sr: 'Бела зона', en: 'White zone', price: 30, minutes: 60, max: 'unlimited', hours: FROM_SEVEN},
    {sms: '8215', sr: 'Дневна (бела и означена плава)', en: 'Day (white and marked blue)', price: 95, minutes: 'day'},
  ]},
  {city: {sr: 'Ниш'}, checkedOn: '2026-06-01', zones: [
    {sms: '9180', sr: 'Екстра зона', en: 'Extra zone', price: 100, minutes: 60, max: 60, hours: FROM_SEVEN},
    {sms: '9181', sr: 'Црвена зона', en: 'Red zone', price: 70, nextPrice: 210, minutes: 60, max: 120, hours: FROM_SEVEN},
    {sms: '9182', sr: 'Зелена зона', en: 'Green zone', price: 55, minutes: 60, max: 180, hours: FROM_SEVEN},
    {sms: '9184', sr: 'Црвена зона, дневна', en: 'Red zone, day', price: 700, minutes: 'day'},
    {sms: '9185', sr: 'Зелена зона, дневна', en: 'Green zone, day', price: 550, minutes: 'day'},
  ]},
  {city: {sr: 'Крагујевац'}, checkedOn: '2023-01-01', zones: [
    {sms: '8340', sr: 'Зона 0', en: 'Zone 0', price: 55, minutes: 60, max: 120, hours: FROM_SEVEN},
    {sms: '8341', sr: 'Зона 1', en: 'Zone 1', price: 45, minutes: 60, hours: FROM_SEVEN},
    {sms: '8342', sr: 'Зона 2', en: 'Zone 2', price: 35, minutes: 60, hours: FROM_SEVEN},
    {sms: '8346', sr: 'Зона 0, дневна', en: 'Zone 0, day', minutes: 'day'},
    {sms: '8343', sr: 'Зона 1, дневна (24 h)', en: 'Zone 1, day (24 h)', price: 135, minutes: 'day'},
    {sms: '8344', sr: 'Зона 2, дневна (24 h)', en: 'Zone 2, day (24 h)', price: 105, minutes: 'day'},
  ]},
  {city: {sr: 'Чачак'}, zones: [
    {sms: '9320', sr: 'Екстра зона', en: 'Extra zone', minutes: 60, max: 120},
    {sms: '9321', sr: 'Зона 1', en: 'Zone 1', minutes: 60, max: 'unlimited'},
    {sms: '9322', sr: 'Зона 2', en: 'Zone 2', minutes: 60, max: 'unlimited'},
    {sms: '9323', sr: 'Зона 3', en: 'Zone 3', minutes: 60, max: 'unlimited'},
    {sms: '9325', sr: 'Дневна карта', en: 'Day ticket', minutes: 'day'},
  ]},
  {city: {sr: 'Смедерево'}, zones: [
    {sms: '8661', sr: 'Зона I (црвена)', en: 'Zone I (red)'},
    {sms: '8662', sr: 'Зона II (жута)', en: 'Zone II (yellow)'},
    {sms: '8663', sr: 'Зона III (зелена)', en: 'Zone III (green)'},
    {sms: '8664', sr: 'Зона III, дневна', en: 'Zone III, day', minutes: 'day'},
  ]},
  {city: {sr: 'Сомбор'}, zones: [
    {sms: '9250', sr: 'Екстра зона', en: 'Extra zone'},
    {sms: '9251', sr: 'Зона I', en: 'Zone I'},
    {sms: '9252', sr: 'Зона II', en: 'Zone II'},
    {sms: '9253', sr: 'Зона III', en: 'Zone III'},
    {sms: '9255', sr: 'Дневна карта', en: 'Day ticket', minutes: 'day'},
  ]},
  {city: {sr: 'Лозница'}, zones: [
    {sms: '9051', sr: 'Зона 1 (црвена)', en: 'Zone 1 (red)', price: 46, minutes: 60},
    {sms: '9052', sr: 'Зона 2 (плава)', en: 'Zone 2 (blue)', price: 30, minutes: 60},
    {sms: '9050', sr: 'Цео град, дневна', en: 'Whole town, day', price: 144, minutes: 'day'},
  ]},
  {city: {sr: 'Обреновац'}, zones: [
    {sms: '9871', sr: 'Црвена зона', en: 'Red zone', minutes: 60},
    {sms: '9872', sr: 'Жута зона', en: 'Yellow zone', minutes: 60},
    {sms: '9870', sr: 'Дневна карта', en: 'Day ticket', minutes: 'day'},
  ]},
]

export const STARTER_PARKING_ZONES: StoredParkingZone[] = TOWNS.flatMap(
  ({city, checkedOn, zones}) =>
    zones.map(({sms, sr, en, price, nextPrice, minutes, max, hours}) =>
      z.parse(parkingZones.stored, {
        id: `${searchKey(city.sr).replace(' ', '-')}-${sms}`,
        city,
        zoneName: {sr, en},
        shortNumber: sms,
        ...(minutes === 'day' ? {ticket: 'day'} : {minutesPerSms: minutes}),
        pricePerSms: price,
        nextPricePerSms: nextPrice,
        maxMinutes: max,
        activeHours: hours,
        checkedOn,
      })
    )
)
